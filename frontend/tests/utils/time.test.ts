import {
  formatAge,
  formatClockTime,
  formatDayAndTime,
  formatDayLabel,
  formatDuration,
  formatStopwatch,
} from '../../src/utils/time';

const NOW = new Date(2027, 0, 9, 22, 41);

test.each([
  ['en-GB', /^22:41$/],
  ['en-US', /^10:41\sPM$/],
])('formatClockTime uses the hour cycle of %s', (locale, expected) => {
  expect(formatClockTime(NOW.toISOString(), locale)).toMatch(expected);
});

test.each([
  ['2027-01-09T00:00', 'Today'],
  ['2027-01-08T23:59', 'Yesterday'],
  ['2027-01-10T00:00', 'Tomorrow'],
  ['2027-01-07T23:59', '7 Jan 2027'],
])('formatDayLabel formats %s as "%s"', (timestamp, expected) => {
  expect(formatDayLabel(timestamp, NOW)).toBe(expected);
});

test('formatDayAndTime joins the day label and the clock time', () => {
  expect(formatDayAndTime('2027-01-09T22:39', NOW, 'en-GB')).toBe('Today, 22:39');
});

test.each([
  [-30, 'just now'],
  [0, 'just now'],
  [2, '2 s ago'],
  [60, '1 min ago'],
  [3599, '59 min ago'],
  [5400, '1 h ago'],
  [86_400, '1 day ago'],
  [172_800, '2 days ago'],
])('formatAge formats an age of %d s as "%s"', (ageSeconds, expected) => {
  expect(formatAge(NOW.getTime() - ageSeconds * 1000, NOW)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [12.9, '0:12'],
  [600, '10:00'],
  [3725, '1:02:05'],
  [90_000, '25:00:00'],
])('formatStopwatch formats %d s as "%s"', (totalSeconds, expected) => {
  expect(formatStopwatch(totalSeconds)).toBe(expected);
});

test.each([
  [45, '45 s'],
  [900, '15 min'],
  [5400, '1 h 30 min'],
  [14_400, '4 h'],
])('formatDuration formats %d s as "%s"', (totalSeconds, expected) => {
  expect(formatDuration(totalSeconds)).toBe(expected);
});
