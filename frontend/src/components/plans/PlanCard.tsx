import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { getPlanIcon } from './planIcons';
import { fontFamilies, spacing, useAppTheme } from '../../theme';
import type { PlanSearchResult } from '../../utils/planSearch';
import { formatCalendarDate } from '../../utils/time';
import { AppText, Icon, InfoRow, SurfaceCard } from '../common';

interface PlanCardProps extends PlanSearchResult {
  onPress: () => void;
}

export function PlanCard({ plan, snippet, onPress }: PlanCardProps): ReactElement {
  const { colors } = useAppTheme();
  const matchStyle = [
    styles.match,
    { color: colors.text, backgroundColor: colors.tones.warning.tint },
  ];
  return (
    <SurfaceCard onPress={onPress} style={styles.card}>
      <InfoRow
        icon={getPlanIcon(plan.title)}
        title={plan.title}
        detail={`Updated ${formatCalendarDate(plan.updatedAt)}`}
        trailing={<Icon name="chevron-right" tone="secondary" />}
      />
      <AppText variant="bodySmall" tone="secondary">
        {snippet.map(({ text, isMatch }, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            {isMatch ? <Text style={matchStyle}>{text}</Text> : text}
          </Fragment>
        ))}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.md },
  match: { fontFamily: fontFamilies.semiBold },
});
