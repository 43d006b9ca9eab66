import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MapNotice } from './MapNotice';
import type { PaneProps } from './paneProps';
import { Announcement } from '../../components/common';
import { FloatingPanicButton } from '../../components/map/FloatingPanicButton';
import { PointCard } from '../../components/map/PointCard';
import { formatPointDetail } from '../../components/map/pointCategories';
import { usePanicPress } from '../../hooks/usePanic';
import { useAppServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import type { MapPoint } from '../../types/generated';
import type { Coordinates } from '../../types/geo';
import { computeDistanceM, findNearestPoint } from '../../utils/geo';
import { getPreciseFix, omitLabelledBuildings } from '../../utils/mapPoints';

interface MapPaneProps extends PaneProps {
  /** The height of the controls that cover the top of the map. */
  topInset: number;
}

/** Framing a user who is further away than this would shrink the site to a dot. */
const MAX_FRAMED_DISTANCE_M = 1000;

function getCameraPositions(
  point: MapPoint | undefined,
  origin: Coordinates | null,
  isSelected: boolean,
): Coordinates[] {
  if (!point) return [];
  if (origin && computeDistanceM(origin, point) <= MAX_FRAMED_DISTANCE_M) return [origin, point];
  return isSelected ? [point] : [];
}

/** The map, with a card for the selected point or else for the nearest one. */
export function MapPane({ content, search, fix, topInset }: MapPaneProps): ReactElement {
  const { SiteMap } = useAppServices();
  const pressPanic = usePanicPress();
  const [footerHeight, setFooterHeight] = useState(0);
  const { sitePlan } = content;
  const { matchingPoints, selectedPointId } = search;

  const origin = getPreciseFix(fix);
  const markerPoints = useMemo(
    () =>
      search.category === 'all'
        ? omitLabelledBuildings(matchingPoints, sitePlan, selectedPointId)
        : matchingPoints,
    [search.category, matchingPoints, sitePlan, selectedPointId],
  );
  const hasSelection = selectedPointId !== null;
  const nearestPoint = origin ? findNearestPoint(markerPoints, origin)?.point : undefined;
  const point = hasSelection ? markerPoints.find(({ id }) => id === selectedPointId) : nearestPoint;

  return (
    <View style={StyleSheet.absoluteFill}>
      <SiteMap
        sitePlan={sitePlan}
        points={markerPoints}
        selectedPointId={point?.id}
        userFix={fix}
        cameraTarget={{
          id: String(search.cameraRevision),
          positions: getCameraPositions(point, origin, hasSelection),
        }}
        edgePadding={{ top: topInset, bottom: footerHeight }}
        onPointPress={search.selectPoint}
        onMapPress={search.clearSelection}
      />
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.footer}
        contentContainerStyle={styles.footerContent}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - spacing.md)}
      >
        <MapNotice content={content} fix={fix} isPointMissing={hasSelection && !point} />
        {point && (
          <PointCard
            floating
            point={point}
            origin={origin}
            overline={hasSelection ? undefined : 'Nearest'}
          />
        )}
      </ScrollView>
      <FloatingPanicButton bottomInset={footerHeight} onPress={pressPanic} />
      {point && hasSelection && (
        <Announcement message={`${point.name}. ${formatPointDetail(point)}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height limit keeps the Panic button on screen with large text or a long description.
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '45%' },
  footerContent: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
});
