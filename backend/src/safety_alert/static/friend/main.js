import { answerInvitation, closeAlertDialog, confirmAlert, openAlertDialog } from './actions.js';
import { fetchStatus } from './api.js';
import { TrackingMap } from './TrackingMap.js';
import {
  announceView,
  isViewOutdated,
  localizeTimes,
  readRenderedStatus,
  renderPositionDetails,
  replaceView,
  setVisibility,
} from './view.js';

const POLL_INTERVAL_MS = 1000;

let trackingMap = null;
let interruptPollDelay = null;
let latestResponse = { status: readRenderedStatus(), receivedAtMs: Date.now() };

const CLICK_HANDLERS = {
  'accept-button': (button) => answerInvitation(button, 'accept'),
  'decline-button': (button) => answerInvitation(button, 'decline'),
  'alert-button': openAlertDialog,
  'confirm-alert-button': confirmAlert,
  'cancel-alert-button': closeAlertDialog,
  'recenter-button': () => trackingMap.resumeFollowing(),
  'zoom-in-button': () => trackingMap.changeZoom(1),
  'zoom-out-button': () => trackingMap.changeZoom(-1),
};

function renderStatus(status) {
  const hasMap = document.getElementById('map-viewport') !== null;
  localizeTimes();
  setVisibility('map', hasMap);
  if (!hasMap) return;
  if (status.position) renderPositionDetails(status);
  trackingMap ??= new TrackingMap(document.getElementById('map'));
  trackingMap.showStatus(status);
}

/** Advances `serverTime`, so that the position keeps ageing while the page is offline. */
function getCurrentStatus() {
  const { status, receivedAtMs } = latestResponse;
  if (status === null) return null;
  const serverTime = new Date(Date.parse(status.serverTime) + Date.now() - receivedAtMs);
  return { ...status, serverTime: serverTime.toISOString() };
}

async function refreshStatus() {
  let status = await fetchStatus();
  if (isViewOutdated(status)) {
    await replaceView();
    status = readRenderedStatus();
    renderStatus(status);
    announceView();
  }
  latestResponse = { status, receivedAtMs: Date.now() };
}

/** A panic can outlast its walk, and the friend still needs to see how it ends. */
function canStatusChange(status) {
  return status !== null && (!status.endedAt || status.panic?.resolvedBy === null);
}

async function pollStatus() {
  while (canStatusChange(latestResponse.status)) {
    await new Promise((resolve) => {
      interruptPollDelay = resolve;
      setTimeout(resolve, POLL_INTERVAL_MS);
    });
    try {
      await refreshStatus();
      setVisibility('offline-notice', false);
    } catch (error) {
      console.warn('status refresh failed', error);
      setVisibility('offline-notice', true);
    }
    renderStatus(getCurrentStatus());
  }
}

// The listener is on the document because `replaceView` replaces the buttons.
document.addEventListener('click', async ({ target }) => {
  const button = target.closest('button:not([aria-disabled])');
  if (!button) return;
  await CLICK_HANDLERS[button.id](button);
  interruptPollDelay?.();
});

renderStatus(getCurrentStatus());
pollStatus();
