#!/bin/bash
# The "Prepare Release" build phase.
set -e

if [[ "$CONFIGURATION" != Release ]]; then
  exit 0
fi

# Sets NODE_BINARY.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/checkServerUrl.ts --associated-domain="$CUMULO_SERVER_HOST"

# Only debug builds need plain HTTP, for Metro and the development server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
