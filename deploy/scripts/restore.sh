#!/bin/bash
# Restores a directory that backup.sh wrote. Refuses a database that already has tables.
set -euo pipefail

backup_directory=${1:?usage: restore.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${UPLOAD_DIRECTORY:?}"

run_psql() {
  psql "$DATABASE_URL" --no-psqlrc --quiet --tuples-only --no-align --set ON_ERROR_STOP=1 "$@"
}

table_count=$(run_psql --command "SELECT count(*) FROM pg_tables WHERE schemaname = 'public'")
if ((table_count > 0)); then
  echo "error: DATABASE_URL: expected an empty database, found $table_count tables" >&2
  exit 1
fi

# psql would commit the readable part of a truncated dump.
gzip --test "$backup_directory/database.sql.gz"

mkdir --parents "$UPLOAD_DIRECTORY"
tar --extract --numeric-owner --file "$backup_directory/uploads.tar" --directory "$UPLOAD_DIRECTORY"
gzip --decompress --stdout "$backup_directory/database.sql.gz" |
  run_psql --single-transaction --file - --command ANALYZE >/dev/null
echo "Restored $backup_directory"
