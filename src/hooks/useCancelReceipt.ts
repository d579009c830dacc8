import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {callFunction} from '../services/api/callFunction';
import {usePlatform} from './usePlatform';
import {useRecordReceipt} from './useReceipts';
import {useWorkspace} from './useWorkspace';

export function useCancelReceipt(): UseMutationResult<void, Error, {receiptId: string; reason: string}> {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  const recordReceipt = useRecordReceipt();
  return useMutation({
    async mutationFn(request) {
      const {receipt} = await callFunction(firebase, 'cancelReceipt', {orgId, ...request});
      await recordReceipt(receipt);
    },
  });
}
