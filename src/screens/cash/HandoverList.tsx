import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListCard, ListSkeleton, QueryState, Text} from '../../components/ui';
import {useHandoversQuery} from '../../hooks/useCash';
import {colors} from '../../theme';
import {HandoverRow} from './HandoverRow';

const PAGE_SIZE = 30;

export function HandoverList({collectorUid}: {collectorUid: string}): React.JSX.Element {
  const {t} = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  // The extra handover shows whether older ones exist.
  const query = useHandoversQuery(collectorUid, limit + 1);
  if (query.data?.length === 0) {
    return <Text color={colors.secondaryText}>{t('cash.noHandovers')}</Text>;
  }
  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {handovers => (
        <>
          <ListCard>
            {handovers.slice(0, limit).map(handover => (
              <HandoverRow key={handover.id} handover={handover} />
            ))}
          </ListCard>
          {handovers.length > limit && (
            <Button label={t('cash.showOlder')} variant="text" onPress={() => setLimit(limit + PAGE_SIZE)} />
          )}
        </>
      )}
    </QueryState>
  );
}
