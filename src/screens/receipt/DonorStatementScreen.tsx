import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatFinancialYear, getFinancialYear, getFinancialYearRange} from '../../../domain/istDate';
import {ReceiptRow} from '../../components/ReceiptRow';
import {ReceiptTotalsCard} from '../../components/ReceiptTotalsCard';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ErrorBanner,
  Header,
  List,
  ListScreen,
  QueryState,
  SectionHeader,
} from '../../components/ui';
import {useNowMs} from '../../hooks/useClock';
import {useDonor} from '../../hooks/useDonors';
import {useOrganization} from '../../hooks/useOrganization';
import {usePrintDonorStatement} from '../../hooks/usePrintDonorStatement';
import {useReceiptList} from '../../hooks/useReceipts';
import {useReceiptTotalsQuery} from '../../hooks/useReceiptTotals';
import {useLanguage} from '../../hooks/useSession';
import type {StackScreenProps} from '../../navigation/types';

/** Newest first, back to the year in which the organization was created. The previous year is always listed. */
function listFinancialYears(currentYear: number, createdAt: number): number[] {
  const yearCount = Math.max(2, currentYear - getFinancialYear(createdAt) + 1);
  return Array.from({length: yearCount}, (_, index) => currentYear - index);
}

export default function DonorStatementScreen({
  route,
  navigation,
}: StackScreenProps<'DonorStatement'>): React.JSX.Element {
  const {t} = useTranslation();
  const {organization} = useOrganization();
  const language = useLanguage();
  const currentYear = getFinancialYear(useNowMs());
  const [financialYear, setFinancialYear] = useState(currentYear);
  const donor = useDonor(route.params.donorId);
  const donorId = donor?.id ?? route.params.donorId;
  const range = getFinancialYearRange(financialYear);
  const list = useReceiptList({donorId, status: 'issued', period: {type: 'custom', ...range}});
  const totalsQuery = useReceiptTotalsQuery({donorId, status: 'issued', range});
  const {mutate: printStatement, isPending, error} = usePrintDonorStatement();
  // The receipts on the phone can be only part of the year.
  const confirmedReceipts = list.isConfirmed ? list.data : undefined;
  const title = t('receipt.statement.title');

  const footer = donor && Boolean(confirmedReceipts?.length) && (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t('receipt.statement.create')}
        icon={FileText}
        isLoading={isPending}
        onPress={() =>
          printStatement(
            {donor, financialYear, language},
            {onSuccess: filePath => navigation.navigate('PdfPreview', {filePath, title})},
          )
        }
      />
    </>
  );

  return (
    <ListScreen header={<Header title={title} />} footer={footer}>
      {donor && <SectionHeader title={donor.name} />}
      <ChipRow>
        {listFinancialYears(currentYear, organization.createdAt).map(year => (
          <Chip
            key={year}
            label={formatFinancialYear(year)}
            isSelected={year === financialYear}
            onPress={() => setFinancialYear(year)}
          />
        ))}
      </ChipRow>
      <QueryState query={{...list, data: confirmedReceipts}}>
        {receipts =>
          receipts.length === 0 ? (
            <EmptyState
              icon={CalendarDays}
              title={t('receipt.statement.emptyTitle', {year: formatFinancialYear(financialYear)})}
              message={t('receipt.statement.emptyMessage')}
              action={{label: t('receipt.actions.openDonor'), variant: 'secondary', onPress: navigation.goBack}}
            />
          ) : (
            <>
              <ReceiptTotalsCard query={totalsQuery} />
              <List
                data={receipts}
                keyExtractor={({id}) => id}
                renderItem={({item}) => <ReceiptRow receipt={item} />}
                onEndReached={list.fetchNextPage}
              />
            </>
          )
        }
      </QueryState>
    </ListScreen>
  );
}
