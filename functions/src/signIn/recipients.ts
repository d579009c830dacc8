import type {Firestore} from 'firebase-admin/firestore';
import {type Account, accountSchema} from '../../../domain/account';
import type {CallableRequest} from '../../../domain/callables';
import {memberSchema} from '../../../domain/member';
import {organizationSchema} from '../../../domain/organization';
import {getDocumentPath, getOrganizationPath} from '../../../domain/paths';
import {parseDocument} from '../common/documents';
import {findAccount, getAccount, queryAccountsByPhone} from './accountStore';
import type {CodeDelivery} from './dependencies';
import type {ThrottleKeys} from './throttle';

const MAX_RECIPIENT_COUNT = 3;

type CodeRequest = CallableRequest<'requestCode'>;

/** Whoever receives the code of one account. */
interface Recipient extends Pick<CodeDelivery, 'email' | 'language' | 'purpose'> {
  /** Null if the account does not exist yet. */
  uid: string | null;
  throttleKeys: ThrottleKeys;
}

function buildPersonalRecipient(request: CodeRequest, account: Account | null): Recipient {
  const email = account?.email ?? request.email ?? null;
  // Anyone can pair an address with other numbers. That must not delay an account that has proved the address.
  const isAddressCounted = email !== null && !account?.hasSignedIn;
  return {
    uid: account?.uid ?? null,
    email,
    language: account?.language ?? request.language ?? 'en',
    purpose: {type: 'signIn'},
    throttleKeys: {account: account?.uid ?? `${request.phone}/${email}`, address: isAddressCounted ? email : undefined},
  };
}

/** Returns null for a removed collector, whose code would go to the owner who removed them. */
async function findCollectorRecipient(firestore: Firestore, orgId: string, uid: string): Promise<Recipient | null> {
  const [memberSnapshot, organizationSnapshot] = await firestore.getAll(
    firestore.doc(getDocumentPath(orgId, 'members', uid)),
    firestore.doc(getOrganizationPath(orgId)),
  );
  const member = parseDocument(memberSchema, memberSnapshot);
  const organization = parseDocument(organizationSchema, organizationSnapshot);
  if (!organization || !member || member.status === 'removed') {
    return null;
  }
  const owner = await getAccount(firestore, organization.ownerUid);
  return {
    uid,
    email: owner?.email ?? null,
    language: organization.language,
    purpose: {type: 'collectorSignIn', collectorName: member.name},
    // Keyed by uid, so that collectors' requests are counted apart from the owner's own.
    throttleKeys: {account: uid, address: organization.ownerUid},
  };
}

/** Returns at least one recipient, in the order in which their accounts were created. */
export async function findRecipients(firestore: Firestore, request: CodeRequest): Promise<Recipient[]> {
  const {phone, email} = request;
  if (email) {
    return [buildPersonalRecipient(request, await findAccount(firestore, {phone, email, orgId: null}))];
  }
  const {docs} = await queryAccountsByPhone(firestore, phone).orderBy('createdAt').limit(MAX_RECIPIENT_COUNT).get();
  const candidates = await Promise.all(
    docs
      .map(document => accountSchema.parse(document.data()))
      .map(account =>
        account.orgId === null
          ? buildPersonalRecipient(request, account)
          : findCollectorRecipient(firestore, account.orgId, account.uid),
      ),
  );
  const recipients = candidates.filter(recipient => recipient !== null);
  return recipients.length > 0 ? recipients : [buildPersonalRecipient(request, null)];
}
