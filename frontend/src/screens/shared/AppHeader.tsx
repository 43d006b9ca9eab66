import type { ReactElement, ReactNode } from 'react';

import { PanicPill, ScreenHeader } from '../../components/common';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOptionalUserServices } from '../../hooks/useServices';

interface AppHeaderProps {
  title: string;
  subtitle?: string;
  /** Omits the Back button. */
  isRootScreen?: boolean;
  /** Controls before the Panic button. */
  actions?: ReactNode;
}

/** The header of an ordinary screen: Back, the title and, when signed in, Panic. */
export function AppHeader({
  title,
  subtitle,
  isRootScreen = false,
  actions,
}: AppHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const panic = useOptionalUserServices()?.panic;
  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      onBack={isRootScreen ? undefined : navigation.goBack}
      trailing={
        <>
          {actions}
          {panic && <PanicPill onPress={() => panic.pressPanic()} />}
        </>
      }
    />
  );
}
