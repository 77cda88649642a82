import type { ReactNode } from 'react';

import { useExercise } from '@/components/hooks/useExercise';
import type { FilmingSetup } from '@/domain/filmingSetup';
import { CAMERA_ANGLE_PHRASES } from '@/exercises/labels';
import { Button } from '@/ui/controls/Button';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { FAILURES, type FailureCause } from './failures';

interface CorrectionFailureSheetProps {
  cause: FailureCause;
  /** The correction that gave no report. */
  setup: FilmingSetup;
  onClose(): void;
}

export function CorrectionFailureSheet({
  cause,
  setup,
  onClose,
}: CorrectionFailureSheetProps): ReactNode {
  const { name } = useExercise(setup.exerciseId);
  return (
    <BottomSheet
      title={cause === 'noVisibleMetric' ? 'Too little to measure' : FAILURES[cause].title}
      message={`There is no report for this video as ${name} from ${CAMERA_ANGLE_PHRASES[setup.cameraAngle]}. Your set and its report are unchanged.`}
      onClose={onClose}
      actions={<Button label="Back to the report" onPress={onClose} />}
    />
  );
}
