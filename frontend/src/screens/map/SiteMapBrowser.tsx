import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapPane } from './MapPane';
import type { MapContent } from './paneProps';
import { PointListPane } from './PointListPane';
import { PanicPill, ScreenHeader } from '../../components/common';
import { MapFilterBar } from '../../components/map/MapFilterBar';
import { useForegroundFix } from '../../hooks/useForegroundFix';
import { usePanicPress } from '../../hooks/usePanic';
import { usePointSearch } from '../../hooks/usePointSearch';
import { useAppTheme } from '../../theme';
import type { TabRoutes } from '../../types/navigation';

interface SiteMapBrowserProps {
  content: MapContent;
  params: TabRoutes['Map'];
}

/** The search field and chips, over either the map or the list of places. */
export function SiteMapBrowser({ content, params }: SiteMapBrowserProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const pressPanic = usePanicPress();
  const fix = useForegroundFix();
  const search = usePointSearch(content.points, params);
  const [barHeight, setBarHeight] = useState(0);
  const { isListOpen } = search;

  useEffect(() => {
    if (!isListOpen) Keyboard.dismiss();
  }, [isListOpen]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.page }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {isListOpen && (
        <ScreenHeader
          title="Places"
          onBack={search.closeList}
          trailing={<PanicPill onPress={pressPanic} />}
        />
      )}
      <View
        style={styles.bar}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      >
        <MapFilterBar
          points={content.points}
          query={search.query}
          category={search.category}
          isListOpen={isListOpen}
          onQueryChange={search.changeQuery}
          onCategoryChange={search.changeCategory}
          onOpenList={search.openList}
        />
      </View>
      {isListOpen ? (
        <PointListPane content={content} search={search} fix={fix} />
      ) : (
        <MapPane content={content} search={search} fix={fix} topInset={insets.top + barHeight} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: { zIndex: 1, pointerEvents: 'box-none' },
});
