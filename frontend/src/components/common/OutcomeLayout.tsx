import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announcement } from './Announcement';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ScreenLayout } from './ScreenLayout';
import { SurfaceCard } from './SurfaceCard';
import { radii, spacing, type Tone, useAppTheme } from '../../theme';

interface OutcomeLayoutProps {
  /** Announced whenever it changes. */
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  header?: ReactNode;
  /** The rows of the summary card. */
  summary?: ReactNode;
  /** Shown below the summary card, such as a banner. */
  children?: ReactNode;
  /** The buttons. */
  footer: ReactNode;
}

/** The root of a screen that ends a flow: a large tick or other icon, a summary card and buttons. */
export function OutcomeLayout({
  title,
  message,
  icon = 'check',
  tone = 'success',
  header,
  summary,
  children,
  footer,
}: OutcomeLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <ScreenLayout header={header} footer={footer} contentStyle={styles.content}>
      <Announcement message={title} />
      <View style={[styles.ring, { backgroundColor: colors.tones[tone].tint }]}>
        <IconCircle icon={icon} tone={tone} variant="filled" size={88} />
      </View>
      <View style={styles.text}>
        <AppText variant="title" align="center">
          {title}
        </AppText>
        <AppText tone="secondary" align="center">
          {message}
        </AppText>
      </View>
      {summary ? <SurfaceCard>{summary}</SurfaceCard> : null}
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  ring: { alignSelf: 'center', padding: spacing.lg, borderRadius: radii.pill },
  text: { gap: spacing.sm, paddingVertical: spacing.md },
});
