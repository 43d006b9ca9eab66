import { type ReactElement, type ReactNode, useContext, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { ModalHostContext } from './ModalHost';
import { ScreenFooter } from './ScreenFooter';
import { useScrollOverflow } from './useScrollOverflow';
import { radii, spacing, useAppTheme } from '../../theme';

interface ModalSheetProps {
  visible: boolean;
  title: string;
  /** Called on a backdrop press, Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** Shown above the title. */
  leading?: ReactNode;
  children?: ReactNode;
  /** Buttons that stay visible while the content scrolls. */
  footer: ReactNode;
}

/** A modal sheet at the bottom of the screen; it closes the keyboard, so it holds no text input. */
export function ModalSheet({
  visible,
  title,
  onDismiss,
  leading,
  children,
  footer,
}: ModalSheetProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollProps } = useScrollOverflow(spacing.sm);
  const maxHeight = useWindowDimensions().height - insets.top - spacing.lg;
  const registerModal = useContext(ModalHostContext);

  useEffect(() => {
    if (!visible) return undefined;
    Keyboard.dismiss();
    return registerModal?.();
  }, [visible, registerModal]);

  // Not React Native's Modal: iOS cannot present a picker or a second modal while that one closes.
  return (
    <Portal>
      <Modal
        visible={visible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={[styles.sheet, { backgroundColor: colors.card }]}
      >
        {/* Unmounted before the fade-out, during which the caller's text may already be cleared. */}
        {visible && (
          <View
            role="dialog"
            aria-label={title}
            style={{ maxHeight, paddingBottom: insets.bottom }}
          >
            <ScrollView
              {...scrollProps}
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {leading}
              <AppText variant="header">{title}</AppText>
              {children}
            </ScrollView>
            <ScreenFooter hasDivider={isOverflowing}>{footer}</ScreenFooter>
          </View>
        )}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
});
