import { MarkdownIt } from 'react-native-markdown-display';

/** The fields of a markdown-it token that are used here. The package ships no types. */
interface Token {
  type: string;
  content: string;
  children: Token[] | null;
}

const LINE_BREAK_TEXTS: Record<string, string> = { softbreak: ' ', hardbreak: '\n' };

/** Merges line breaks into their text, so that a phone number is found across source lines. */
function mergeLineBreaks(tokens: Token[]): Token[] {
  const mergedTokens: Token[] = [];
  for (const token of tokens) {
    const breakText = LINE_BREAK_TEXTS[token.type];
    if (breakText) Object.assign(token, { type: 'text', content: breakText });
    const previousToken = mergedTokens.at(-1);
    if (token.type === 'text' && previousToken?.type === 'text')
      previousToken.content += token.content;
    else mergedTokens.push(token);
  }
  return mergedTokens;
}

export const markdownParser = MarkdownIt({ html: false, linkify: true });
// Fuzzy matching would link a file name such as "fire.md".
markdownParser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
// The server lists each image by its destination as written, without percent-encoding.
markdownParser.normalizeLink = (destination: string): string => destination;
markdownParser.core.ruler.push('merge_line_breaks', ({ tokens }: { tokens: Token[] }) => {
  for (const token of tokens) token.children &&= mergeLineBreaks(token.children);
});

/** Returns the plain text of each heading, paragraph, list item and table cell. */
export function extractTextBlocks(markdown: string): string[] {
  const tokens: Token[] = markdownParser.parse(markdown, {});
  return tokens
    .map(({ children }) => (children ?? []).map(({ content }) => content).join(''))
    .filter((text) => text !== '');
}
