#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL cluster on loopback:
#   scripts/with-postgres.sh npm test
# POSTGRES_BIN names the folder that holds initdb, if it is not Debian's or on the PATH.
set -euo pipefail
[ $# -gt 0 ] || { echo "usage: $0 COMMAND..." >&2; exit 2; }

debian_bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)
export PATH="${POSTGRES_BIN:-$debian_bin}:$PATH"
command -v initdb >/dev/null || { echo "initdb was not found. Install PostgreSQL 15 or later." >&2; exit 1; }

folder=$(mktemp -d)
as_owner=""
if [ "$(id -u)" = 0 ]; then
  # PostgreSQL refuses to run as root.
  chown nobody "$folder"
  as_owner="setpriv --reuid=nobody --regid=$(id -g nobody) --clear-groups"
fi

pg_ctl="cd '$folder' && $as_owner pg_ctl --silent --wait --pgdata=cluster --log=log"
trap 'sh -c "$pg_ctl --mode=immediate stop" || true; rm -rf "$folder"' EXIT

port=$(node -e "const s = require('node:net').createServer().listen(0, '127.0.0.1', () => { process.stdout.write(String(s.address().port)); s.close(); })")
password=$(node -p "require('node:crypto').randomUUID()")
echo "$password" >"$folder/password"
chmod a+r "$folder/password"
(cd "$folder" && $as_owner initdb --pgdata=cluster --username=evfuel --pwfile=password \
  --auth=scram-sha-256 --encoding=UTF8 --no-locale --no-sync >/dev/null)
cat >>"$folder/cluster/postgresql.conf" <<CONF
listen_addresses = '127.0.0.1'
port = $port
unix_socket_directories = ''
max_connections = 300
CONF
sh -c "$pg_ctl start"

export TEST_DATABASE_URL="postgres://evfuel:$password@127.0.0.1:$port/postgres"
# For the test that stops and starts its cluster.
export TEST_PG_CTL=$pg_ctl
"$@"
