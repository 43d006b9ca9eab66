import { render, screen } from '@testing-library/react-native';

import { InitialsAvatar } from '../../src/components/common';

test.each([
  ['Alex de Vries', 'AV'],
  [' sam ', 'S'],
  ['Émile Øster (Security)', 'ÉØ'],
])('shows the initials of "%s" as %s', (name, expected) => {
  render(<InitialsAvatar name={name} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('takes no initials from a phone number', () => {
  render(<InitialsAvatar name="+44 7700 900123" />);

  expect(screen.queryByText(/[+\d]/, { includeHiddenElements: true })).toBeNull();
});
