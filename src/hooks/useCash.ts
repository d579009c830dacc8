import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useState} from 'react';
import type {CallableInput} from '../../domain/callables';
import type {CashBalance, Handover} from '../../domain/cashBalance';
import {callFunction} from '../services/api/callFunction';
import {watchCashBalance, watchCashBalances, watchHandovers} from '../services/api/cash';
import {createId} from '../services/createId';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {usePlatform} from './usePlatform';
import {useWorkspace} from './useWorkspace';

/** The data is null for a collector with no cash receipt. */
export function useCashBalanceQuery(collectorUid: string): LiveQuery<CashBalance | null> {
  const source = watchCashBalance(usePlatform().firebase, useWorkspace().orgId, collectorUid);
  return useLiveQuery(`cashBalances/${collectorUid}`, source);
}

/** Owner only. */
export function useCashBalancesQuery(): LiveQuery<CashBalance[]> {
  return useLiveQuery('cashBalances', watchCashBalances(usePlatform().firebase, useWorkspace().orgId));
}

/** Follows the collector's `limit` newest handovers. */
export function useHandoversQuery(collectorUid: string, limit: number): LiveQuery<Handover[]> {
  const source = watchHandovers(usePlatform().firebase, useWorkspace().orgId, collectorUid, limit);
  return useLiveQuery(`handovers/${collectorUid}`, source);
}

type HandoverDetails = Omit<CallableInput<'recordHandover'>, 'orgId' | 'handoverId'>;

/** Every attempt of one mounted component sends the same id, so that a retry records nothing twice. */
export function useRecordHandover(): UseMutationResult<unknown, Error, HandoverDetails> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  const [handoverId] = useState(() => createId());
  return useMutation({
    mutationFn: details => callFunction(firebase, 'recordHandover', {orgId, handoverId, ...details}),
  });
}

export function useVoidHandover(): UseMutationResult<unknown, Error, string> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  return useMutation({mutationFn: handoverId => callFunction(firebase, 'voidHandover', {orgId, handoverId})});
}
