import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { AppText, Icon, PressableScale } from '../../components/common';
import { useUserServices } from '../../hooks/useServices';
import { radii, useAppTheme } from '../../theme';
import type { TipPhoto } from '../../types/tips';

interface TipPhotoTileProps {
  tipId: string;
  photo: TipPhoto;
  label: string;
}

/** A thumbnail that a press enlarges in place, so that no viewer covers the Panic button. */
export function TipPhotoTile({ tipId, photo, label }: TipPhotoTileProps): ReactElement {
  const { colors } = useAppTheme();
  const { photos } = useUserServices().tips;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const {
    mutate: loadPhoto,
    data: uri,
    isError,
  } = useMutation({ mutationFn: () => photos.loadPhoto(tipId, photo) });
  useEffect(() => loadPhoto(), [loadPhoto]);
  const tileStyle = [styles.tile, { backgroundColor: colors.tones.neutral.tint }];

  if (isError) {
    return (
      <PressableScale
        aria-label={`${label} couldn’t be loaded. Retry`}
        onPress={() => loadPhoto()}
        style={tileStyle}
      >
        <Icon name="image-not-supported" tone="secondary" />
        <AppText variant="detailStrong" tone="secondary">
          Retry
        </AppText>
      </PressableScale>
    );
  }
  if (!uri) {
    return (
      <View style={tileStyle}>
        <ActivityIndicator aria-label={`Loading ${label}`} color={colors.textSecondary} />
      </View>
    );
  }
  return (
    <PressableScale
      subtle
      aria-label={label}
      aria-expanded={isEnlarged}
      onPress={() => setIsEnlarged(!isEnlarged)}
      style={[tileStyle, isEnlarged && styles.enlargedTile]}
    >
      <Image
        source={{ uri }}
        resizeMode={isEnlarged ? 'contain' : 'cover'}
        style={StyleSheet.absoluteFill}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '31%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.note,
    overflow: 'hidden',
  },
  enlargedTile: { width: '100%' },
});
