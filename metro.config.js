const {getDefaultConfig} = require('@react-native/metro-config');
const {withSentryConfig} = require('@sentry/react-native/metro');

// Sentry matches a crash to its source map by the debug id that this adds to both.
module.exports = withSentryConfig(getDefaultConfig(__dirname), {includeWebReplay: false, includeWebFeedback: false});
