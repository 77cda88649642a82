import { useMemo, useRef, useEffect, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Exercise, ExerciseId } from '@/exercises/library/exercise';
import { createSearchIndex, searchExercises } from '@/exercises/library/searchExercises';
import { formatCount } from '@/ui/format/formatCount';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import type { ExerciseItemProps } from './AddButton';
import { ExerciseRow } from './ExerciseRow';
import { FilterBar } from './FilterBar';
import {
  applyFilters,
  hasFilter,
  listRecentExercises,
  NO_FILTERS,
  sortByName,
  type LibraryFilters,
} from './libraryResults';
import { FilmableShelf, RecentShelf } from './LibraryShelves';
import { NoMatches } from './NoMatches';

/** The rendered area, in viewport heights. The default of 21 would mount nearly every row. */
const WINDOW_SIZE = 7;

interface LibraryListProps extends Pick<ExerciseItemProps, 'onPress' | 'onToggle'> {
  exercises: readonly Exercise[];
  recentIds: readonly ExerciseId[];
  selectedIds: readonly ExerciseId[];
  query: string;
  filters: LibraryFilters;
  bottomInset: number;
  onFiltersChange(filters: LibraryFilters): void;
  onCreate?(): void;
}

export function LibraryList(props: LibraryListProps): ReactNode {
  const { exercises, recentIds, selectedIds, filters, onPress, onToggle, onFiltersChange } = props;
  const query = props.query.trim();
  const hasQuery = query !== '';
  const sortedExercises = useMemo(() => sortByName(exercises), [exercises]);
  const searchIndex = useMemo(() => createSearchIndex(exercises), [exercises]);
  const matches = hasQuery ? searchExercises(searchIndex, query, recentIds) : sortedExercises;
  const results = applyFilters(matches, filters);
  const shelfProps = { selectedIds, onPress, onToggle };

  const list = useRef<FlatList<Exercise>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);

  const sections =
    hasQuery || hasFilter(filters) ? (
      results.length > 0 && (
        <SectionHeader
          title={formatCount(results.length, 'exercise')}
          detail={hasQuery ? 'Best match first' : 'A to Z'}
          style={styles.header}
        />
      )
    ) : (
      <>
        <RecentShelf {...shelfProps} exercises={listRecentExercises(exercises, recentIds)} />
        <FilmableShelf {...shelfProps} exercises={exercises} />
        <SectionHeader title="All" detail="A to Z" style={styles.header} />
      </>
    );

  return (
    <FlatList
      ref={list}
      data={results}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ExerciseRow
          exercise={item}
          selectionNumber={selectedIds.indexOf(item.id) + 1}
          isFirst={index === 0}
          isLast={index === results.length - 1}
          onPress={onPress}
          onToggle={onToggle}
        />
      )}
      ListHeaderComponent={
        <>
          <FilterBar filters={filters} onChange={onFiltersChange} />
          {sections}
        </>
      }
      ListEmptyComponent={
        <NoMatches
          name={query}
          onClearFilters={matches.length > 0 ? () => onFiltersChange(NO_FILTERS) : undefined}
          onCreate={props.onCreate}
        />
      }
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xxl + props.bottomInset }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs },
  header: { marginTop: SPACING.lg },
});
