import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announcement } from './Announcement';
import { AppText } from './AppText';
import { spacing } from '../../theme';

interface StatusTextProps {
  title: string;
  message: string;
  titleVariant?: 'title' | 'header';
  /** Uses white text, for an emergency colour. */
  inverse?: boolean;
}

/** A centred title and message; the title is announced whenever it changes. */
export function StatusText({
  title,
  message,
  titleVariant = 'title',
  inverse = false,
}: StatusTextProps): ReactElement {
  return (
    <View style={styles.container}>
      <Announcement message={title} />
      <AppText variant={titleVariant} tone={inverse ? 'onFill' : 'default'} align="center">
        {title}
      </AppText>
      <AppText tone={inverse ? 'onFill' : 'secondary'} align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', width: '100%', maxWidth: 330, gap: spacing.sm },
});
