#!/bin/sh
# An Xcode build phase, run through React Native's with-environment.sh, which sets NODE_BINARY.
set -e

if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

read_setting() {
  "$NODE_BINARY" "$SRCROOT/../scripts/printBuildConfig.js" "$1"
}

if [ "$CONFIGURATION" = Release ]; then
  expected="$(read_setting linkHost) $(read_setting appVersion) $(read_setting buildNumber)"
  actual="$LINK_HOST $MARKETING_VERSION $CURRENT_PROJECT_VERSION"
  if [ "$actual" != "$expected" ]; then
    echo "error: Generated.xcconfig has \"$actual\", expected \"$expected\". Run \"bundle exec pod install\" in ios/."
    exit 1
  fi
fi
