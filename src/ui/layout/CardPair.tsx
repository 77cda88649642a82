import { Children, type ReactNode } from 'react';

import { CARD_GAP } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Column } from './Stack';

/** Gives its children equal widths side by side, and stacks them under large text. */
export function CardPair({ children }: { children: ReactNode }): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Column gap={CARD_GAP} style={!isLargeText && { flexDirection: 'row' }}>
      {Children.map(children, (child) => (
        <Column isFlexible={!isLargeText}>{child}</Column>
      ))}
    </Column>
  );
}
