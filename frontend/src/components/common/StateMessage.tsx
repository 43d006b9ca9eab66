import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, type ButtonAction } from './ActionButton';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { StatusText } from './StatusText';
import { useIsCompactWindow } from './useWindowClass';
import { spacing, type Tone } from '../../theme';

type StateKind = 'empty' | 'error' | 'offline' | 'permission';

interface StateMessageProps {
  /** Selects the tone and the default icon. */
  kind?: StateKind;
  icon?: IconName;
  title: string;
  /** Tells the user what to do next. */
  message: string;
  action?: ButtonAction;
}

const APPEARANCES: Record<StateKind, { icon: IconName; tone: Tone }> = {
  empty: { icon: 'inbox', tone: 'primary' },
  error: { icon: 'error-outline', tone: 'danger' },
  offline: { icon: 'cloud-off', tone: 'warning' },
  permission: { icon: 'lock', tone: 'warning' },
};

/** A centred empty, error, offline or permission state that fills the free space. */
export function StateMessage({
  kind = 'empty',
  icon,
  title,
  message,
  action,
}: StateMessageProps): ReactElement {
  const appearance = APPEARANCES[kind];
  const iconSize = useIsCompactWindow() ? 56 : 80;
  return (
    <View style={styles.container}>
      <IconCircle icon={icon ?? appearance.icon} tone={appearance.tone} size={iconSize} />
      <StatusText title={title} message={message} titleVariant="header" />
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  action: { minWidth: 180, maxWidth: '100%', paddingHorizontal: spacing.xxl },
});
