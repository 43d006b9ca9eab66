import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type FeatureLabel, LABEL_LINE_HEIGHT, MAX_LABEL_LINE_COUNT } from './geometry/labels';
import { useAppTheme } from '../../theme';
import { AppText } from '../common';

/** Ignores the system font scale, as the label layout assumes one size; the list of places scales. */
export function FeatureLabelText({ label }: { label: FeatureLabel }): ReactElement {
  const { map } = useAppTheme().colors;
  const { width, height, text } = label;
  return (
    <AppText
      aria-hidden
      variant="caption"
      align="center"
      allowFontScaling={false}
      numberOfLines={MAX_LABEL_LINE_COUNT}
      style={[styles.text, { width, height, color: map.label }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 11.5, lineHeight: LABEL_LINE_HEIGHT, userSelect: 'none' },
});
