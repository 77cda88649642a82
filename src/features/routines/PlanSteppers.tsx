import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import type { RoutineExercise } from '@/domain/log/routine';
import {
  getTargetRange,
  setWarmUpCount,
  setWorkingSetCount,
  shiftTargets,
} from '@/domain/log/routineEdits';
import { isWarmUp, omitWarmUps } from '@/domain/log/setValues';
import { MAX_REST_DURATION_SEC } from '@/domain/settings';
import type { LoggingMode } from '@/exercises/library/exercise';
import { clamp } from '@/math/clamp';
import { Row } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { PlanStepper } from './PlanStepper';
import { formatSeconds, formatTargetRange, stepTarget, TARGET_SCALES } from './routineTargets';

const MAX_SET_COUNT = 20;
const REST_STEP_SEC = 15;

interface PlanSteppersProps {
  plan: RoutineExercise;
  loggingMode: LoggingMode;
  /** False inside a superset, which rests only after its last exercise. */
  hasRest: boolean;
  onChange(changes: Partial<RoutineExercise>): void;
}

export function PlanSteppers({
  plan,
  loggingMode,
  hasRest,
  onChange,
}: PlanSteppersProps): ReactNode {
  const settings = useSettings();
  const { sets } = plan;
  const scale = TARGET_SCALES[loggingMode];
  const range = getTargetRange(sets, scale.field);
  const setCount = omitWarmUps(sets).length;
  const warmUpCount = sets.filter(isWarmUp).length;
  const restSec = plan.restDurationSec ?? settings.restDurationSec;
  return (
    <Row canWrap gap={CARD_GAP} align="flex-start" style={styles.steppers}>
      <PlanStepper
        label="Sets"
        valueText={String(setCount)}
        canDecrease={setCount > 1}
        canIncrease={setCount < MAX_SET_COUNT}
        onStep={(direction) => onChange({ sets: setWorkingSetCount(sets, setCount + direction) })}
      />
      <PlanStepper
        label={scale.label}
        valueText={range ? formatTargetRange(scale, range, settings.unit) : 'Last time'}
        canDecrease={range !== null}
        canIncrease={range === null || range.max < scale.maxValue}
        onStep={(direction) =>
          onChange({ sets: shiftTargets(sets, scale.field, stepTarget(scale, range, direction)) })
        }
      />
      <PlanStepper
        label="Warm-ups"
        valueText={String(warmUpCount)}
        canDecrease={warmUpCount > 0}
        canIncrease={warmUpCount < MAX_SET_COUNT}
        onStep={(direction) => onChange({ sets: setWarmUpCount(sets, warmUpCount + direction) })}
      />
      {hasRest && (
        <PlanStepper
          label="Rest"
          valueText={restSec === 0 ? 'Off' : formatSeconds(restSec)}
          canDecrease={restSec > 0}
          canIncrease={restSec < MAX_REST_DURATION_SEC}
          onStep={(direction) =>
            onChange({
              restDurationSec: clamp(restSec + direction * REST_STEP_SEC, 0, MAX_REST_DURATION_SEC),
            })
          }
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  steppers: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
