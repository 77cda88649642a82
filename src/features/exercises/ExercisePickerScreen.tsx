import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ExerciseGrid, FILMABLE_REGIONS } from '@/components/ExerciseGrid';
import { useToday } from '@/components/hooks/useToday';
import { isLocalDate } from '@/domain/localDate';
import type { ProfileId } from '@/exercises/identifiers';
import type { BodyRegion } from '@/exercises/library/exercise';
import { BODY_AREA_LABELS } from '@/exercises/library/labels';
import { ChipSelector, type Option } from '@/ui/controls/Chip';
import { formatLongDate } from '@/ui/format/formatDate';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';

const AREA_OPTIONS: Option<BodyRegion | null>[] = [
  { value: null, label: 'All' },
  ...FILMABLE_REGIONS.map((area) => ({ value: area, label: BODY_AREA_LABELS[area] })),
];

export function ExercisePickerScreen(): ReactNode {
  const { purpose, date } = useLocalSearchParams<{ purpose?: string; date?: string }>();
  const [area, setArea] = useState<BodyRegion | null>(null);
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
      <ExerciseGrid areas={area ? [area] : FILMABLE_REGIONS} onSelect={openExercise} />
    </Screen>
  );
}
