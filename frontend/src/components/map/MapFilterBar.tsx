import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ORDER, type CategoryFilter, POINT_CATEGORIES } from './pointCategories';
import { spacing } from '../../theme';
import type { MapPoint } from '../../types/generated';
import { ChoiceChips, type ChoiceOption, IconButton, SearchField } from '../common';

interface MapFilterBarProps {
  /** All of the site's points; only their categories get a chip. */
  points: readonly MapPoint[];
  query: string;
  category: CategoryFilter;
  isListOpen: boolean;
  onQueryChange: (query: string) => void;
  onCategoryChange: (category: CategoryFilter) => void;
  onOpenList: () => void;
}

/** The search field, the list button and the category chips. */
export const MapFilterBar = memo(function MapFilterBar({
  points,
  query,
  category,
  isListOpen,
  onQueryChange,
  onCategoryChange,
  onOpenList,
}: MapFilterBarProps): ReactElement {
  const categories = CATEGORY_ORDER.filter((value) =>
    points.some((point) => point.category === value),
  );
  const options: ChoiceOption<CategoryFilter>[] = [
    { value: 'all', label: 'All' },
    ...categories.map((value) => ({ value, label: POINT_CATEGORIES[value].filterLabel })),
  ];
  return (
    <View style={styles.bar}>
      <View style={styles.searchRow}>
        <SearchField
          label="Search the site"
          floating={!isListOpen}
          value={query}
          onChangeText={onQueryChange}
          onFocus={onOpenList}
          style={styles.search}
        />
        {!isListOpen && (
          <IconButton
            icon="format-list-bulleted"
            label="Show list"
            variant="floating"
            onPress={onOpenList}
          />
        )}
      </View>
      <ChoiceChips
        scrollable
        label="Category"
        options={options}
        value={category}
        onChange={onCategoryChange}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
