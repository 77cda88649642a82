import type { ReactNode } from 'react';

import type { WorkoutSet } from '../../domain/workoutSet';
import { ExerciseThumbnail } from '../figure/ExerciseThumbnail';
import { SPACING } from '../theme/tokens';
import { SetLoad } from './SetLoad';
import { Column, Row } from './Stack';
import { Text } from './Text';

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
