import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {doc, setLogLevel, writeBatch} from 'firebase/firestore';
import {readFileSync} from 'node:fs';
import {FIRESTORE_PORT, LOOPBACK_HOST, PROJECT_ID} from '../../dev/emulatorSettings';

/** Each signed-in user's uid is its role's name. */
const ROLES = ['owner', 'member', 'invited', 'removed', 'otherOwner', 'signedOut'];

export const ORG = 'organizations/first';
export const COLLECTOR_SCOPED_COLLECTIONS = ['receipts', 'summaries', 'cashBalances', 'handovers'];
export const SERVER_ONLY_COLLECTIONS = [
  'deletionRequests',
  'phoneLocks',
  'purchases',
  'signInChallenges',
  'signInThrottles',
  `${ORG}/abortedAttempts`,
  `${ORG}/donorMobiles`,
  `${ORG}/media`,
  `${ORG}/media/document/chunks`,
  `${ORG}/upiReferences`,
];

const ORGANIZATION = {
  name: 'Navjeevan Mitra Mandal',
  type: 'festival',
  addressLines: [],
  regNo: null,
  logoPath: null,
  upiQrPath: null,
  upiId: null,
  receiptPrefix: 'NMM',
  receiptDesign: {color: 'maroon', title: null, invocation: null, footerNote: null, signaturePath: null},
  purposes: ['Donation'],
  language: 'en',
  plan: 'free',
  ownerUid: 'owner',
};

export const DOCUMENTS = {
  'accounts/member': {uid: 'member', name: 'Rohan', language: null},
  [ORG]: ORGANIZATION,
  [`${ORG}/members/owner`]: {uid: 'owner', role: 'owner', status: 'active'},
  [`${ORG}/members/member`]: {uid: 'member', role: 'member', status: 'active'},
  [`${ORG}/members/invited`]: {uid: 'invited', role: 'member', status: 'invited'},
  [`${ORG}/members/removed`]: {uid: 'removed', role: 'member', status: 'removed'},
  [`${ORG}/donors/donor`]: {createdBy: 'member'},
  [`${ORG}/events/event`]: {name: null, targetPaise: null},
  [`${ORG}/pendingItems/open`]: {collectorUid: 'owner', status: 'open'},
  [`${ORG}/pendingItems/own`]: {collectorUid: 'member', status: 'open'},
  [`${ORG}/pendingItems/collected`]: {collectorUid: 'member', status: 'collected'},
  [`${ORG}/summaries/organization`]: {collectorUid: null},
  ...Object.fromEntries(
    SERVER_ONLY_COLLECTIONS.map(path => [`${path}/document`, {uid: 'owner', collectorUid: 'owner'}]),
  ),
  ...Object.fromEntries(
    COLLECTOR_SCOPED_COLLECTIONS.flatMap(name =>
      ['owner', 'member', 'removed'].map(collectorUid => [`${ORG}/${name}/${collectorUid}`, {collectorUid}]),
    ),
  ),
  'organizations/second': {...ORGANIZATION, ownerUid: 'otherOwner'},
  'organizations/second/members/otherOwner': {uid: 'otherOwner', role: 'owner', status: 'active'},
};

let environment;
let firestoresByRole;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: {host: LOOPBACK_HOST, port: FIRESTORE_PORT, rules: readFileSync('firestore.rules', 'utf8')},
  });
  firestoresByRole = Object.fromEntries(
    ROLES.map(role => [
      role,
      (role === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(role)
      ).firestore(),
    ]),
  );
  await environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    Object.entries(DOCUMENTS).forEach(([path, data]) => batch.set(doc(firestore, path), data));
    await batch.commit();
  });
});

afterAll(() => environment.cleanup());

/** Runs `runOperation` as each of ROLES and returns those that the rules allowed. */
export async function getAllowedRoles(runOperation) {
  const results = await Promise.all(
    ROLES.map(role =>
      runOperation(firestoresByRole[role], role).then(
        () => [role],
        error => (error.code === 'permission-denied' ? [] : Promise.reject(error)),
      ),
    ),
  );
  return results.flat();
}
