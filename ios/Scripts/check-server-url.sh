#!/bin/sh
# Fails a Release build unless SERVER_URL in .env is an https address.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

if ! grep -Eiqs "^(export +)?SERVER_URL *= *[\"']?https://" "$SRCROOT/../.env"; then
  echo "error: A release build needs an https SERVER_URL in .env (see .env.example)." >&2
  exit 1
fi
