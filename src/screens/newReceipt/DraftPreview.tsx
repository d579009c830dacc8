import {ReceiptCard} from '../../components/ReceiptCard';
import {useNowMs} from '../../hooks/useClock';
import {useDonor} from '../../hooks/useDonors';
import {useEventsQuery} from '../../hooks/useEvents';
import {useOrganization} from '../../hooks/useOrganization';
import {useLanguage} from '../../hooks/useSession';
import {buildReceiptPreview} from '../../services/documents/receiptPreview';
import {type Draft, receiptFormSchema} from '../../services/drafts/draft';

/** Draws `draft` as its receipt will look. It renders nothing while a value is invalid. */
export function DraftPreview({draft}: {draft: Draft}): React.JSX.Element | null {
  const {organization, member} = useOrganization();
  const language = useLanguage();
  const nowMs = useNowMs();
  const donor = useDonor(draft.values.donorId);
  const original = draft.correction?.original;
  const eventId = original?.eventId ?? organization.currentEventId;
  const event = useEventsQuery().data?.find(({id}) => id === eventId);
  const values = receiptFormSchema.safeParse(draft.values).data;
  if (!values) {
    return null;
  }
  const receipt = buildReceiptPreview(organization, event?.name ?? null, {
    ...values,
    donorName: donor?.name ?? '',
    donorAddress: donor?.address ?? null,
    collectorName: original?.collectorName ?? member.name,
    issuedAt: nowMs,
  });
  return <ReceiptCard receipt={receipt} language={language} />;
}
