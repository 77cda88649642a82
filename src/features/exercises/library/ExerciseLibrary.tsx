import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link-2';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '@/components/exercises/SearchField';
import { useExercisePicker, type PickRequest } from '@/components/exercises/useExercisePicker';
import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import { Button, IconButton } from '@/ui/controls/Button';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { LibraryList } from './LibraryList';
import { NO_FILTERS } from './libraryResults';

interface ExerciseLibraryProps {
  allExercises: readonly Exercise[];
  recentIds: readonly ExerciseId[];
  /** Its callbacks leave this screen themselves. */
  request: PickRequest;
  subtitle?: string;
  /** True when a row opens the whole page, from which a set can be filmed or logged. */
  isBrowsing?: boolean;
}

export function ExerciseLibrary(props: ExerciseLibraryProps): ReactNode {
  const { allExercises, recentIds, request, subtitle, isBrowsing = false } = props;
  const { title = 'Exercises', excludedIds, isOffered } = request;
  const { isLargeText } = useTheme();
  const { isNarrow } = useBreakpoints();
  const insets = useSafeAreaInsets();
  const haptics = useHaptics();
  const pickExercises = useExercisePicker();
  const [query, setQuery] = useState(request.initialQuery ?? '');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [selectedIds, setSelectedIds] = useState<ExerciseId[]>([]);

  const exercises = useMemo(
    () =>
      allExercises.filter(
        (exercise) =>
          (isBrowsing || !exercise.isArchived) &&
          !excludedIds?.includes(exercise.id) &&
          (isOffered?.(exercise) ?? true),
      ),
    [allExercises, isBrowsing, excludedIds, isOffered],
  );
  // An exercise can be merged or archived on its page while it is selected.
  const selection = selectedIds.flatMap(
    (id) => exercises.find((exercise) => exercise.id === id && !exercise.isArchived) ?? [],
  );

  const toggleExercise = useCallback(
    ({ id }: Exercise): void => {
      haptics.playSelection();
      setSelectedIds((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      );
    },
    [haptics],
  );

  const pressExercise = useCallback(
    (exercise: Exercise): void => {
      Keyboard.dismiss();
      const pathname = `/exercises/${exercise.id}` as const;
      const onPick = ({ id }: Exercise): void =>
        setSelectedIds((ids) => [...new Set([...ids, id])]);
      if ('onPick' in request) request.onPick(exercise);
      else if (isBrowsing) router.navigate(pathname);
      else pickExercises({ onPick }, pathname);
    },
    [request, isBrowsing, pickExercises],
  );

  function createExercise(): void {
    Keyboard.dismiss();
    const onPick = (exercise: Exercise): void =>
      'onPick' in request
        ? request.onPick(exercise)
        : request.onPickSeveral([...selection, exercise], false);
    pickExercises({ initialQuery: query.trim(), onPick }, '/exercise-editor');
  }

  const hasLongTitle = isLargeText || isNarrow || title.length > 14;
  const createButton = hasLongTitle ? (
    <IconButton label="Create" icon={Plus} onPress={createExercise} />
  ) : (
    <Button isSmall label="Create" icon={Plus} variant="tonal" onPress={createExercise} />
  );
  const footer = 'onPickSeveral' in request && selection.length > 0 && (
    <Row gap={CARD_GAP} align="stretch">
      {selection.length > 1 && (
        <Button
          isSmall
          label="Superset"
          icon={isLargeText ? undefined : Link}
          variant="tonal"
          onPress={() => request.onPickSeveral(selection, true)}
          style={styles.supersetButton}
        />
      )}
      <Button
        label={`Add ${selection.length}`}
        onPress={() => request.onPickSeveral(selection, false)}
        style={styles.addButton}
      />
    </Row>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <NavigationBar
            title={title}
            subtitle={subtitle}
            leading="close"
            trailing={!isOffered && createButton}
          />
          <SearchField
            query={query}
            exerciseCount={exercises.filter(({ isArchived }) => !isArchived).length}
            onChange={setQuery}
          />
        </>
      }
      footer={footer}
    >
      <LibraryList
        exercises={exercises}
        recentIds={recentIds}
        selectedIds={selection.map(({ id }) => id)}
        query={query}
        filters={filters}
        bottomInset={footer ? 0 : insets.bottom}
        onFiltersChange={setFilters}
        onPress={pressExercise}
        onToggle={'onPickSeveral' in request ? toggleExercise : undefined}
        onCreate={isOffered ? undefined : createExercise}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  supersetButton: { paddingHorizontal: SPACING.xl },
  addButton: { flex: 1 },
});
