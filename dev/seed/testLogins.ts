import {createRandomMobile} from '../fixtures';

export const TEST_LOGINS = {
  owner: {
    mobile: '9000000001',
    name: 'Sunil Kale',
    description: 'Owner of a paid organization with every feature in use',
  },
  collector: {mobile: '9000000002', name: 'Rohan Jadhav', description: 'Collector in the paid organization'},
  sharedMember: {mobile: '9000000003', name: 'Sneha Kulkarni', description: 'Collector in both organizations'},
  settledCollector: {mobile: '9000000004', name: 'Imran Shaikh', description: 'Collector who has handed over all cash'},
  invitedMember: {mobile: '9000000005', name: 'Pooja More', description: 'Invited, and has not joined yet'},
  removedMember: {mobile: '9000000006', name: 'अमोल शिंदे', description: 'Removed while holding cash'},
  freeOwner: {mobile: '9000000007', name: 'Hetal Mehta', description: 'Owner of a free organization at 24/25 receipts'},
};

export type TestLogins = typeof TEST_LOGINS;
export type TestLogin = TestLogins[keyof TestLogins];

/** Returns the test logins with random numbers, so that the seed can run repeatedly on shared emulators. */
export function createRandomLogins(): TestLogins {
  return Object.fromEntries(
    Object.entries(TEST_LOGINS).map(([role, login]) => [role, {...login, mobile: createRandomMobile()}]),
  ) as TestLogins;
}
