import BookText from 'lucide-react-native/icons/book-text';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ExportProgress} from '../../components/ExportProgress';
import {
  Button,
  ErrorBanner,
  ErrorState,
  Header,
  ListCard,
  ListRow,
  ListSkeleton,
  Screen,
  Text,
} from '../../components/ui';
import {useReceiptCriteria} from '../../hooks/useReceiptCriteria';
import {useReceiptTotalsQuery} from '../../hooks/useReceiptTotals';
import {useRegisterVolumes} from '../../hooks/useRegisterVolumes';
import type {StackScreenProps} from '../../navigation/types';
import {colors} from '../../theme';

/** Lists the volumes as they are printed. A register of one volume opens directly. */
export default function RegisterScreen({navigation, route}: StackScreenProps<'Register'>): React.JSX.Element {
  const {t} = useTranslation();
  const {filter} = route.params;
  const {volumes, isComplete, error, resumePrinting} = useRegisterVolumes(filter);
  const totals = useReceiptTotalsQuery(useReceiptCriteria(filter)).data;
  const title = t('history.register.title');
  const header = <Header title={title} />;
  const exportedCount = volumes.reduce((sum, {rowCount}) => sum + rowCount, 0);
  const progress = <ExportProgress exportedCount={exportedCount} totals={totals} onCancel={navigation.goBack} />;

  const onlyFilePath = isComplete && volumes.length === 1 ? volumes[0]?.filePath : undefined;
  useEffect(() => {
    if (onlyFilePath) {
      navigation.replace('PdfPreview', {filePath: onlyFilePath, title});
    }
  }, [navigation, onlyFilePath, title]);

  if (volumes.length === 0 || onlyFilePath) {
    return (
      <Screen header={header} footer={!error && progress}>
        {error ? <ErrorState error={error} onRetry={resumePrinting} /> : <ListSkeleton rowCount={4} />}
      </Screen>
    );
  }

  const failure = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('common.retry')} onPress={resumePrinting} />
    </>
  );
  return (
    <Screen header={header} footer={!isComplete && (error ? failure : progress)}>
      <Text color={colors.secondaryText}>{t('history.register.volumesMessage')}</Text>
      <ListCard>
        {volumes.map(({volumeNumber, filePath, firstNumber, lastNumber}) => {
          const volumeTitle = t('history.register.volume', {number: volumeNumber});
          return (
            <ListRow
              key={volumeNumber}
              icon={BookText}
              title={volumeTitle}
              subtitle={t('history.register.numberRange', {first: firstNumber, last: lastNumber})}
              onPress={() => navigation.navigate('PdfPreview', {filePath, title: `${title} · ${volumeTitle}`})}
            />
          );
        })}
      </ListCard>
    </Screen>
  );
}
