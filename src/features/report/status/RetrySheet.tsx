import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';

import { CameraAngleTiles } from '@/components/CameraAngleTiles';
import { ExerciseGrid } from '@/components/ExerciseGrid';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { useExercise } from '@/components/hooks/useExercise';
import type { FilmingSetup } from '@/domain/filmingSetup';
import type { FilmableExercise } from '@/exercises/library/exercise';
import { getProfile } from '@/exercises/profiles/catalog';
import { getOfferedAngles } from '@/exercises/visibility';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { BottomSheet } from '@/ui/layout/BottomSheet';

interface RetrySheetProps {
  initialSetup: FilmingSetup;
  onClose(): void;
  onRetry(setup: FilmingSetup): void;
}

export function RetrySheet({ initialSetup, onClose, onRetry }: RetrySheetProps): ReactNode {
  const [setup, setSetup] = useState(initialSetup);
  const [isChoosingExercise, setIsChoosingExercise] = useState(false);
  const exercise = useExercise(setup.exerciseId);

  function selectExercise({ id: exerciseId, profileId }: FilmableExercise): void {
    const profile = getProfile(profileId);
    const isAngleOffered = getOfferedAngles(profile).includes(setup.cameraAngle);
    const cameraAngle = isAngleOffered ? setup.cameraAngle : profile.recommendedAngles[0];
    setSetup({ exerciseId, profileId, cameraAngle });
    setIsChoosingExercise(false);
  }

  if (isChoosingExercise) {
    return (
      <BottomSheet title="Which exercise?" onClose={() => setIsChoosingExercise(false)}>
        <ExerciseGrid onSelect={selectExercise} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      title="Is this what you filmed?"
      message="A wrong exercise or angle can hide your reps."
      onClose={onClose}
      actions={<Button label="Analyse again" icon={RotateCw} onPress={() => onRetry(setup)} />}
    >
      <ListRow
        title={exercise.name}
        subtitle="Change exercise"
        leading={<ExerciseThumbnail exercise={exercise} size={48} />}
        onPress={() => setIsChoosingExercise(true)}
      />
      <CameraAngleTiles
        {...setup}
        onChange={(cameraAngle) => setSetup({ ...setup, cameraAngle })}
      />
    </BottomSheet>
  );
}
