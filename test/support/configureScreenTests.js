const {configure} = require('@testing-library/react-native');

// The Functions emulator starts a process for the first call of each function.
configure({asyncUtilTimeout: 30_000});

const LIBRARY_MESSAGES = [
  // Firestore listeners deliver between two awaited steps.
  'not wrapped in act',
  // The bottom sheet causes these two.
  'Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id",
];

for (const method of ['error', 'warn']) {
  const printMessage = console[method].bind(console);
  console[method] = (message, ...values) => {
    if (!LIBRARY_MESSAGES.some(libraryMessage => String(message).includes(libraryMessage))) {
      printMessage(message, ...values);
    }
  };
}
