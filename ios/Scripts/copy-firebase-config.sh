#!/bin/sh
# Copies GoogleService-Info.plist into the app if it exists. It is optional, so it cannot be a project resource.
set -eu

input_path="$SRCROOT/SocialClock/GoogleService-Info.plist"
output_path="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$input_path" ]; then
  cp "$input_path" "$output_path"
else
  rm -f "$output_path"
fi
