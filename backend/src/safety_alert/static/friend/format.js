const DIRECTIONS = 'north north-east east south-east south south-west west north-west'.split(' ');

const clockFormat = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });

export function formatClockTime(isoTime) {
  return clockFormat.format(new Date(isoTime));
}

/** Both times come from the server, so the viewer's clock does not matter. */
export function formatAge(isoTime, serverTime) {
  const seconds = Math.floor((Date.parse(serverTime) - Date.parse(isoTime)) / 1000);
  if (seconds < 1) return 'just now';
  if (seconds < 60) return `${seconds} s ago`;
  const minutes = Math.floor(seconds / 60);
  return minutes < 60
    ? `${minutes} min ago`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min ago`;
}

export function formatDistance(metres) {
  if (Math.round(metres) < 1000) return `${Math.round(metres)} m`;
  return `${(metres / 1000).toFixed(metres < 10_000 ? 1 : 0)} km`;
}

export function formatDirection(bearingDegrees) {
  return DIRECTIONS[Math.round((bearingDegrees / 360) * DIRECTIONS.length) % DIRECTIONS.length];
}

/** Apple devices do not handle the standard geo: scheme. */
export function buildMapsUrl({ lat, lng }) {
  const isAppleDevice = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
  return isAppleDevice ? `maps://?q=${lat},${lng}` : `geo:${lat},${lng}?q=${lat},${lng}`;
}
