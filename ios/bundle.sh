#!/bin/bash
# Xcode's "Bundle React Native code and images" phase.
set -e

# Loads .xcode.env and .xcode.env.local, which holds the build settings.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
BUNDLE_SCRIPT="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

# Without a source map, hermesc embeds its debug information in the bytecode.
export SOURCEMAP_FILE="${SOURCEMAP_FILE:-$DERIVED_FILE_DIR/main.jsbundle.map}"

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  # Also uploads the source map to Sentry.
  /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$BUNDLE_SCRIPT"
else
  "$BUNDLE_SCRIPT"
fi
