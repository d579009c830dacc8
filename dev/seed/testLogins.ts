export const TEST_LOGINS = {};
