const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

// These packages resolve to ESM under the "react-native" export condition; their Node builds are CommonJS.
const NODE_BUILD_PATTERN = /^(@?firebase|lucide-react-native|nanoid|jose|uuid)/;

function selectEntry(manifest) {
  // Worklets compiled from the CommonJS build capture the whole react-native module; Metro loads the source entry.
  return manifest.name === '@gorhom/bottom-sheet' ? {...manifest, main: manifest['react-native']} : manifest;
}

module.exports = function resolveModule(request, options) {
  const {defaultResolver} = options;
  if (request === '@firebase/auth') {
    // Only the React Native build can keep a session in the keychain.
    return defaultResolver(request, {...options, conditions: ['react-native', 'require']});
  }
  if (NODE_BUILD_PATTERN.test(request)) {
    return defaultResolver(request, {...options, conditions: ['node', 'require']});
  }
  return resolveReanimated(request, {
    ...options,
    packageFilter: selectEntry,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNative(innerRequest, {...innerOptions, defaultResolver}),
  });
};
