import { useState, type ReactNode } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { Text } from '../content/Text';
import { Column } from '../layout/Stack';
import { RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { ThemedTextInput } from './ThemedTextInput';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onBlur'> {
  label: string;
  error?: string | null;
}

export function TextField({ label, error = null, onFocus, ...props }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.surfaceRaised;
  return (
    <Column gap={6}>
      <Text aria-hidden preset="overline">
        {label}
      </Text>
      <ThemedTextInput
        label={label}
        aria-invalid={error !== null}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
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
  },
  multiline: { minHeight: 88, maxHeight: 132, textAlignVertical: 'top' },
});
