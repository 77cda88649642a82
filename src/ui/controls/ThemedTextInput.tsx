import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { getTextStyle, type TextPresetName } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const MAX_INPUT_SCALE = 1.6;

interface ThemedTextInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  preset?: TextPresetName;
  ref?: Ref<TextInput>;
}

/** A TextInput in the theme's type and colors, with no frame and no visible label. */
export function ThemedTextInput({
  label,
  preset = 'label',
  style,
  ...props
}: ThemedTextInputProps): ReactNode {
  const { colors, fontScale, isDark } = useTheme();
  // A lineHeight moves the text of a single-line input off center on iOS.
  const { fontSize, fontFamily } = getTextStyle(preset, Math.min(fontScale, MAX_INPUT_SCALE));
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      selectionColor={`${colors.accent}66`}
      cursorColor={colors.accent}
      style={[styles.input, { fontSize, fontFamily, color: colors.textPrimary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
