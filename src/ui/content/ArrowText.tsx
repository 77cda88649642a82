import { Fragment, type ComponentProps, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { ColorName } from '../theme/colors';
import { FONT_FAMILIES, getTextStyle } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

const ARROW = '→';
const ARROW_SCALE = 0.77;

interface ArrowTextProps extends ComponentProps<typeof Text> {
  children: string;
  arrowColor?: ColorName;
}

/** Sets each arrow in the body typeface, because the display typeface has no glyph for it. */
export function ArrowText({ children, arrowColor, ...props }: ArrowTextProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const { fontSize = 0 } = getTextStyle(props.preset ?? 'body', fontScale);
  const arrowStyle = [
    { fontFamily: FONT_FAMILIES.medium, fontSize: fontSize * ARROW_SCALE },
    arrowColor && { color: colors[arrowColor] },
  ];
  return (
    <Text {...props}>
      {children.split(ARROW).map((part, index) => (
        <Fragment key={index}>
          {index > 0 && <NativeText style={arrowStyle}>{ARROW}</NativeText>}
          {part}
        </Fragment>
      ))}
    </Text>
  );
}
