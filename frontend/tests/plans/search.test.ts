import { indexPlans, searchPlans } from '../../src/utils/planSearch';

const BODIES_BY_TITLE = {
  'Chemical spill':
    '**Move away.**\n\nFumes can catch fire. Never stop to meet at the [Café](https://example.com).',
  'Fire évacuation': 'Don’t use the lifts.',
};

const index = indexPlans(
  Object.entries(BODIES_BY_TITLE).map(([title, body]) => ({
    id: title,
    title,
    body,
    version: 1,
    updatedAt: '2030-02-14T12:00:00Z',
    images: [],
  })),
);

function listTitles(query: string) {
  return searchPlans(index, query).map(({ plan }) => plan.title);
}

function formatFirstSnippet(query: string) {
  const { snippet } = searchPlans(index, query)[0]!;
  return snippet.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join(' ');
}

test.each([
  ['EVACUATION', ['Fire évacuation']],
  ['cafe', ['Chemical spill']],
  ["don't", ['Fire évacuation']],
  ['spill fumes', ['Chemical spill']],
  ['example.com', []],
  ['(', []],
])('the query "%s" finds %j', (query, expectedTitles) => {
  expect(listTitles(query)).toEqual(expectedTitles);
});

test('a title match precedes a body match', () => {
  expect(listTitles('fire')).toEqual(['Fire évacuation', 'Chemical spill']);
});

test('the snippet starts with the sentence that matches', () => {
  expect(formatFirstSnippet('cafe')).toBe('… Never stop to meet at the [Café.]');
});

test('without a query the snippet is the opening in plain text', () => {
  expect(formatFirstSnippet(' ')).toBe('Move away.');
});
