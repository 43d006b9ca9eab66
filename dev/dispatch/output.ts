const SHORT_ID_LENGTH = 8;

/** Employees write much of this text, so it must not move the cursor or forge another line. */
export function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

export function printLine(line: string): void {
  console.log(removeControlCharacters(line));
}

export function printLines(lines: string[], emptyMessage: string): void {
  (lines.length > 0 ? lines : [emptyMessage]).forEach((line) => printLine(line));
}

export function shortenId(id: string): string {
  return id.slice(0, SHORT_ID_LENGTH);
}

export function joinFields(...fields: (string | false | null | undefined)[]): string {
  return fields.filter(Boolean).join(' · ');
}
