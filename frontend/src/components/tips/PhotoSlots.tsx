import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../config/tips';
import { radii, sizes, spacing, useAppTheme } from '../../theme';
import { AppText, Icon, IconCircle, PressableScale } from '../common';

interface PhotoSlotsProps {
  photos: { path: string; uri: string }[];
  isAdding: boolean;
  onAdd: () => void;
  onRemove: (path: string) => void;
}

/** The chosen photos, then an Add button, then outlines of the slots that remain. */
export function PhotoSlots({ photos, isAdding, onAdd, onRemove }: PhotoSlotsProps): ReactElement {
  const { colors } = useAppTheme();
  const emptySlotStyle = [styles.slot, styles.emptySlot, { borderColor: colors.control }];

  function renderSlot(index: number): ReactElement {
    const photo = photos[index];
    if (photo) {
      return (
        <View key={photo.path} style={[styles.slot, { borderColor: colors.border }]}>
          <Image
            accessible
            accessibilityLabel={`Photo ${index + 1}`}
            source={{ uri: photo.uri }}
            style={StyleSheet.absoluteFill}
          />
          <PressableScale
            aria-label={`Remove photo ${index + 1}`}
            onPress={() => onRemove(photo.path)}
            style={styles.removeButton}
          >
            <IconCircle icon="close" tone="neutral" variant="filled" size={28} />
          </PressableScale>
        </View>
      );
    }
    if (index > photos.length) return <View key={index} style={emptySlotStyle} />;
    return (
      <PressableScale
        key="add"
        aria-label="Add photo"
        aria-busy={isAdding}
        disabled={isAdding}
        onPress={onAdd}
        style={emptySlotStyle}
      >
        {isAdding ? (
          <ActivityIndicator aria-hidden color={colors.tones.primary.foreground} />
        ) : (
          <Icon name="add-a-photo" tone="primary" />
        )}
        <AppText variant="detailStrong" tone="primary" align="center">
          Add photo
        </AppText>
      </PressableScale>
    );
  }

  return (
    <View style={styles.row}>
      {Array.from({ length: MAX_PHOTO_COUNT }, (_, index) => renderSlot(index))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  slot: { flex: 1, minHeight: 88, borderWidth: 1, borderRadius: radii.note, overflow: 'hidden' },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderStyle: 'dashed',
  },
  removeButton: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
});
