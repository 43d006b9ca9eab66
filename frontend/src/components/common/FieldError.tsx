import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announcement } from './Announcement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { spacing } from '../../theme';

interface FieldErrorProps {
  message: string | undefined;
}

/** An announced validation error below a control; renders nothing without `message`. */
export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Announcement message={message} />
      <Icon name="error" size={18} tone="danger" />
      <AppText role="alert" variant="detailStrong" tone="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flex: 1 },
});
