import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { AppHeader } from './AppHeader';
import { CallSecurityButton } from './CallSecurityButton';
import { ScreenLayout, StateMessage } from '../../components/common';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Replaces a screen that threw while rendering, and keeps Panic and Call security available. */
export function ScreenFailureScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenLayout
      header={<AppHeader title="Safety Alert" isRootScreen={!navigation.canGoBack()} />}
      footer={<CallSecurityButton />}
    >
      <StateMessage
        kind="error"
        title="This screen couldn’t be shown"
        message="If you need help now, call security."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </ScreenLayout>
  );
}
