/** Counts as the server does: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}
