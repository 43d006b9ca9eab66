import type { ReactElement } from 'react';

import { NoticeBanner } from '../../components/common';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { useAppServices } from '../../hooks/useServices';

export function ReminderNotice(): ReactElement | null {
  const { permissions } = useAppServices();
  const { notifications } = useDevicePermissions();
  if (notifications === undefined || notifications === 'granted') return null;
  return (
    <NoticeBanner
      icon="notifications-off"
      title="Notifications are off."
      message="You won’t be reminded before the timer ends."
      action={{ label: 'Turn on', onPress: () => permissions.requestPermission('notifications') }}
    />
  );
}
