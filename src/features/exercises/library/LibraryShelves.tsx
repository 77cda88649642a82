import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getBodyRegion, type Exercise, type ExerciseId } from '@/exercises/library/exercise';
import { BODY_AREA_LABELS } from '@/exercises/library/labels';
import { BASE_PROFILE_IDS } from '@/exercises/profiles/catalog';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { StillFigure } from '@/ui/figure/StillFigure';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Column, Row } from '@/ui/layout/Stack';
import { CARD_GAP, GUTTER, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { FORM_CHECK_LABEL } from '../FormCheckBadge';
import { SelectableTile } from '../SelectableTile';
import { SelectionMark } from '../SelectionMark';
import { AddButton, getToggleLabel, type ExerciseItemProps } from './AddButton';

const RECENT_TILE_WIDTH = 78;
const CARD_WIDTH = 126;
const FIGURE_SIZE = 80;
const MAX_CAPTION_SCALE = 1.4;

interface ShelfProps extends Pick<ExerciseItemProps, 'onPress' | 'onToggle'> {
  exercises: readonly Exercise[];
  selectedIds: readonly ExerciseId[];
}

function useCaptionScale(): number {
  return Math.max(1, Math.min(useTheme().fontScale, MAX_CAPTION_SCALE));
}

function HorizontalList({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

/** A tap on a recent exercise selects it, since the lifter already knows its page. */
export function RecentShelf({ exercises, selectedIds, onPress, onToggle }: ShelfProps): ReactNode {
  const width = Math.round(RECENT_TILE_WIDTH * useCaptionScale());
  if (exercises.length === 0) return null;
  return (
    <>
      <SectionHeader title="Recent" style={styles.header} />
      <HorizontalList>
        {exercises.map((exercise) => {
          const number = selectedIds.indexOf(exercise.id) + 1;
          const label = onToggle ? getToggleLabel(exercise, number) : exercise.name;
          return (
            <SelectableTile
              key={exercise.id}
              aria-label={`Recent: ${label}`}
              figure={exercise}
              caption={exercise.name}
              width={width}
              badge={number > 0 && <SelectionMark number={number} size={26} />}
              onPress={() => (onToggle ?? onPress)(exercise)}
            />
          );
        })}
      </HorizontalList>
    </>
  );
}

function FilmableCard({ onPress, ...props }: ExerciseItemProps): ReactNode {
  const { colors } = useTheme();
  const width = Math.round(CARD_WIDTH * useCaptionScale());
  const { exercise } = props;
  return (
    <View style={[styles.card, { width, backgroundColor: colors.surface }]}>
      <Pressable
        aria-label={exercise.name}
        onPress={() => onPress(exercise)}
        style={styles.cardContent}
      >
        <StillFigure
          profileId={exercise.profileId ?? undefined}
          width={FIGURE_SIZE}
          height={FIGURE_SIZE}
          floor="none"
        />
        <Text preset="captionStrong" maxFontScale={MAX_CAPTION_SCALE} style={styles.cardName}>
          {exercise.name}
        </Text>
      </Pressable>
      <AddButton {...props} style={styles.cardButton} />
    </View>
  );
}

/** The exercises that have an analysis of their own, grouped by body region. */
export function FilmableShelf({ exercises, selectedIds, ...handlers }: ShelfProps): ReactNode {
  const filmable = BASE_PROFILE_IDS.flatMap((id) => exercises.find((item) => item.id === id) ?? []);
  const regions = [...new Set(filmable.map(({ area }) => getBodyRegion(area)))];
  if (filmable.length === 0) return null;
  return (
    <>
      <SectionHeader title={FORM_CHECK_LABEL} detail="Film and compare" style={styles.header} />
      <HorizontalList>
        {regions.map((region) => (
          <Column key={region} gap={6} style={styles.region}>
            <Text preset="overline" role="heading" maxFontScale={MAX_CAPTION_SCALE}>
              {BODY_AREA_LABELS[region]}
            </Text>
            <Row gap={SPACING.sm} align="stretch" style={styles.cards}>
              {filmable
                .filter(({ area }) => getBodyRegion(area) === region)
                .map((exercise) => (
                  <FilmableCard
                    key={exercise.id}
                    exercise={exercise}
                    selectionNumber={selectedIds.indexOf(exercise.id) + 1}
                    {...handlers}
                  />
                ))}
            </Row>
          </Column>
        ))}
      </HorizontalList>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.lg, marginBottom: 0 },
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  scrollContent: { gap: CARD_GAP, paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  region: { marginRight: SPACING.sm },
  cards: { flexGrow: 1 },
  card: { borderRadius: RADII.tile },
  cardContent: { flexGrow: 1, gap: 2, padding: CARD_GAP, paddingRight: 6, paddingTop: SPACING.sm },
  cardName: { letterSpacing: -0.3 },
  cardButton: { position: 'absolute', top: 0, right: 0 },
});
