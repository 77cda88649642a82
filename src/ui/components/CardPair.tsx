import { Children, type ReactNode } from 'react';

import { CARD_GAP } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Column, Row } from './Stack';

/** Gives its children equal widths side by side, and stacks them under large text. */
export function CardPair({ children }: { children: ReactNode }): ReactNode {
  if (useTheme().isLargeText) return <Column gap={CARD_GAP}>{children}</Column>;
  return (
    <Row gap={CARD_GAP} align="stretch">
      {Children.map(children, (child) => (
        <Column isFlexible>{child}</Column>
      ))}
    </Row>
  );
}
