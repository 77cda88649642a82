import type { ReactNode } from 'react';

import type { WorkoutSet } from '@/domain/workoutSet';
import { Text } from '@/ui/content/Text';
import { ExerciseThumbnail } from '@/ui/figure/ExerciseThumbnail';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { SetLoad } from './SetLoad';

export function SetSummary({ set, caption }: { set: WorkoutSet; caption: string }): ReactNode {
  return (
    <Row gap={SPACING.md}>
      <ExerciseThumbnail exerciseId={set.exerciseId} size={48} />
      <Column isFlexible>
        <SetLoad values={set} />
        <Text preset="caption">{caption}</Text>
      </Column>
    </Row>
  );
}
