import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMarkdownOptions } from './markdownContext';
import { ZoomableImage } from './ZoomableImage';
import { radii, spacing, useAppTheme } from '../../theme';
import { AppText, Icon } from '../common';

interface MarkdownImageProps {
  reference: string;
  altText: string;
}

/** The alt text is also the caption, so it stands in for an image that is missing. */
export function MarkdownImage({ reference, altText }: MarkdownImageProps): ReactElement {
  const { colors } = useAppTheme();
  const image = useMarkdownOptions().images?.find((entry) => entry.reference === reference);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const isAvailable = image !== undefined && image.uri !== undecodableUri;
  return (
    <View style={styles.figure}>
      {isAvailable ? (
        <ZoomableImage
          image={image}
          label={altText || 'Picture'}
          onError={() => setUndecodableUri(image.uri)}
        />
      ) : (
        <View style={[styles.placeholder, { borderColor: colors.borderStrong }]}>
          <Icon name="image-not-supported" size={32} tone="secondary" />
          <AppText variant="label" tone="secondary" align="center">
            This picture isn’t on this phone
          </AppText>
        </View>
      )}
      {altText !== '' && (
        <AppText aria-hidden={isAvailable} variant="bodySmall" tone="secondary">
          {altText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.sm, marginVertical: spacing.xs },
  placeholder: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.note,
  },
});
