#!/bin/sh
# Xcode build phase. Edits the built app's Info.plist, never the source file.
set -eu

info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
app_version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")

plutil -replace CFBundleShortVersionString -string "$app_version" "$info_plist_path"
plutil -replace CFBundleVersion -string "$app_version" "$info_plist_path"

# Only debug builds need HTTP, to reach Metro and the development relay.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' "$info_plist_path"
fi
