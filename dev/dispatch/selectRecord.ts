import { removeControlCharacters } from './output';

const MAX_LISTED_MATCH_COUNT = 10;

export interface Candidate {
  id: string;
  /** Shown when the choice is ambiguous. */
  label: string;
}

/** Returns the only id that starts with `prefix`, or the only id at all without a prefix. */
export function selectId(kind: string, candidates: Candidate[], prefix = ''): string {
  return requireSingleMatch(kind, prefix, filterByIdPrefix(candidates, prefix));
}

/** Like `selectId`, but `query` may also be a label or a part of one. */
export function selectIdByName(kind: string, candidates: Candidate[], query: string): string {
  const name = query.toLowerCase();
  const exactMatches = candidates.filter(({ label }) => label.toLowerCase() === name);
  const partialMatches = new Set([
    ...candidates.filter(({ label }) => label.toLowerCase().includes(name)),
    ...filterByIdPrefix(candidates, query),
  ]);
  return requireSingleMatch(
    kind,
    query,
    exactMatches.length > 0 ? exactMatches : [...partialMatches],
  );
}

function filterByIdPrefix(candidates: Candidate[], prefix: string): Candidate[] {
  return candidates.filter(({ id }) => id.startsWith(prefix.toLowerCase()));
}

function requireSingleMatch(kind: string, query: string, matches: Candidate[]): string {
  const condition = query ? `matches "${query}"` : 'exists';
  const [match] = matches;
  if (!match) {
    throw new Error(`no ${kind} ${condition}`);
  }
  if (matches.length > 1) {
    const lines = matches
      .slice(0, MAX_LISTED_MATCH_COUNT)
      .map(({ id, label }) => `\n  ${id}  ${removeControlCharacters(label)}`);
    throw new Error(
      `more than one ${kind} ${condition} (${matches.length}); give an id:${lines.join('')}`,
    );
  }
  return match.id;
}
