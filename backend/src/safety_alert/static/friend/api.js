const REQUEST_TIMEOUT_MS = 10_000;
const NOT_FOUND_STATUS = 404;

function requestLink(path, method = 'GET') {
  return fetch(`${window.location.pathname}${path}`, {
    method,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

function requireSuccess(response) {
  if (!response.ok) throw new Error(`request failed with status ${response.status}`);
  return response;
}

export async function fetchJson(path) {
  return requireSuccess(await requestLink(path)).json();
}

/** Returns the link's status, or null when the link has expired. */
export async function fetchStatus() {
  const response = await requestLink('/status');
  return response.status === NOT_FOUND_STATUS ? null : requireSuccess(response).json();
}

/** Returns the #view element as the server renders it now. An expired link has one too. */
export async function fetchView() {
  const response = await requestLink('');
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const view = page.querySelector('#view[data-status]');
  if (!view) throw new Error(`response with status ${response.status} is not a friend page`);
  return view;
}

/** Parses the response, so that a captive portal's 200 does not pass for success. */
export async function postAction(action) {
  return requireSuccess(await requestLink(`/${action}`, 'POST')).json();
}
