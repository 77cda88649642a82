import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import type { GlyphProps } from './Icon';

/** Lucide has no tripod. */
export function TripodGlyph({ size, color, strokeWidth }: GlyphProps): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    >
      <Rect x={8.5} y={1.5} width={7} height={11} rx={1.8} />
      <Path d="M12 12.5v10M12 15.5l-6 7M12 15.5l6 7" />
    </Svg>
  );
}
