import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from 'react-native-paper';

import { IconCircle } from './IconCircle';
import { fontFamilies, type Tone, useAppTheme } from '../../theme';

interface InitialsAvatarProps {
  name: string;
  /** Diameter. */
  size?: number;
  tone?: Tone;
}

const FONT_SIZE_RATIO = 0.36;

function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => word.match(/^\p{L}/u) ?? []);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

/** A decorative circle with the initials of `name`, or a person icon if it is a phone number. */
export function InitialsAvatar({
  name,
  size = 48,
  tone = 'primary',
}: InitialsAvatarProps): ReactElement {
  const { foreground, tint } = useAppTheme().colors.tones[tone];
  const initials = getInitials(name);
  if (!initials) return <IconCircle icon="person" size={size} tone={tone} />;
  return (
    <View aria-hidden>
      <Avatar.Text
        label={initials}
        size={size}
        color={foreground}
        maxFontSizeMultiplier={1}
        style={{ backgroundColor: tint }}
        labelStyle={[styles.label, { fontSize: size * FONT_SIZE_RATIO, lineHeight: size }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamilies.bold },
});
