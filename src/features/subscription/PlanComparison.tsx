import type { ReactNode } from 'react';

import { FREE_ANALYSES_PER_MONTH } from '@/domain/allowance';
import { Text } from '@/ui/content/Text';
import { TickRuler } from '@/ui/content/TickRuler';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';

export function PlanComparison(): ReactNode {
  return (
    <Column gap={SPACING.sm}>
      <TickRuler intervalCount={36} height={20} progress={1} />
      <Row canWrap justify="space-between" gap={SPACING.sm}>
        <Text preset="caption">Free: {FREE_ANALYSES_PER_MONTH} a month</Text>
        <Text preset="captionStrong" color="accent">
          Pro: no limit
        </Text>
      </Row>
      <Text preset="caption">Filming, logging and your history are always free.</Text>
    </Column>
  );
}
