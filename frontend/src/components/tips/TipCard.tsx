import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TipFact } from './TipFact';
import { TipHeading } from './TipHeading';
import { ATTENTION_TEXTS } from './tipTexts';
import { spacing, useAppTheme } from '../../theme';
import type { TipView } from '../../types/tips';
import { formatAge } from '../../utils/time';
import { AppText, SurfaceCard } from '../common';

interface TipCardProps {
  tip: TipView;
  now: number;
  onPress: () => void;
}

export function TipCard({ tip, now, onPress }: TipCardProps): ReactElement {
  const { colors } = useAppTheme();
  const attention = tip.attentionReason && ATTENTION_TEXTS[tip.attentionReason];
  const photoCount = tip.photos.length;
  return (
    <SurfaceCard
      onPress={onPress}
      style={attention && { borderColor: colors.tones[attention.tone].foreground }}
    >
      <TipHeading tip={tip} now={now} />
      <AppText numberOfLines={2}>{tip.text}</AppText>
      <View style={styles.facts}>
        <TipFact
          icon={tip.anonymous ? 'visibility-off' : 'person'}
          label={tip.anonymous ? 'Anonymous' : 'With your name'}
        />
        {photoCount > 0 && (
          <TipFact icon="photo" label={photoCount === 1 ? '1 photo' : `${photoCount} photos`} />
        )}
        {tip.hasLocation && <TipFact icon="place" label="Location" />}
        {tip.checkedAt !== null && (
          <TipFact icon="sync" label={`Checked ${formatAge(tip.checkedAt, now)}`} />
        )}
      </View>
      {attention && <TipFact {...attention} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
