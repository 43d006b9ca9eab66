import { postAction } from './api.js';
import { setVisibility } from './view.js';

/** Returns whether the server confirmed `action`. */
async function submitAction(button, action) {
  // Unlike `disabled`, this keeps the keyboard focus on the button.
  button.setAttribute('aria-disabled', 'true');
  try {
    await postAction(action);
    return true;
  } catch {
    return false;
  } finally {
    button.removeAttribute('aria-disabled');
  }
}

/** Scrolls a visible error out from under the sticky footer. */
function setErrorVisibility(elementId, isVisible) {
  setVisibility(elementId, isVisible);
  if (isVisible) document.getElementById(elementId)?.scrollIntoView();
}

export async function answerInvitation(button, answer) {
  setErrorVisibility('answer-error', false);
  setErrorVisibility('answer-error', !(await submitAction(button, answer)));
}

function setAlertFailure(hasFailed) {
  setErrorVisibility('alert-error', hasFailed);
  setVisibility('alert-fallback', hasFailed);
}

export function openAlertDialog() {
  setAlertFailure(false);
  document.getElementById('alert-dialog').showModal();
}

export function closeAlertDialog() {
  document.getElementById('alert-dialog').close();
}

export async function confirmAlert(button) {
  setAlertFailure(false);
  if (await submitAction(button, 'alert')) closeAlertDialog();
  else setAlertFailure(true);
}
