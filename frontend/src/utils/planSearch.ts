import { matchesQuery } from './mapPoints';
import { extractTextBlocks } from './markdown';
import type { PlanDocument } from '../types/generated';

interface IndexedPlan {
  plan: PlanDocument;
  textBlocks: string[];
}

interface SnippetWord {
  text: string;
  isMatch: boolean;
}

export interface PlanSearchResult {
  plan: PlanDocument;
  /** The passage that matches, or the opening of the plan when no passage does. */
  snippet: SnippetWord[];
}

const TRAILING_WORD_COUNT = 18;
const SENTENCE_END_PATTERN = /[.!?]$/;
const ELLIPSIS: SnippetWord = { text: '…', isMatch: false };

export function indexPlans(plans: PlanDocument[]): IndexedPlan[] {
  return plans.map((plan) => ({ plan, textBlocks: extractTextBlocks(plan.body) }));
}

/** Returns the plans that contain every word of `query`, those whose title matches first. */
export function searchPlans(index: IndexedPlan[], query: string): PlanSearchResult[] {
  const results = index
    .filter(({ plan, textBlocks }) => matchesQuery([plan.title, ...textBlocks].join(' '), query))
    .map(({ plan, textBlocks }) => ({ plan, snippet: buildSnippet(textBlocks, query) }));
  return [
    ...results.filter(({ plan }) => matchesQuery(plan.title, query)),
    ...results.filter(({ plan }) => !matchesQuery(plan.title, query)),
  ];
}

function buildSnippet(textBlocks: string[], query: string): SnippetWord[] {
  const terms: string[] = query.match(/\S+/g) ?? [];
  const hasAnyTerm = (text: string): boolean => terms.some((term) => matchesQuery(text, term));
  const block =
    textBlocks.find((text) => matchesQuery(text, query)) ??
    textBlocks.find(hasAnyTerm) ??
    textBlocks[0];
  const words = (block?.match(/\S+/g) ?? []).map((text) => ({ text, isMatch: hasAnyTerm(text) }));
  const matchIndex = Math.max(
    words.findIndex(({ isMatch }) => isMatch),
    0,
  );
  // A cut inside the sentence could drop a "Don’t" and reverse the instruction.
  const start =
    words.slice(0, matchIndex).findLastIndex(({ text }) => SENTENCE_END_PATTERN.test(text)) + 1;
  const end = matchIndex + TRAILING_WORD_COUNT;
  return [
    ...(start > 0 ? [ELLIPSIS] : []),
    ...words.slice(start, end),
    ...(end < words.length ? [ELLIPSIS] : []),
  ];
}
