import type { ReactElement } from 'react';

import { ChipButton, ChipRow } from '../../components/common';
import { POINT_CATEGORIES } from '../../components/map/pointCategories';
import { useContent } from '../../hooks/useContent';
import type { MapPoint } from '../../types/generated';

interface DestinationSuggestionsProps {
  selectedPointId: string | null | undefined;
  onSelect: (point: MapPoint) => void;
}

const MAX_SUGGESTION_COUNT = 12;

/** The site's car parks and gates, where most walks end. */
export function DestinationSuggestions({
  selectedPointId,
  onSelect,
}: DestinationSuggestionsProps): ReactElement | null {
  const points = useContent('/map-points').body?.items ?? [];
  const suggestions = points
    .filter(({ category }) => category === 'parking' || category === 'gate')
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <ChipRow scrollable role="radiogroup" aria-label="Car parks and gates">
      {suggestions.map((point) => (
        <ChipButton
          key={point.id}
          label={point.name}
          icon={POINT_CATEGORIES[point.category].icon}
          selected={point.id === selectedPointId}
          onPress={() => onSelect(point)}
        />
      ))}
    </ChipRow>
  );
}
