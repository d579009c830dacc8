import {useQuery} from '@tanstack/react-query';
import {fetchReceiptPurposes} from '../services/api/receiptPurposes';
import {usePlatform} from './usePlatform';
import {useReceiptCriteria} from './useReceiptCriteria';
import {useWorkspace} from './useWorkspace';

/** The purposes on the receipts that the user can read. They are downloaded only by `fetchPurposes`. */
export function useReceiptPurposes(): {purposes: string[]; fetchPurposes(): void} {
  const {firebase} = usePlatform();
  const {orgId} = useWorkspace();
  const {collectorUid = null} = useReceiptCriteria();
  const {data: purposes = [], refetch} = useQuery({
    queryKey: ['receiptPurposes'],
    queryFn: () => fetchReceiptPurposes(firebase, {orgId, collectorUid}),
    enabled: false,
  });
  return {purposes, fetchPurposes: refetch};
}
