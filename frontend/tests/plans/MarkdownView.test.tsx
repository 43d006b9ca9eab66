import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Image } from 'react-native';

import { MarkdownView } from '../../src/components/markdown/MarkdownView';

const UK_SETTINGS = { phoneRegion: 'GB', emergencyPhone: '999', securityPhone: '2222' };
const IMAGES = [{ reference: 'café map.png', uri: 'file:///map', width: 1200, height: 800 }];
const TABLE = '| Warning | Action |\n|-|-|\n| Amber | Stay in |\n| Red | Go home |';
const onLinkPress = jest.fn();

function renderMarkdown(source: string, phoneSettings = UK_SETTINGS) {
  render(
    <MarkdownView
      source={source}
      images={IMAGES}
      phoneSettings={phoneSettings}
      onLinkPress={onLinkPress}
    />,
  );
}

function pressAllLinks() {
  onLinkPress.mockClear();
  for (const link of screen.queryAllByRole('link')) fireEvent.press(link);
  return onLinkPress.mock.calls.flat();
}

function setWindowWidth(width: number) {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 1 } });
}

test.each([
  ['Call +44 1632 960100.', ['+441632960100']],
  ['Call **999**, then 01632\n960100.', ['999', '+441632960100']],
  ['020 7946 0000, 020 7946 0001', ['+442079460000', '+442079460001']],
  ['Security is on 2222.', ['2222']],
  ['[Call 999](tel:999)', ['999']],
  ['£999, 1999, 0.999, 999.5, A999 and 1,999', []],
  ['Asset 2079460000, part 1234567, 0800-1700, 2027-01-09, 100 to 120', []],
])('the text %j dials %j', (source, expectedPhones) => {
  renderMarkdown(source);

  expect(pressAllLinks()).toEqual(expectedPhones.map((phone) => ({ kind: 'phone', phone })));
});

test('numbers follow the region and the emergency number of the site', () => {
  renderMarkdown('Call 9-1-1, (202) 555-0100 or 1-202-555-0101, not 999.', {
    ...UK_SETTINGS,
    phoneRegion: 'US',
    emergencyPhone: '911',
  });

  expect(pressAllLinks().map(({ phone }) => phone)).toEqual([
    '911',
    '+12025550100',
    '+12025550101',
  ]);
});

test.each(['01632 960100 ext. 12', '[Desk](tel:+44-1632-960100;ext=12)'])(
  'the text %j keeps its extension',
  (source) => {
    renderMarkdown(source);

    expect(pressAllLinks()).toEqual([{ kind: 'phone', phone: '+441632960100', extension: '12' }]);
  },
);

test('only HTTP and HTTPS addresses are web links', () => {
  renderMarkdown(
    '[a](https://example.com/a) http://example.com/b [c](intent://c) [d](javascript:d) [e](e.md) fire.md',
  );

  expect(pressAllLinks().map(({ url }) => url)).toEqual([
    'https://example.com/a',
    'http://example.com/b',
  ]);
});

test('HTML is shown as text', () => {
  renderMarkdown('<b>Leave</b>');

  expect(screen.getByText('<b>Leave</b>')).toBeOnTheScreen();
});

test('a remote image is replaced by its alt text', () => {
  renderMarkdown('![Exits](https://example.com/exits.png)');

  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  expect(screen.getByText('Exits')).toBeOnTheScreen();
});

test('an image is found by its reference as written', () => {
  renderMarkdown('![Exits](<café map.png>)');

  expect(screen.getByLabelText('Exits')).toHaveProp('source', { uri: 'file:///map' });
});

test('an image that cannot be decoded is shown as missing', () => {
  renderMarkdown('![Exits](<café map.png>)');

  fireEvent(screen.getByLabelText('Exits'), 'error');

  expect(screen.getByText('This picture isn’t on this phone')).toBeOnTheScreen();
});

test('a numbered list keeps its first number', () => {
  renderMarkdown('4. Leave\n5. Report');

  expect(screen.root).toHaveTextContent('4Leave5Report');
});

test('every heading level has the heading role', () => {
  renderMarkdown('# a\n## b\n### c\n#### d\n##### e\n###### f');

  expect(screen.getAllByRole('heading')).toHaveLength(6);
});

test('a table has one header row when its columns fit', () => {
  setWindowWidth(390);
  renderMarkdown(TABLE);

  expect(screen.getAllByText('Action')).toHaveLength(1);
});

test('a table labels the cells of each row on a narrow phone', () => {
  setWindowWidth(320);
  renderMarkdown(TABLE);

  expect(screen.getAllByText('Action')).toHaveLength(2);
});
