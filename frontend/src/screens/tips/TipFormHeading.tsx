import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconCircle, InfoRow, SectionLabel, SurfaceCard } from '../../components/common';
import { TextLink } from '../../components/tips/TextLink';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTipAttentionCount } from '../../hooks/useTips';
import { spacing } from '../../theme';

/** The form's first label, with a link to the tip list that becomes a card when a tip needs attention. */
export function TipFormHeading({ hasListLink }: { hasListLink: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const attentionCount = useTipAttentionCount();
  const label = <SectionLabel style={styles.label}>What is it about?</SectionLabel>;
  const openList = (): void => navigation.navigate('Tips', undefined, { pop: true });

  if (!hasListLink) return label;
  if (attentionCount === 0) {
    return (
      <View style={styles.row}>
        {label}
        <TextLink icon="history" label="Your tips" onPress={openList} />
      </View>
    );
  }
  const detail = `${attentionCount} ${attentionCount === 1 ? 'needs' : 'need'} your attention`;
  return (
    <>
      <SurfaceCard tone="primary" aria-label={`Your tips, ${detail}`} onPress={openList}>
        <InfoRow
          leading={<IconCircle icon="notifications-active" variant="filled" size={36} />}
          title="Your tips"
          detail={detail}
          trailing={<Icon name="chevron-right" tone="primary" />}
        />
      </SurfaceCard>
      {label}
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.sm,
  },
});
