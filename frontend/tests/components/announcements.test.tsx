import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Announcement, NoticeBanner } from '../../src/components/common';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => {
  announceMock.mockClear();
});

test('Announcement announces each distinct message once', () => {
  render(<Announcement message={null} />);

  screen.rerender(<Announcement message="No connection" />);
  screen.rerender(<Announcement message="No connection" />);
  screen.rerender(<Announcement message="Security notified" />);

  expect(announceMock.mock.calls).toEqual([['No connection'], ['Security notified']]);
});

test('NoticeBanner announces its title and message', () => {
  render(<NoticeBanner title="Signal lost." message="Last seen 4 min ago." />);

  expect(announceMock).toHaveBeenCalledWith('Signal lost. Last seen 4 min ago.');
});

test('NoticeBanner does not announce a ticking message when announcement is set', () => {
  render(<NoticeBanner message="Trying again in 7 s" announcement="Not sent yet" />);

  screen.rerender(<NoticeBanner message="Trying again in 6 s" announcement="Not sent yet" />);

  expect(announceMock.mock.calls).toEqual([['Not sent yet']]);
});
