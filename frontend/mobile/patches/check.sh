#!/bin/sh
# Fails unless the installed libraries have every patch of this folder. Xcode runs it before it compiles.
cd "$(dirname "$0")/../../.." || exit 1
for patch in frontend/mobile/patches/*.patch; do
  # With no repository, git reads the patch's paths from here.
  if ! GIT_DIR=/dev/null git apply --reverse --check "$patch" 2>/dev/null; then
    echo "error: $patch is not applied. Run \"npm run prepare\" in $PWD, then build again." >&2
    exit 1
  fi
done
