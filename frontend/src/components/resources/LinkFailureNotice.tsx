import type { ReactElement } from 'react';

import { getHostName } from '../../utils/links';
import { NoticeBanner } from '../common';

interface LinkFailureNoticeProps {
  url: string;
  onDismiss: () => void;
}

export function LinkFailureNotice({ url, onDismiss }: LinkFailureNoticeProps): ReactElement {
  return (
    <NoticeBanner
      tone="danger"
      icon="link-off"
      message={`Couldn’t open ${getHostName(url)}. Try it on another device.`}
      action={{ label: 'Dismiss', onPress: onDismiss }}
    />
  );
}
