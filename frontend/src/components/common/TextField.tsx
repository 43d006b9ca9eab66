import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { maxFontScales, radii, shadows, spacing, typography, useAppTheme } from '../../theme';
import { countCharacters } from '../../utils/text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  error?: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  /** Shows a counter such as "65 / 2,000". Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  /** Minimum height of a `multiline` field, in lines. */
  minLines?: number;
  icon?: IconName;
  /** A control at the end of the field, usually an `IconButton`. */
  trailing?: ReactNode;
  /** Replaces the outline with a shadow, for use over a map. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const INPUT_PADDING = 13;
const countFormat = new Intl.NumberFormat('en-GB');

/** A labelled text input with its error, hint and counter; other props go to `TextInput`. */
export function TextField({
  label,
  hideLabel = false,
  error,
  hint,
  characterLimit,
  minLines = 3,
  icon,
  trailing,
  floating = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value ?? '');
  const lineCount = inputProps.multiline ? minLines : 1;
  const minHeight = lineCount * typography.body.lineHeight + 2 * INPUT_PADDING;

  function getBorderColor(): string {
    if (error) return colors.tones.danger.foreground;
    if (isFocused) return colors.tones.primary.foreground;
    return floating ? colors.border : colors.control;
  }

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <AppText variant="section" tone="secondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          floating && styles.floating,
          { backgroundColor: colors.card, borderColor: getBorderColor() },
        ]}
      >
        <View style={styles.inputRow}>
          {icon && <Icon name={icon} tone="secondary" />}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            maxFontSizeMultiplier={maxFontScales.text}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.tones.primary.foreground}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              inputProps.multiline && styles.multiline,
              { minHeight, color: colors.text },
            ]}
          />
          {trailing}
        </View>
        {characterLimit !== undefined && (
          <AppText
            variant="detail"
            tone={characterCount > characterLimit ? 'danger' : 'secondary'}
            align="right"
            style={styles.counter}
          >
            {`${countFormat.format(characterCount)} / ${countFormat.format(characterLimit)}`}
          </AppText>
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="detail" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: { borderWidth: 1, borderRadius: radii.control },
  floating: { boxShadow: shadows.floating },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: INPUT_PADDING,
    paddingStart: 0,
    paddingEnd: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // iOS misaligns single-line input text that has a `lineHeight`.
  multiline: { maxHeight: 200, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
  counter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
