import type { ReactNode } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

interface OpacityGradientProps {
  /** A shape in the same Svg references the gradient with fill="url(#id)". */
  id: string;
  direction: 'right' | 'down';
  color: string;
  startOpacity: number;
  endOpacity: number;
}

export function OpacityGradient({
  id,
  direction,
  color,
  startOpacity,
  endOpacity,
}: OpacityGradientProps): ReactNode {
  const end = direction === 'right' ? { x2: 1, y2: 0 } : { x2: 0, y2: 1 };
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} {...end}>
        <Stop offset={0} stopColor={color} stopOpacity={startOpacity} />
        <Stop offset={1} stopColor={color} stopOpacity={endOpacity} />
      </LinearGradient>
    </Defs>
  );
}
