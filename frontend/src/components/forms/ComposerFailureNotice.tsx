import type { ReactElement } from 'react';

import { NoticeBanner } from '../common';

export function ComposerFailureNotice(): ReactElement {
  return (
    <NoticeBanner
      tone="danger"
      title="The link wasn’t sent."
      message="That app wouldn’t open. Use Share link to pick another."
    />
  );
}
