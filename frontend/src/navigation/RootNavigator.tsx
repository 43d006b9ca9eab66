import type { ReactElement } from 'react';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import { UserServicesContext } from '../hooks/useServices';
import { useSessionStore } from '../hooks/useSessionStore';

export function RootNavigator(): ReactElement {
  const { userServices } = useSessionStore();
  if (!userServices) return <SignedOutNavigator />;
  return (
    <UserServicesContext value={userServices}>
      <SignedInNavigator />
    </UserServicesContext>
  );
}
