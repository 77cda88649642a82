import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag-triangle-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { useSettings } from '@/components/hooks/useSettings';
import { isLoggable } from '@/domain/log/setValues';
import { findWorkoutRow, type WorkoutView } from '@/domain/log/workoutView';
import { Button, IconButton, type ButtonProps } from '@/ui/controls/Button';
import { formatSetName, formatSetValues } from '@/ui/format/formatSet';
import { Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { CueBanner } from './CueBanner';
import { filmExercise } from './filmExercise';
import { Panel } from './Panel';
import { RestTimer } from './RestTimer';

interface SessionPanelProps {
  workout: WorkoutView;
  onLog(setId: string): void;
  onOpenRest(exerciseId: string): void;
  onFinish(): void;
}

export function SessionPanel({
  workout,
  onLog,
  onOpenRest,
  onFinish,
}: SessionPanelProps): ReactNode {
  const { unit } = useSettings();
  const { isShort } = useBreakpoints();
  const { exercises, session } = workout;
  const next = findWorkoutRow(workout, workout.nextSetId);
  const rested = findWorkoutRow(workout, session.restTimer?.setId ?? null);
  // With no set planned, the current exercise is that of the latest logged set.
  const currentEntry = exercises.find(({ rows }) =>
    rows.some((row) => (next ? row === next.row : row.set?.performedAtMs === session.lastSetAtMs)),
  );

  function getMainButton(): ButtonProps {
    if (!next) return { label: 'Finish workout', icon: Flag, onPress: onFinish };
    const { row, exercise } = next;
    const onPress = (): void => onLog(row.id);
    if (!isLoggable(row, exercise.loggingMode)) {
      return { label: `Enter ${formatSetName(row).toLowerCase()}`, icon: Pencil, onPress };
    }
    const label = `Log ${formatSetValues(row, exercise.loggingMode, unit)}`;
    return { label, icon: Check, accessibilityHint: exercise.name, onPress };
  }

  return (
    <Panel gap={isShort ? SPACING.sm : SPACING.md}>
      {currentEntry && <CueBanner entry={currentEntry} />}
      {session.restTimer && rested && (
        <RestTimer timer={session.restTimer} onOpenOptions={() => onOpenRest(rested.exercise.id)} />
      )}
      <Row gap={CARD_GAP}>
        {currentEntry?.exercise.profileId && (
          <IconButton
            label={next ? `Film ${formatSetName(next.row).toLowerCase()}` : 'Film another set'}
            icon={Video}
            size={56}
            onPress={() => filmExercise(currentEntry)}
          />
        )}
        <Button {...getMainButton()} style={{ flex: 1 }} />
      </Row>
    </Panel>
  );
}
