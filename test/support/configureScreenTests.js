const {configure} = require('@testing-library/react-native');
const {format} = require('node:util');

// The default of one second is too short for a request to the emulators.
configure({asyncUtilTimeout: 30_000});

// React records a stack for each element that it creates, and Jest raises the depth to 100.
Error.stackTraceLimit = 4;
console.createTask = undefined;
// The preset's mock records every call, and React calls it for each component that it renders.
performance.now = () => Date.now();

const LIBRARY_MESSAGES = [
  // Firestore listeners deliver between two awaited steps.
  'not wrapped in act',
  // The bottom sheet causes these two.
  'Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id",
  // Firestore logs each lost connection.
  '@firebase/firestore',
];

const unexpectedMessages = [];

console.error = console.warn = (...values) => {
  const message = format(...values);
  if (!LIBRARY_MESSAGES.some(libraryMessage => message.includes(libraryMessage))) {
    unexpectedMessages.push(message);
  }
};

afterEach(() => {
  expect(unexpectedMessages.splice(0)).toEqual([]);
});
