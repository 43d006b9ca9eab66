# Filters a plain pg_dump. Panics, walks and shares each hold a copy of their newest ping, and
# pg_dump cannot omit a column, so this replaces those columns with NULL in every COPY block.
BEGIN {
  FS = OFS = "\t"
  position_column_pattern = "^(last_lat|last_lng|accuracy_m|located_at)$"
}

column_count && $0 == "\\." {
  column_count = 0
}

column_count {
  for (column_index = 1; column_index <= column_count; column_index++)
    if (column_names[column_index] ~ position_column_pattern) $column_index = "\\N"
}

!column_count && /^COPY .* FROM stdin;$/ {
  column_list = $0
  gsub(/^[^(]*\(|\) FROM stdin;$/, "", column_list)
  column_count = split(column_list, column_names, ", ")
}

{ print }
