import {applyMemberships, createSessionUser, getSessionStage} from './sessionState';

function buildMember(orgId, status, accountKind = 'personal') {
  return {orgId, orgName: orgId, status, accountKind};
}

/** Returns the stage after the listener has reported each list of memberships in turn. */
function getStageAfter(...membershipLists) {
  return getSessionStage({isReady: true, user: membershipLists.reduce(applyMemberships, createSessionUser('uid'))});
}

test.each([
  ['loadingMemberships', 'no answer from the server', []],
  ['onboarding', 'no membership', [[]]],
  ['invited', 'only an invite', [[buildMember('a', 'invited')]]],
  ['active', 'an organization and an invite', [[buildMember('a', 'invited'), buildMember('b', 'active')]]],
  ['accessEnded', 'a removal', [[buildMember('a', 'active')], [buildMember('a', 'removed')]]],
  ['accessEnded', 'a deleted organization', [[buildMember('a', 'active')], []]],
  ['accessEnded', 'a removal and a new invite', [[buildMember('a', 'active')], [buildMember('a', 'invited')]]],
  ['accessEnded', 'a withdrawn invite of a collector account', [[buildMember('a', 'removed', 'collector')]]],
  ['onboarding', 'a withdrawn invite of a personal account', [[buildMember('a', 'removed')]]],
])('the stage is %s after %s', (expected, _description, membershipLists) => {
  expect(getStageAfter(...membershipLists).type).toBe(expected);
});

test('an organization joined on another phone does not replace the one on screen', () => {
  const stage = getStageAfter([buildMember('b', 'active')], [buildMember('a', 'active'), buildMember('b', 'active')]);

  expect(stage.member.orgId).toBe('b');
});

test('a revoked session ends access to an organization whose stored membership is active', () => {
  const user = {...applyMemberships(createSessionUser('uid'), [buildMember('a', 'active')]), isRevoked: true};

  expect(getSessionStage({isReady: true, user}).type).toBe('accessEnded');
});
