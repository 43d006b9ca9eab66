import { maybeCompleteAuthSession } from 'expo-web-browser';

export const AUTH_CALLBACK_PATH = '/auth/callback';

/** True in the sign-in popup, which shares localStorage with the app and must not start another. */
export function isAuthCallbackPage(): boolean {
  return window.location.pathname === AUTH_CALLBACK_PATH;
}

/** Passes the popup's URL to the window that opened it, which then closes the popup. */
export function completeAuthCallback(): void {
  document.body.textContent = maybeCompleteAuthSession().message;
}
