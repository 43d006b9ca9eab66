import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ModalHost } from '../components/common';
import { ScreenFailureScreen } from '../screens/shared/ScreenFailureScreen';
import { UndialledNumberSheet } from '../screens/shared/UndialledNumberSheet';

/** Confines a screen's dialogs and render errors to it, so that neither can cover a panic. */
export function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ModalHost>
      <ErrorBoundary FallbackComponent={ScreenFailureScreen}>{children}</ErrorBoundary>
      {isFocused && <UndialledNumberSheet />}
    </ModalHost>
  );
}
