#!/bin/sh
# A build phase. It stops a release that would point at a development server or lack the 3D mascot.
case "$CONFIGURATION" in *Debug*) exit 0 ;; esac

fail() {
  echo "error: $1" >&2
  exit 1
}

case "$CONTENT_URL" in
  https://localhost[:/]* | https://127.*) fail "CONTENT_URL must not be this computer in a release." ;;
  https://?*/?*) ;;
  *) fail "Export CONTENT_URL, the https address of manifest.json, in ios/.xcode.env.local." ;;
esac

if [ "$PLATFORM_NAME" = iphoneos ] && ! grep -q ViroKit "$SRCROOT/Podfile.lock"; then
  fail "The pods were installed for the simulator. Install them again without WITHOUT_VIRO."
fi
