import type { ReactElement } from 'react';

import { NoticeBanner, SkeletonList, StateMessage } from '../../components/common';
import { PointCard } from '../../components/map/PointCard';
import { useForegroundFix } from '../../hooks/useForegroundFix';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import type { MapPoint } from '../../types/generated';

interface PlaceResultsProps {
  query: string;
  onSelect: (point: MapPoint) => void;
}

const MAX_RESULT_COUNT = 20;

export function PlaceResults({ query, onSelect }: PlaceResultsProps): ReactElement {
  const { places, isSearching, hasFailed } = usePlaceSearch(query);
  const fix = useForegroundFix();
  if (places.length === 0 && isSearching) return <SkeletonList rowCount={3} label="Searching" />;
  return (
    <>
      {hasFailed && (
        <NoticeBanner
          tone="neutral"
          icon="cloud-off"
          message="Searching only the places saved on this phone."
        />
      )}
      {places.length === 0 && (
        <StateMessage
          icon="search-off"
          title="No places found"
          message="Try another name, or clear the search and drop a pin on the map."
        />
      )}
      {places.slice(0, MAX_RESULT_COUNT).map((point) => (
        <PointCard key={point.id} point={point} origin={fix} onPress={() => onSelect(point)} />
      ))}
    </>
  );
}
