import { fetchView } from './api.js';
import {
  buildMapsUrl,
  formatAge,
  formatClockTime,
  formatDirection,
  formatDistance,
} from './format.js';

const ANNOUNCEMENT_DURATION_MS = 1000;

/** Returns the status that the server rendered the current view from. */
export function readRenderedStatus() {
  return JSON.parse(document.getElementById('view').dataset.status);
}

/** Returns the parts of `status` that the templates branch on. */
function buildViewKey(status) {
  return JSON.stringify(
    status && [status.state, status.signalLost, status.panic, status.position === null],
  );
}

export function isViewOutdated(status) {
  return buildViewKey(status) !== buildViewKey(readRenderedStatus());
}

export async function replaceView() {
  const nextView = await fetchView();
  const view = document.getElementById('view');
  const focusedElement = document.activeElement;
  const hadFocus = view.contains(focusedElement);
  view.replaceWith(nextView);
  if (hadFocus) {
    (document.getElementById(focusedElement.id) ?? document.getElementById('heading')).focus();
  }
}

/** Reads the view's heading and notices to a screen reader, which ignores replaced elements. */
export function announceView() {
  const announcer = document.getElementById('announcer');
  const elements = [...document.querySelectorAll('[data-announce]')];
  announcer.textContent = elements.map((element) => element.textContent).join('. ');
  setTimeout(() => announcer.replaceChildren(), ANNOUNCEMENT_DURATION_MS);
}

/** Does nothing when the current view has no element with `id`. */
export function setVisibility(id, isVisible) {
  document.getElementById(id)?.toggleAttribute('hidden', !isVisible);
}

function setText(id, text) {
  const element = document.getElementById(id);
  // Writing the same text again would clear the viewer's selection.
  if (element && element.textContent !== text) element.textContent = text;
}

export function localizeTimes() {
  for (const element of document.querySelectorAll('time')) {
    element.textContent = formatClockTime(element.dateTime);
  }
}

export function renderPositionDetails({ position, destination, lastPingReceivedAt, serverTime }) {
  const { lat, lng, accuracyM, batteryLevel, locatedAt, siteOffset } = position;
  const accuracy =
    accuracyM === null ? 'accuracy unknown' : `accurate to ${formatDistance(accuracyM)}`;
  setText('position-quality', `Position from ${formatAge(locatedAt, serverTime)} · ${accuracy}`);
  setText('contact-age', formatAge(lastPingReceivedAt, serverTime));
  setText('update-time', formatClockTime(lastPingReceivedAt));
  setText('coordinates', `${lat.toFixed(5)}, ${lng.toFixed(5)}`);
  document.getElementById('maps-link').href = buildMapsUrl(position);
  if (batteryLevel !== null) setText('battery-level', `${Math.round(batteryLevel * 100)}%`);
  if (destination) setText('distance-left', formatDistance(destination.distanceLeftM));
  if (siteOffset) {
    const { siteName } = document.getElementById('site-offset').dataset;
    const direction = formatDirection(siteOffset.bearingDegrees);
    setText('site-offset', `${formatDistance(siteOffset.distanceM)} ${direction} of ${siteName}`);
  }
}
