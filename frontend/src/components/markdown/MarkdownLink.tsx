import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useMarkdownOptions } from './markdownContext';
import { fontFamilies, useAppTheme } from '../../theme';
import type { LinkTarget } from '../../utils/links';

interface MarkdownLinkProps {
  target: LinkTarget;
  children: ReactNode;
}

export function MarkdownLink({ target, children }: MarkdownLinkProps): ReactElement {
  const { colors } = useAppTheme();
  const { onLinkPress } = useMarkdownOptions();
  return (
    <Text
      role="link"
      onPress={() => onLinkPress(target)}
      style={[styles.link, { color: colors.tones.primary.foreground }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { fontFamily: fontFamilies.semiBold, textDecorationLine: 'underline' },
});
