import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import type { ButtonAction } from './ActionButton';
import { Announcement } from './Announcement';
import { maxFontScales, radii, sizes, spacing } from '../../theme';

interface SnackbarMessageProps {
  /** The snackbar is visible while this is set. */
  message: string | null | undefined;
  /** Called after 4 s or a press on `action`; the caller clears `message`. */
  onDismiss: () => void;
  action?: Pick<ButtonAction, 'label' | 'onPress'>;
  /** Distance from the bottom safe area; the default clears the tab bar or a one-button footer. */
  bottomOffset?: number;
}

/** A brief, announced confirmation; errors belong in `NoticeBanner`, which does not time out. */
export function SnackbarMessage({
  message,
  onDismiss,
  action,
  bottomOffset = sizes.button + spacing.xl,
}: SnackbarMessageProps): ReactElement | null {
  if (!message) return null;
  return (
    <Portal>
      {/* Snackbar is a live region, which only Android announces. */}
      {Platform.OS === 'ios' && <Announcement message={message} />}
      <Snackbar
        key={message}
        visible
        duration={Snackbar.DURATION_SHORT}
        onDismiss={onDismiss}
        action={action && { ...action, contentStyle: styles.action }}
        maxFontSizeMultiplier={maxFontScales.text}
        wrapperStyle={{ bottom: bottomOffset }}
        style={styles.snackbar}
      >
        {message}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.touchTarget },
  snackbar: { marginHorizontal: spacing.page, borderRadius: radii.note },
});
