import type { ReactNode } from 'react';

import type { WorkoutSet } from '@/domain/log/workoutSet';
import { Text } from '@/ui/content/Text';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { ExerciseThumbnail } from './exercises/ExerciseThumbnail';
import { useExercise } from './hooks/useExercise';
import { SetLoad } from './SetLoad';

export function SetSummary({ set, caption }: { set: WorkoutSet; caption: string }): ReactNode {
  const exercise = useExercise(set.exerciseId);
  return (
    <Row gap={SPACING.md}>
      <ExerciseThumbnail exercise={exercise} size={48} />
      <Column isFlexible>
        <SetLoad values={set} loggingMode={exercise.loggingMode} />
        <Text preset="caption">{caption}</Text>
      </Column>
    </Row>
  );
}
