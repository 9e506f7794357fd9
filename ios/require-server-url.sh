#!/bin/sh
# An Xcode build phase: a release build must not reach its server in clear text.
[ "$CONFIGURATION" = Debug ] && exit 0

case "$OTOLOG_SERVER_URL" in
  https://?*) ;;
  *)
    echo "error: OTOLOG_SERVER_URL must be an HTTPS URL, got \"$OTOLOG_SERVER_URL\""
    exit 1
    ;;
esac
