import {useState} from 'react';
import {useDraft, useLastPurpose} from '../../hooks/useDrafts';
import {useOrganization} from '../../hooks/useOrganization';
import {usePendingItems} from '../../hooks/usePendingItems';
import {createCollectionDraft, createCorrectionDraft, createDraft} from '../../services/drafts/createDraft';
import type {Draft} from '../../services/drafts/draft';
import type {NewReceiptRoutes} from './routes';

/** Returns the draft that the form opens with. A new one is not stored until it is edited or confirmed. */
export function useInitialDraft({
  donorId,
  pendingItemId,
  draftId,
  correction,
}: NewReceiptRoutes['NewReceipt'] = {}): Draft {
  const {purposes} = useOrganization().organization;
  const lastPurpose = useLastPurpose();
  const storedDraft = useDraft(draftId);
  const pendingItem = usePendingItems().find(({id}) => id === pendingItemId);

  const [initialDraft] = useState(() => {
    if (correction) {
      return createCorrectionDraft(correction);
    }
    if (pendingItem) {
      return createCollectionDraft(pendingItem);
    }
    return storedDraft ?? createDraft({donorId: donorId ?? null, purpose: lastPurpose ?? purposes[0] ?? ''});
  });
  return initialDraft;
}
