import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ReceiptRow} from '../../components/ReceiptRow';
import {Button, ListCard, ListSkeleton, QueryState, SectionHeader, Text} from '../../components/ui';
import type {LocalDonor} from '../../hooks/useDonors';
import {useOrganization} from '../../hooks/useOrganization';
import {useReceiptList} from '../../hooks/useReceipts';
import {colors} from '../../theme';

const MAX_ROW_COUNT = 10;

function NoReceiptsText(): React.JSX.Element {
  const {t} = useTranslation();
  const {isOwner} = useOrganization();
  return <Text color={colors.secondaryText}>{t(isOwner ? 'donors.noReceipts' : 'donors.noOwnReceipts')}</Text>;
}

function LatestReceipts({donorId}: {donorId: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const filter = {donorId};
  return (
    <QueryState query={useReceiptList(filter)} skeleton={<ListSkeleton rowCount={2} />}>
      {receipts =>
        receipts.length === 0 ? (
          <NoReceiptsText />
        ) : (
          <ListCard>
            {receipts.slice(0, MAX_ROW_COUNT).map(receipt => (
              <ReceiptRow key={receipt.id} receipt={receipt} />
            ))}
            {receipts.length > MAX_ROW_COUNT && (
              <Button
                variant="text"
                label={t('donors.allReceipts')}
                onPress={() => navigation.navigate('FilteredHistory', {filter})}
              />
            )}
          </ListCard>
        )
      }
    </QueryState>
  );
}

/** A member sees only the receipts that they issued. */
export function DonorReceipts({donor}: {donor: LocalDonor}): React.JSX.Element {
  const {t} = useTranslation();
  const {isOwner} = useOrganization();
  return (
    <>
      <SectionHeader title={t(isOwner ? 'donors.receipts' : 'donors.ownReceipts')} />
      {donor.receiptCount === 0 ? <NoReceiptsText /> : <LatestReceipts donorId={donor.id} />}
    </>
  );
}
