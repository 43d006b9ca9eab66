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

export async function answerInvitation(button, answer) {
  setVisibility('answer-error', false);
  setVisibility('answer-error', !(await submitAction(button, answer)));
}

function setAlertFailure(hasFailed) {
  setVisibility('alert-error', hasFailed);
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
