#!/bin/sh
# A build phase. Without .env.phone, react-native-config would build in the server's .env.
settings="$SRCROOT/../.env.phone"

if [ ! -f "$settings" ] || grep -Eqv '^[[:space:]]*(#|$)|^(API_URL|BUGSNAG_API_KEY|GOOGLE_MAPS_API_KEY) *=' "$settings"; then
  echo "error: Copy .env.phone.example to .env.phone, with its three settings and no others" >&2
  exit 1
fi

if [ "$CONFIGURATION" != Debug ] && ! grep -Eq "^API_URL *= *[\"']?https://" "$settings"; then
  echo "error: A release build needs an https API_URL in .env.phone" >&2
  exit 1
fi
