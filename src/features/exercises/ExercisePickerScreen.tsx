import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ExerciseGrid } from '@/components/ExerciseGrid';
import { useToday } from '@/components/hooks/useToday';
import { isLocalDate } from '@/domain/localDate';
import { BODY_AREAS, type BodyArea, type ProfileId } from '@/exercises/identifiers';
import { BODY_AREA_LABELS } from '@/exercises/labels';
import { ChipSelector, type Option } from '@/ui/controls/Chip';
import { formatLongDate } from '@/ui/format/formatDate';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';

const AREA_OPTIONS: Option<BodyArea | null>[] = [
  { value: null, label: 'All' },
  ...BODY_AREAS.map((area) => ({ value: area, label: BODY_AREA_LABELS[area] })),
];

export function ExercisePickerScreen(): ReactNode {
  const { purpose, date } = useLocalSearchParams<{ purpose?: string; date?: string }>();
  const [area, setArea] = useState<BodyArea | null>(null);
  const today = useToday();
  const subtitle = date && isLocalDate(date) ? formatLongDate(date, today) : undefined;

  function openExercise(exerciseId: ProfileId): void {
    if (purpose !== 'log') router.navigate(`/exercises/${exerciseId}`);
    else router.navigate({ pathname: '/set-entry', params: { exerciseId, date } });
  }

  return (
    <Screen
      header={<NavigationBar title="Choose an exercise" subtitle={subtitle} leading="close" />}
    >
      <ChipSelector label="Body area" options={AREA_OPTIONS} value={area} onChange={setArea} />
      <ExerciseGrid areas={area ? [area] : BODY_AREAS} onSelect={openExercise} />
    </Screen>
  );
}
