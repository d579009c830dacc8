import {useNavigation} from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {
  Banner,
  Button,
  ErrorBanner,
  Header,
  IconButton,
  List,
  ListScreen,
  ProgressBar,
  Sheet,
  Text,
} from '../../components/ui';
import {useSendImport} from '../../hooks/useDonorImport';
import {useDonors} from '../../hooks/useDonors';
import {type DonorRow, groupRows, type ImportPlan, parseDonorRows} from '../../services/donorImport/planImport';
import type {DonorTable} from '../../services/donorImport/readTable';
import {colors, spacing} from '../../theme';
import {ColumnChips} from './ColumnChips';
import {GroupTabs} from './GroupTabs';
import {PreviewRow} from './PreviewRow';

interface ImportPreviewProps {
  table: DonorTable;
  onChangeFile(): void;
}

export function ImportPreview({table, onChangeFile}: ImportPreviewProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const knownDonors = useDonors();
  const [mapping, setMapping] = useState(table.mapping);
  const [isMobileOptional, setIsMobileOptional] = useState(false);
  const [group, setGroup] = useState<keyof ImportPlan>('new');
  const [sentCount, setSentCount] = useState(0);
  const sendImport = useSendImport(setSentCount);

  const rows = useMemo(
    () => parseDonorRows(table.rows, {mapping, isMobileOptional}),
    [table, mapping, isMobileOptional],
  );
  const plan = useMemo(() => groupRows(rows, knownDonors), [rows, knownDonors]);
  const missingMobileCount = plan.unreadable.filter(({problem}) => problem === 'mobileMissing').length;
  const totalCount = sendImport.variables?.length ?? 0;

  return (
    <ListScreen
      header={
        <Header title={t('donorImport.title')}>
          <IconButton icon={FolderOpen} label={t('donorImport.changeFile')} onPress={onChangeFile} />
        </Header>
      }
      footer={
        <>
          <ErrorBanner error={sendImport.error} />
          <Button
            label={t('donorImport.import', {count: plan.new.length})}
            isDisabled={plan.new.length === 0}
            onPress={() => sendImport.mutate(plan.new.map(({donor}) => donor))}
          />
        </>
      }>
      <List<DonorRow>
        data={plan[group]}
        keyExtractor={({rowNumber}) => String(rowNumber)}
        renderItem={({item}) => <PreviewRow row={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.options}>
            <ColumnChips table={table} mapping={mapping} onChange={setMapping} />
            {missingMobileCount > 0 && (
              <Banner
                message={t('donorImport.missingMobile', {count: missingMobileCount})}
                actionLabel={t('donorImport.include')}
                onPress={() => setIsMobileOptional(true)}
              />
            )}
            {isMobileOptional && (
              <Banner
                tone="primary"
                message={t('donorImport.missingMobileIncluded')}
                actionLabel={t('donorImport.exclude')}
                onPress={() => setIsMobileOptional(false)}
              />
            )}
            <GroupTabs plan={plan} selectedGroup={group} onSelect={setGroup} />
          </View>
        }
        ListEmptyComponent={
          <Text color={colors.secondaryText} align="center" style={styles.empty}>
            {t(`donorImport.emptyGroups.${group}`)}
          </Text>
        }
      />
      <Sheet
        isOpen={sendImport.isPending || sendImport.isSuccess}
        isLocked={sendImport.isPending}
        title={sendImport.isSuccess ? t('donorImport.imported', {count: sendImport.data}) : t('donorImport.importing')}
        onClose={sendImport.reset}>
        <ProgressBar fraction={sendImport.isPending ? sentCount / totalCount : 1} label={t('donorImport.importing')} />
        {sendImport.isPending ? (
          <Text color={colors.label}>{t('donorImport.progress', {sentCount, totalCount})}</Text>
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )}
      </Sheet>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.md, paddingBottom: spacing.xs},
  empty: {paddingVertical: spacing.xxl},
});
