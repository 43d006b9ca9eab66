#!/bin/bash
# Writes the database and the photos to a new directory in OUTPUT_DIRECTORY, and prints its path.
# Positions are omitted, because a backup can outlive their 30-day retention.
set -euo pipefail
umask 077

output_directory=${1:?usage: backup.sh OUTPUT_DIRECTORY}
: "${DATABASE_URL:?}" "${UPLOAD_DIRECTORY:?}"
backup_directory=$output_directory/$(date --utc +%Y%m%dT%H%M%SZ)

mkdir --parents "$output_directory"
partial_directory=$(mktemp --directory "$output_directory/.partial.XXXXXX")
trap 'rm --recursive --force "$partial_directory"' EXIT

pg_dump "$DATABASE_URL" --no-owner --no-privileges \
  --exclude-table-data='pings|deliveries|dispatch_leases|kombu_message' |
  awk -f "$(dirname "$0")/erase_positions.awk" |
  gzip >"$partial_directory/database.sql.gz"

# A photo is written before its tip commits, so copying after the dump misses none.
# Exit status 1 means that a newer tip changed the directory during the copy.
tar --create --file "$partial_directory/uploads.tar" --directory "$UPLOAD_DIRECTORY" . || (($? == 1))

mv --no-target-directory "$partial_directory" "$backup_directory"
echo "$backup_directory"
