import { type ComponentType, type ReactElement, useMemo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { Size } from './geometry/projection';
import type { MeasuredMapProps } from './useMapScene';
import type { SiteMapProps } from '../../adapters/siteMap';
import { useAppTheme } from '../../theme';

interface MapFrameProps extends SiteMapProps {
  Content: ComponentType<MeasuredMapProps>;
}

/** Fills its parent, and mounts `Content` once the size that the camera depends on is known. */
export function MapFrame({ Content, ...mapProps }: MapFrameProps): ReactElement {
  const { colors } = useAppTheme();
  const [size, setSize] = useState<Size | null>(null);
  const { top = 0, bottom = 0 } = mapProps.edgePadding ?? {};
  const viewport = useMemo(
    () => size && { ...size, padding: { top, bottom } },
    [size, top, bottom],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can report an empty size, which would reset the camera.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      testID="site-map"
      onLayout={handleLayout}
      style={[
        styles.frame,
        mapProps.interactive === false && styles.inert,
        { backgroundColor: colors.map.ground },
      ]}
    >
      {viewport && <Content {...mapProps} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
