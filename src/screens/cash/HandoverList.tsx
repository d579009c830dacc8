import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ListCard, ListSkeleton, NoDataState, QueryState, Text} from '../../components/ui';
import {useHandoversQuery} from '../../hooks/useCash';
import {colors} from '../../theme';
import {HandoverRow} from './HandoverRow';

const PAGE_SIZE = 30;

export function HandoverList({collectorUid}: {collectorUid: string}): React.JSX.Element {
  const {t} = useTranslation();
  const [{limit, requestedAtMs}, setRequest] = useState({limit: PAGE_SIZE, requestedAtMs: 0});
  // The extra handover shows whether older ones exist.
  const query = useHandoversQuery(collectorUid, limit + 1);
  if (query.data?.length === 0) {
    return <Text color={colors.secondaryText}>{t('cash.noHandovers')}</Text>;
  }

  const isLoadingOlder = (query.updatedAtMs ?? 0) < requestedAtMs;
  const skeleton = <ListSkeleton rowCount={2} />;
  return (
    <QueryState query={query} skeleton={skeleton}>
      {handovers => (
        <>
          <ListCard>
            {handovers.slice(0, limit).map(handover => (
              <HandoverRow key={handover.id} handover={handover} />
            ))}
          </ListCard>
          {isLoadingOlder && <NoDataState error={query.error} onRetry={query.refetch} skeleton={skeleton} />}
          {handovers.length > limit && (
            <Button
              label={t('cash.showOlder')}
              variant="text"
              onPress={() => setRequest({limit: limit + PAGE_SIZE, requestedAtMs: Date.now()})}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
