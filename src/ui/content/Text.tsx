import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { getTextStyle, type TextPresetName } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface TextProps extends NativeTextProps {
  preset?: TextPresetName;
  /** Defaults to textSecondary for caption and overline, and to textPrimary otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
  /** Limits the system text size where the space is fixed, as in a calendar cell. */
  maxFontScale?: number;
}

export function Text({
  preset = 'body',
  color = preset === 'caption' || preset === 'overline' ? 'textSecondary' : 'textPrimary',
  align,
  maxFontScale = Infinity,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, fontScale } = useTheme();
  const presetStyle = getTextStyle(preset, Math.min(fontScale, maxFontScale));
  return (
    <NativeText
      allowFontScaling={false}
      style={[presetStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
