import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Text } from '../content/Text';
import { Column } from '../layout/Stack';
import { RADII, SPACING } from '../theme/tokens';
import { getTextStyle } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

const MAX_INPUT_SCALE = 1.6;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
}

export function TextField({ label, error = null, ...props }: TextFieldProps): ReactNode {
  const { colors, fontScale, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A lineHeight moves the text of a single-line input off center on iOS.
  const { fontSize, fontFamily } = getTextStyle('label', Math.min(fontScale, MAX_INPUT_SCALE));
  const validBorderColor = isFocused ? colors.accent : colors.surfaceRaised;
  return (
    <Column gap={6}>
      <Text aria-hidden preset="overline">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        aria-invalid={error !== null}
        allowFontScaling={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        selectionColor={`${colors.accent}66`}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { fontSize, fontFamily, color: colors.textPrimary },
          { backgroundColor: colors.surfaceRaised },
          { borderColor: error === null ? validBorderColor : colors.danger },
        ]}
        {...props}
      />
      {error !== null && (
        <Text role="alert" preset="captionStrong" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.thumbnail,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, maxHeight: 132, textAlignVertical: 'top' },
});
