import { useCallback, useState } from 'react';

import { useAppServices } from './useServices';
import type { LinkTarget } from '../utils/links';

interface LinkOpener {
  /** Never rejects. The dialer shows its own failure. */
  openLink: (target: LinkTarget) => Promise<void>;
  /** The address that the in-app browser could not open. */
  failedUrl: string | null;
  dismissFailure: () => void;
}

export function useLinkOpener(): LinkOpener {
  const { adapters, dialer } = useAppServices();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  const openLink = useCallback(
    async (target: LinkTarget) => {
      if (target.kind === 'phone') return dialer.dialNumber(target.phone, target.extension);
      setFailedUrl(null);
      try {
        await adapters.links.openInAppBrowser(new URL(target.url).href);
      } catch {
        setFailedUrl(target.url);
      }
    },
    [adapters, dialer],
  );

  return { openLink, failedUrl, dismissFailure: () => setFailedUrl(null) };
}
