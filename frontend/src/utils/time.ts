import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { format } from 'date-fns/format';

/** A `Date`, epoch milliseconds or an ISO 8601 timestamp. */
type Timestamp = Date | number | string;

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;

/** "22:41" or "10:41 PM", by `locale`, which defaults to the device's. */
export function formatClockTime(timestamp: Timestamp, locale?: string): string {
  return new Date(timestamp).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' });
}

/** "9 Jan 2027". */
export function formatCalendarDate(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM yyyy');
}

/** "Today", "Yesterday", "Tomorrow" or "9 Jan 2027", by calendar day in the device's time zone. */
export function formatDayLabel(timestamp: Timestamp, now: Timestamp): string {
  switch (differenceInCalendarDays(timestamp, now)) {
    case -1:
      return 'Yesterday';
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    default:
      return formatCalendarDate(timestamp);
  }
}

/** "Today, 22:39" or "9 Jan 2027, 22:39". */
export function formatDayAndTime(timestamp: Timestamp, now: Timestamp, locale?: string): string {
  return `${formatDayLabel(timestamp, now)}, ${formatClockTime(timestamp, locale)}`;
}

/** "2 s ago", "4 min ago", "3 h ago" or "2 days ago"; "just now" if under 1 s old or in the future. */
export function formatAge(timestamp: Timestamp, now: Timestamp): string {
  const ageSeconds = differenceInSeconds(now, timestamp);
  if (ageSeconds < 1) return 'just now';
  if (ageSeconds < SECONDS_PER_HOUR) return `${formatDuration(ageSeconds)} ago`;
  if (ageSeconds < SECONDS_PER_DAY) return `${splitDuration(ageSeconds).hours} h ago`;
  const dayCount = Math.floor(ageSeconds / SECONDS_PER_DAY);
  return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
}

/** "0:12" or "1:02:05". A negative `totalSeconds` gives "0:00". */
export function formatStopwatch(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  if (hours === 0) return `${minutes}:${padTwoDigits(seconds)}`;
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** "45 s", "15 min", "4 h" or "1 h 30 min", rounded down. */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return minutes > 0 ? `${minutes} min` : `${seconds} s`;
}

function splitDuration(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  return {
    hours: Math.floor(wholeSeconds / SECONDS_PER_HOUR),
    minutes: Math.floor((wholeSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: wholeSeconds % SECONDS_PER_MINUTE,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
