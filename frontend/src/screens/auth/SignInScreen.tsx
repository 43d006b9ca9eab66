import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SignInNotice } from './SignInNotice';
import {
  ActionButton,
  AppText,
  IconCircle,
  InfoRow,
  ScreenLayout,
  useIsCompactWindow,
} from '../../components/common';
import { useSite } from '../../hooks/useContent';
import { useSecurityCall } from '../../hooks/useDialer';
import { useAppServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { session } = useAppServices();
  const siteName = useSite()?.name ?? 'your workplace';
  const callSecurity = useSecurityCall();
  const isCompact = useIsCompactWindow();
  const signIn = useMutation({ mutationFn: () => session.signIn() });

  const footer = (
    <>
      <SignInNotice outcome={signIn.data} />
      <ActionButton
        icon={isCompact ? undefined : 'login'}
        label="Sign in with your work account"
        loading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
      <View style={styles.links}>
        {callSecurity && (
          <ActionButton
            compact
            variant="text"
            icon="call"
            label="Call security"
            onPress={callSecurity}
            style={styles.link}
          />
        )}
        <ActionButton
          compact
          variant="text"
          label="Contacts"
          onPress={() => navigation.navigate('Contacts')}
          style={styles.link}
        />
        <ActionButton
          compact
          variant="text"
          label="Plans"
          onPress={() => navigation.navigate('Plans')}
          style={styles.link}
        />
      </View>
    </>
  );

  return (
    <ScreenLayout
      footer={footer}
      contentStyle={[styles.content, !isCompact && styles.regularContent]}
    >
      <View style={styles.brand}>
        <IconCircle icon="shield" size={isCompact ? 64 : 112} />
        <AppText variant="display" align="center" style={!isCompact && styles.regularTitle}>
          Safety Alert
        </AppText>
        <AppText tone="secondary" align="center">
          The official safety app of {siteName}
        </AppText>
      </View>
      <View style={!isCompact && styles.regularBenefits}>
        <InfoRow
          icon="crisis-alert"
          title="Reach security in seconds"
          detail="One button sends your live location."
        />
        <InfoRow
          icon="notifications-active"
          title="Know what to do"
          detail="Instant alerts. Plans work offline."
        />
        <InfoRow
          icon="lock"
          title="Private by default"
          detail="Location is shared only when you choose."
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  regularContent: { gap: spacing.xxxl },
  brand: { alignItems: 'center', gap: spacing.sm },
  regularTitle: { marginTop: spacing.md },
  regularBenefits: { gap: spacing.lg, paddingHorizontal: spacing.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  link: { paddingHorizontal: spacing.xs },
});
