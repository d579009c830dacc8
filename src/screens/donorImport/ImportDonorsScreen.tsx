import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Save from 'lucide-react-native/icons/save';
import Table from 'lucide-react-native/icons/table';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, EmptyState, ErrorBanner, Header, ListCard, ListRow, Screen} from '../../components/ui';
import {usePickDonorTable} from '../../hooks/useDonorImport';
import {type DonorTable, ImportFileError} from '../../services/donorImport/readTable';
import {ImportPreview} from './ImportPreview';

export default function ImportDonorsScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const [table, setTable] = useState<DonorTable | null>(null);
  const {mutate: pickTable, isPending, error} = usePickDonorTable();

  if (table) {
    return <ImportPreview table={table} onChangeFile={() => setTable(null)} />;
  }
  return (
    <Screen
      header={<Header title={t('donorImport.title')} />}
      footer={
        <>
          {error instanceof ImportFileError ? (
            <Banner
              tone="error"
              message={t(`donorImport.fileProblems.${error.problem}`, {rowNumber: error.rowNumber})}
            />
          ) : (
            <ErrorBanner error={error} />
          )}
          <Button
            label={t('donorImport.chooseFile')}
            isLoading={isPending}
            onPress={() => pickTable(undefined, {onSuccess: pickedTable => setTable(pickedTable)})}
          />
        </>
      }>
      <EmptyState icon={FileSpreadsheet} title={t('donorImport.introTitle')} message={t('donorImport.introMessage')} />
      <ListCard>
        <ListRow
          icon={Table}
          title={t('donorImport.steps.columnsTitle')}
          subtitle={t('donorImport.steps.columnsHint')}
        />
        <ListRow icon={Save} title={t('donorImport.steps.saveTitle')} subtitle={t('donorImport.steps.saveHint')} />
        <ListRow
          icon={ListChecks}
          title={t('donorImport.steps.checkTitle')}
          subtitle={t('donorImport.steps.checkHint')}
        />
      </ListCard>
    </Screen>
  );
}
