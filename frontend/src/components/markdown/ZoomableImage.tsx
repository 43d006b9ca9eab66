import { type ReactElement, useState } from 'react';
import { Image, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StoredImage } from './markdownContext';
import { lightColors, radii, spacing, useAppTheme } from '../../theme';
import { ActionButton } from '../common';

interface ZoomableImageProps {
  image: StoredImage;
  label: string;
  onError: () => void;
}

const ZOOM_FACTOR = 2.5;

/** Enlarges in place and scrolls sideways, because a full-screen viewer would cover Panic. */
export function ZoomableImage({ image, label, onError }: ZoomableImageProps): ReactElement {
  const { colors } = useAppTheme();
  const pageWidth = useWindowDimensions().width - 2 * spacing.page;
  const [isZoomed, setIsZoomed] = useState(false);
  const width = isZoomed ? Math.min(image.width, pageWidth * ZOOM_FACTOR) : '100%';
  const canvas = (
    <View style={[styles.canvas, { width, aspectRatio: image.width / image.height }]}>
      <Image
        accessible
        aria-label={label}
        source={{ uri: image.uri }}
        onError={onError}
        style={styles.image}
      />
    </View>
  );
  return (
    <View
      style={[
        styles.frame,
        { maxWidth: image.width, backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      {isZoomed ? (
        <ScrollView horizontal persistentScrollbar tabIndex={0}>
          {canvas}
        </ScrollView>
      ) : (
        canvas
      )}
      {image.width > pageWidth && (
        <ActionButton
          compact
          variant="text"
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.note, overflow: 'hidden' },
  // A drawing with a transparent background is unreadable on a dark one.
  canvas: { backgroundColor: lightColors.card },
  image: { width: '100%', height: '100%' },
});
