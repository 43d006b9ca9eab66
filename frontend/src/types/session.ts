export type SignInOutcome = 'signedIn' | 'cancelled' | 'failed' | 'deactivated' | 'unreachable';
