import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { PermissionSettings } from './PermissionSettings';
import { SignOutSection } from './SignOutSection';
import {
  AppText,
  InfoRow,
  InitialsAvatar,
  ScreenLayout,
  SectionLabel,
  SurfaceCard,
} from '../../components/common';
import { useUserServices } from '../../hooks/useServices';
import { formatDialableNumber } from '../../utils/phoneNumbers';
import { AppHeader } from '../shared/AppHeader';

export function SettingsScreen(): ReactElement {
  const { displayName, email, phone } = useUserServices().scope.user;
  const contactDetails = [email, phone && formatDialableNumber(phone)].filter(Boolean).join('\n');
  return (
    <ScreenLayout isTabScreen header={<AppHeader title="Settings" isRootScreen />}>
      <SurfaceCard>
        <InfoRow
          leading={<InitialsAvatar name={displayName} size={56} />}
          title={displayName}
          detail={contactDetails || 'Work account'}
        />
      </SurfaceCard>
      <SectionLabel>Permissions</SectionLabel>
      <PermissionSettings />
      <SectionLabel>Privacy</SectionLabel>
      <SurfaceCard>
        <InfoRow
          icon="lock"
          title="You choose when to share"
          detail="Your location leaves this phone only during a panic, walk or share, or when you attach it to a tip. Tracked positions are deleted after 30 days."
        />
      </SurfaceCard>
      <SignOutSection />
      <AppText variant="detail" tone="secondary" align="center">
        Corporate Safety Alert {Constants.expoConfig?.version}
      </AppText>
    </ScreenLayout>
  );
}
