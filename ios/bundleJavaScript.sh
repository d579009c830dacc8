#!/bin/bash
# The "Bundle React Native code and images" build phase runs this after it loads .xcode.env and .xcode.env.local.
set -e

if [[ "$CONFIGURATION" == Debug ]]; then
  export ENTRY_FILE=dev/phone/index.js
  # Metro and the Firebase emulators use HTTP. A release build keeps the default, which allows only HTTPS.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  for name in SAABHAR_FIREBASE_API_KEY SAABHAR_FIREBASE_PROJECT_ID; do
    if [[ -z "${!name}" ]]; then
      echo "error: Missing environment variable: $name; see docs/deployment.md" >&2
      exit 1
    fi
  done
fi

# Sentry's wrapper uploads the release source map, and would fail a build that has no Sentry credentials.
if [[ -z "$SENTRY_AUTH_TOKEN" ]]; then
  export SENTRY_DISABLE_AUTO_UPLOAD=true
fi
/bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" \
  "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
