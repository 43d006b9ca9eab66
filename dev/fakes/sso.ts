import type { Fake } from './FakeProcess';
import type { SsoAdapter, SsoConfiguration, SsoResult } from '../../frontend/src/adapters/sso';

interface SsoRequest {
  configuration: SsoConfiguration;
  forceLogin: boolean;
}

export interface SsoControls {
  setResult(result: SsoResult): void;
  getRequests(): SsoRequest[];
}

export function createFakeSso(): Fake<SsoAdapter, SsoControls> {
  const requests: SsoRequest[] = [];
  let result: SsoResult = {
    outcome: 'granted',
    grant: {
      code: 'fake-code',
      codeVerifier: 'fake-code-verifier'.padEnd(43, '0'),
      redirectUri: 'com.corporatesafetyalert.app://auth/callback',
      nonce: 'fake-nonce',
    },
  };
  return {
    adapter: {
      async requestGrant(configuration, forceLogin) {
        requests.push({ configuration, forceLogin });
        return result;
      },
    },
    controls: {
      setResult(nextResult) {
        result = nextResult;
      },
      getRequests: () => [...requests],
    },
  };
}
