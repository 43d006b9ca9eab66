import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';

import { AppText } from './AppText';

/** A small heading in capitals above a group of cards or controls. */
export function SectionLabel(props: Pick<TextProps, 'children' | 'style'>): ReactElement {
  return <AppText role="heading" variant="section" tone="secondary" {...props} />;
}
