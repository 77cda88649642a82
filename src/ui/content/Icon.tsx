import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

export interface GlyphProps {
  size?: number;
  color?: string;
  strokeWidth?: number;
}

/** Import each from 'lucide-react-native/icons/<name>': the package index bundles every icon. */
export type Glyph = ComponentType<GlyphProps>;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

export function Icon({
  icon: IconGlyph,
  size = 20,
  color = 'textPrimary',
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <IconGlyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
