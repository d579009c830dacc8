import {
  collection,
  collectionGroup,
  count,
  doc,
  getAggregateFromServer,
  getDocFromServer,
  getDocsFromServer,
  query,
  sum,
  where,
} from 'firebase/firestore';
import {COLLECTOR_SCOPED_COLLECTIONS, getAllowedRoles, ORG, SERVER_ONLY_COLLECTIONS} from './environment';

function getRolesThatCanList(path, ...constraints) {
  return getAllowedRoles(firestore => getDocsFromServer(query(collection(firestore, path), ...constraints)));
}

function getRolesThatCanAggregate(path, ...constraints) {
  return getAllowedRoles(firestore =>
    getAggregateFromServer(query(collection(firestore, path), ...constraints), {
      count: count(),
      total: sum('amountPaise'),
    }),
  );
}

test.each([
  ['accounts/member', ['member']],
  [ORG, ['owner', 'member']],
  [`${ORG}/members/owner`, ['owner']],
  [`${ORG}/members/member`, ['owner', 'member']],
  [`${ORG}/members/invited`, ['owner', 'invited']],
  [`${ORG}/members/removed`, ['owner', 'removed']],
  [`${ORG}/donors/donor`, ['owner', 'member']],
  [`${ORG}/events/event`, ['owner', 'member']],
  [`${ORG}/pendingItems/open`, ['owner', 'member']],
  [`${ORG}/pendingItems/collected`, ['owner']],
  [`${ORG}/summaries/organization`, ['owner']],
  ...SERVER_ONLY_COLLECTIONS.map(path => [`${path}/document`, []]),
  ...COLLECTOR_SCOPED_COLLECTIONS.flatMap(name => [
    [`${ORG}/${name}/owner`, ['owner']],
    [`${ORG}/${name}/member`, ['owner', 'member']],
    [`${ORG}/${name}/removed`, ['owner']],
    [`${ORG}/${name}/missing`, ['owner', 'member']],
  ]),
])('%s can be read by %j', async (path, expected) => {
  expect(await getAllowedRoles(firestore => getDocFromServer(doc(firestore, path)))).toEqual(expected);
});

test.each([
  ['accounts', []],
  ['organizations', []],
  [`${ORG}/members`, ['owner']],
  [`${ORG}/donors`, ['owner', 'member']],
  [`${ORG}/events`, ['owner', 'member']],
  [`${ORG}/pendingItems`, ['owner']],
  ...SERVER_ONLY_COLLECTIONS.map(path => [path, []]),
  ...COLLECTOR_SCOPED_COLLECTIONS.map(name => [`${ORG}/${name}`, ['owner']]),
])('all of %s can be listed by %j', async (path, expected) => {
  expect(await getRolesThatCanList(path)).toEqual(expected);
});

describe.each(COLLECTOR_SCOPED_COLLECTIONS)('%s', name => {
  test.each([
    ['member', ['owner', 'member']],
    ['owner', ['owner']],
    ['removed', ['owner']],
  ])('of collectorUid %s can be listed by %j', async (collectorUid, expected) => {
    expect(await getRolesThatCanList(`${ORG}/${name}`, where('collectorUid', '==', collectorUid))).toEqual(expected);
  });

  test('of all collectors can be aggregated only by the owner', async () => {
    expect(await getRolesThatCanAggregate(`${ORG}/${name}`)).toEqual(['owner']);
  });

  test('of one collector can also be aggregated by that collector', async () => {
    expect(await getRolesThatCanAggregate(`${ORG}/${name}`, where('collectorUid', '==', 'member'))).toEqual([
      'owner',
      'member',
    ]);
  });
});

test('open pending items can be listed by every active member', async () => {
  expect(await getRolesThatCanList(`${ORG}/pendingItems`, where('status', '==', 'open'))).toEqual(['owner', 'member']);
});

test("a user's memberships across organizations can be listed only by that user", async () => {
  const allowedRoles = await getAllowedRoles(firestore =>
    getDocsFromServer(query(collectionGroup(firestore, 'members'), where('uid', '==', 'invited'))),
  );

  expect(allowedRoles).toEqual(['invited']);
});

test.each(['members', 'receipts', 'donors'])('%s cannot be listed across organizations', async name => {
  expect(await getAllowedRoles(firestore => getDocsFromServer(collectionGroup(firestore, name)))).toEqual([]);
});
