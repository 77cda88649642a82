import type { ComponentProps, ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { RichText } from '@/reportText/richText';
import { FONT_FAMILIES } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

interface StyledTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: RichText;
}

/** A span up to this long, such as "reps 4 and 5" or "(41° → 55°)", fits any line unbroken. */
const MAX_UNBROKEN_LENGTH = 16;

export function preventBreaks(text: string): string {
  return text.length <= MAX_UNBROKEN_LENGTH ? text.replaceAll(' ', '\u00A0') : text;
}

/** Sets each span of `text` by its tone. */
export function StyledText({ text, ...props }: StyledTextProps): ReactNode {
  const { colors } = useTheme();
  const toneStyles = {
    strong: { fontFamily: FONT_FAMILIES.semibold, color: colors.textPrimary },
    flagged: { color: colors.flagged },
    accent: { color: colors.accent },
  };
  return (
    <Text {...props}>
      {text.map((span, index) =>
        span.tone ? (
          <NativeText key={index} style={toneStyles[span.tone]}>
            {preventBreaks(span.text)}
          </NativeText>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
}
