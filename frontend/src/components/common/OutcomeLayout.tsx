import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { ScreenLayout } from './ScreenLayout';
import { StatusText } from './StatusText';
import { SurfaceCard } from './SurfaceCard';
import { useIsCompactWindow } from './useWindowClass';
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
  const iconSize = useIsCompactWindow() ? 56 : 88;
  return (
    <ScreenLayout header={header} footer={footer} contentStyle={styles.content}>
      <View
        style={[styles.ring, { padding: iconSize / 6, backgroundColor: colors.tones[tone].tint }]}
      >
        <IconCircle icon={icon} tone={tone} variant="filled" size={iconSize} />
      </View>
      <StatusText title={title} message={message} />
      {summary ? <SurfaceCard style={styles.summary}>{summary}</SurfaceCard> : null}
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  ring: {
    alignSelf: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
  },
  summary: { marginTop: spacing.md },
});
