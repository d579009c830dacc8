// The emulator's queries and listeners wait for the locks of every transaction in their project, and slow down as
// the project grows. A test file that runs the functions in-process therefore gets a project of its own.
jest.mock('../../dev/emulatorSettings', () => ({
  ...jest.requireActual('../../dev/emulatorSettings'),
  PROJECT_ID: `demo-${require('node:crypto').randomUUID()}`,
}));
