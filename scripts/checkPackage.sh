#!/usr/bin/env bash
# Installs the package into an empty folder and runs each command. The source is `npm pack`'s
# tarball, or the argument, such as git+file:///path/to/clone.
set -euo pipefail
project=$PWD
folder=$(mktemp -d)
trap '[ -z "${server:-}" ] || kill -- "-$server"; rm -rf "$folder"' EXIT

source=${1:-$folder/$(npm pack --silent --pack-destination "$folder" | tail -n 1)}
mkdir "$folder/empty" && cd "$folder/empty"
npm install --no-audit --no-fund "$source"

npx health-trends scores "$project/core/fixtures/cases/load-exactly-1.5.xml" --tz Europe/Prague --json |
  grep '"loadRatio":1.5,"loadLabel":"high"' >/dev/null

npx health-trends food '2 eggs and 100 g quark' --json | grep '"name":"Quark","grams":100' >/dev/null

# The report model's library is loaded only by its own process, which the run below leaves off.
(cd node_modules/health-trends/dist/cli && node -e "require('@huggingface/transformers')")

set -m
PORT=8798 PREVIEW_PORT=8092 REPORT_MODEL=off npx health-trends serve &
server=$!
get() { curl --silent --show-error --fail --retry 600 --retry-delay 1 --retry-all-errors "http://127.0.0.1:8092$1" 2>/dev/null; }
script=$(get / | grep -o '/_expo/static/js/web/[^"]*' | tail -n 1)
get "$script" >/dev/null
get /api/health
curl --silent --show-error --fail -H "X-Install-Id: $(node -p 'crypto.randomUUID()')" \
  -F "photo=@$project/app/assets/icon.png" http://127.0.0.1:8092/api/scan-classify | grep not_food
echo 'The installed package scores an export, reads a meal, and serves the preview and the backend.'
