import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Text } from '@/ui/content/Text';
import { useMeasuredWidth } from '@/ui/hooks/useMeasuredWidth';
import { Row } from '@/ui/layout/Stack';
import { getTextStyle } from '@/ui/theme/typography';
import { useTheme } from '@/ui/theme/useTheme';

const FONT_SIZE = 88;
const MAX_LENGTH = 8;
/** Advance of a tabular digit, with some margin, as a fraction of the font size. */
const DIGIT_WIDTH_EM = 0.53;
/** A native input clips and scrolls a line that is taller than itself. */
const INPUT_HEIGHT_EM = 1.25;
const UNIT_WIDTH = 30;

interface NumeralInputProps extends Omit<TextInputProps, 'style'> {
  value: string;
  unit?: string;
  height: number;
  isInvalid: boolean;
}

/** A large number that can be typed. It shrinks to fit, and a tap anywhere near it starts typing. */
export function NumeralInput({
  value,
  unit,
  height,
  isInvalid,
  placeholder = '',
  ...props
}: NumeralInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [width, onLayout] = useMeasuredWidth(Infinity);
  const shownText = value || placeholder;
  const hasUnit = unit !== undefined && shownText !== '';
  const unitWidth = hasUnit ? UNIT_WIDTH : 0;
  // A separator is about half as wide as a digit.
  const digitCount = Math.max(1, shownText.length - (shownText.match(/[.,:]/g)?.length ?? 0) / 2);
  const fittedSize = (width - unitWidth) / (digitCount * DIGIT_WIDTH_EM);
  const fontSize = Math.min(FONT_SIZE, height, fittedSize);
  const { lineHeight, ...textStyle } = getTextStyle('numeralXL', fontSize / FONT_SIZE);

  return (
    <View onLayout={onLayout} style={[styles.container, { height }]}>
      {/* An input cannot size itself to its text, so a transparent copy positions the unit. */}
      {hasUnit && (
        <Row aria-hidden align="baseline" justify="center" style={styles.unitRow}>
          <Text numberOfLines={1} style={[textStyle, styles.copy, { lineHeight }]}>
            {shownText}
          </Text>
          <Text preset="headline" color="textSecondary" maxFontScale={1} style={styles.unit}>
            {unit}
          </Text>
        </Row>
      )}
      <TextInput
        value={value}
        placeholder={placeholder}
        aria-invalid={isInvalid}
        selectTextOnFocus
        autoCorrect={false}
        autoComplete="off"
        allowFontScaling={false}
        maxLength={MAX_LENGTH}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        selectionColor={`${colors.accent}66`}
        cursorColor={colors.accent}
        style={[
          textStyle,
          styles.input,
          { height: height * INPUT_HEIGHT_EM },
          { paddingRight: unitWidth, color: isInvalid ? colors.danger : colors.textPrimary },
        ]}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  unitRow: { pointerEvents: 'none' },
  copy: { opacity: 0, flexShrink: 0 },
  unit: { width: UNIT_WIDTH, paddingLeft: 4, flexShrink: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    paddingVertical: 0,
    paddingLeft: 0,
    textAlign: 'center',
    textAlignVertical: 'center',
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
