import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HomeFeatures } from './HomeFeatures';
import { HomeHeader } from './HomeHeader';
import { HomePanicSection } from './HomePanicSection';
import { ScreenLayout } from '../../components/common';
import { spacing } from '../../theme';
import { ActiveAlertBanners } from '../alerts/ActiveAlertBanners';
import { ActivePanicCard } from '../panic/ActivePanicCard';
import { OpenSharesCard } from '../share/OpenSharesCard';
import { RunningTimerCard } from '../timer/RunningTimerCard';
import { OpenWalkCard } from '../walk/OpenWalkCard';

/** Window heights, less the height of the cards, that the Panic button needs. */
const MIN_HEIGHT_FOR_LARGE_BUTTON = 790;
const MIN_HEIGHT_FOR_VISIBLE_BUTTON = 440;

export function HomeScreen(): ReactElement {
  const [cardsHeight, setCardsHeight] = useState(0);
  const freeHeight = useWindowDimensions().height - cardsHeight;
  return (
    <ScreenLayout
      isTabScreen
      header={<HomeHeader showsPanicPill={freeHeight < MIN_HEIGHT_FOR_VISIBLE_BUTTON} />}
    >
      <View style={styles.top}>
        <View
          style={styles.cards}
          onLayout={({ nativeEvent }) => setCardsHeight(nativeEvent.layout.height)}
        >
          <ActivePanicCard />
          <ActiveAlertBanners />
          <RunningTimerCard />
          <OpenWalkCard />
          <OpenSharesCard />
        </View>
        <HomePanicSection buttonSize={freeHeight < MIN_HEIGHT_FOR_LARGE_BUTTON ? 132 : 168} />
      </View>
      <HomeFeatures />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 1 },
  cards: { gap: spacing.sm },
});
