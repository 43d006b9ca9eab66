import type { ReactElement } from 'react';

import { NoticeBanner } from '../../components/common';
import { useAppServices } from '../../hooks/useServices';
import { useAccount, useSessionStore } from '../../hooks/useSessionStore';
import type { SignInOutcome } from '../../types/session';

const FAILURE_MESSAGES: Record<Exclude<SignInOutcome, 'signedIn'>, string> = {
  cancelled: 'Sign-in was cancelled. Try again when you’re ready.',
  failed: 'We couldn’t sign you in. Try again, or ask your IT team for help.',
  deactivated: 'Your account has been turned off. Contact your safety team.',
  unreachable: 'We couldn’t reach the sign-in service. Check your connection and try again.',
};

/** Explains why the user is not signed in. */
export function SignInNotice({
  outcome,
}: {
  outcome: SignInOutcome | undefined;
}): ReactElement | null {
  const { session } = useAppServices();
  const { status } = useSessionStore();
  const { sessionEnd } = useAccount();
  const failure = outcome && outcome !== 'signedIn' ? FAILURE_MESSAGES[outcome] : null;

  if (sessionEnd === 'expiredDuringPanic') {
    return (
      <NoticeBanner
        tone="danger"
        title="Security may not have your panic alert."
        message={
          failure ?? 'You were signed out. Call them now, or sign in to send it and your location.'
        }
      />
    );
  }
  if (failure)
    return <NoticeBanner tone={outcome === 'cancelled' ? 'warning' : 'danger'} message={failure} />;
  if (status === 'storageUnavailable') {
    return (
      <NoticeBanner
        tone="warning"
        message="Your saved sign-in couldn’t be read from this phone."
        action={{ label: 'Try again', onPress: () => session.restoreSession() }}
      />
    );
  }
  if (sessionEnd === 'expired')
    return (
      <NoticeBanner
        tone="warning"
        message="You were signed out. Sign in again to use Panic and get alerts."
      />
    );
  return null;
}
