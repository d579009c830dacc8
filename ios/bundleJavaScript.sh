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

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
