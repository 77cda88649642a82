import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { describeExercise } from '@/components/exercises/describeExercise';
import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { SearchField } from '@/components/exercises/SearchField';
import type { Exercise } from '@/exercises/library/exercise';
import {
  createSearchIndex,
  searchExercises,
  type SearchIndex,
} from '@/exercises/library/searchExercises';
import { Text } from '@/ui/content/Text';
import { ListRow } from '@/ui/controls/ListRow';
import { CardSlice } from '@/ui/layout/CardSlice';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { GUTTER, SPACING } from '@/ui/theme/tokens';

interface ExerciseChooserProps {
  /** The name in the file. */
  label: string;
  exercises: Exercise[];
  onChoose(exercise: Exercise): void;
  onBack(): void;
}

/** Puts the exercises that share most words with label first, and the rest from A to Z. */
function rankByLabel(index: SearchIndex, exercises: Exercise[], label: string): Exercise[] {
  const scores = new Map<Exercise, number>();
  for (const word of label.split(/[\s()]+/).filter(({ length }) => length > 2)) {
    const results = searchExercises(index, word);
    // A rare word says more than one that many exercises have.
    for (const result of results)
      scores.set(result, (scores.get(result) ?? 0) + 1 / Math.sqrt(results.length));
  }
  return [...exercises].sort(
    (first, second) =>
      (scores.get(second) ?? 0) - (scores.get(first) ?? 0) || (first.name < second.name ? -1 : 1),
  );
}

/** useExercisePicker opens a route that is closed until onboarding ends, and Welcome imports too. */
export function ExerciseChooser({
  label,
  exercises,
  onChoose,
  onBack,
}: ExerciseChooserProps): ReactNode {
  const [query, setQuery] = useState('');
  const index = useMemo(() => createSearchIndex(exercises), [exercises]);
  const suggestions = useMemo(
    () => rankByLabel(index, exercises, label),
    [index, exercises, label],
  );
  const results = query.trim() === '' ? suggestions : searchExercises(index, query);
  return (
    <Screen
      isScrollable={false}
      header={<NavigationBar title="Choose exercise" subtitle={label} onLeadingPress={onBack} />}
    >
      <SearchField query={query} exerciseCount={exercises.length} onChange={setQuery} />
      <FlatList
        data={results}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <Text color="textSecondary">No exercise has that name. Try fewer words.</Text>
        }
        renderItem={({ item: exercise, index: rowIndex }) => (
          <CardSlice isFirst={rowIndex === 0} isLast={rowIndex === results.length - 1}>
            <ListRow
              title={exercise.name}
              subtitle={describeExercise(exercise)}
              leading={<ExerciseThumbnail exercise={exercise} size={44} />}
              onPress={() => onChoose(exercise)}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm, paddingBottom: 2 * SPACING.xxxl },
});
