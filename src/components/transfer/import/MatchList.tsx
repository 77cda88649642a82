import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercises/ExerciseThumbnail';
import { findBuiltInExercise } from '@/exercises/library/builtInExercises';
import { LOGGING_MODE_LABELS } from '@/exercises/library/labels';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { Pressable } from '@/ui/controls/Pressable';
import { formatCount } from '@/ui/format/formatCount';
import { CardSlice } from '@/ui/layout/CardSlice';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Column, Row } from '@/ui/layout/Stack';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { ExerciseMatch } from '@/useCases/logImport/resolveMatches';

interface MatchRowProps {
  match: ExerciseMatch;
  isOpen: boolean;
  onToggle(): void;
  onChoose(): void;
  onKeepOwn(): void;
}

function MatchRow({ match, isOpen, onToggle, onChoose, onKeepOwn }: MatchRowProps): ReactNode {
  const { label, setCount, exercise, isNew } = match;
  const { isLargeText } = useTheme();
  return (
    <>
      <Pressable aria-expanded={isOpen} onPress={onToggle} style={styles.row}>
        {!isLargeText && <ExerciseThumbnail exercise={exercise} size={44} />}
        <Column isFlexible>
          <Text preset="label">{label}</Text>
          <Text preset="caption">
            <Text preset="caption" color="accent">
              {isNew ? `New · ${LOGGING_MODE_LABELS[exercise.loggingMode]}` : `→ ${exercise.name}`}
            </Text>
            {` · ${formatCount(setCount, 'set').replace(' ', '\u00a0')}`}
          </Text>
        </Column>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      </Pressable>
      {isOpen && (
        <Row canWrap gap={SPACING.sm} style={styles.actions}>
          <Button isSmall label="Choose exercise" style={styles.action} onPress={onChoose} />
          {findBuiltInExercise(exercise.id) && (
            <Button
              isSmall
              label="Make it my own"
              variant="tonal"
              style={styles.action}
              onPress={onKeepOwn}
            />
          )}
        </Row>
      )}
    </>
  );
}

interface MatchListProps {
  matches: ExerciseMatch[];
  isListingNew: boolean;
  onChoose(match: ExerciseMatch): void;
  onKeepOwn(match: ExerciseMatch): void;
  onBack(): void;
}

export function MatchList({
  matches,
  isListingNew,
  onChoose,
  onKeepOwn,
  onBack,
}: MatchListProps): ReactNode {
  // The rows are fixed when the page opens, so that a changed one stays in view.
  const [keys] = useState(
    () =>
      new Set(
        matches.filter(({ isNew }) => isNew === isListingNew).map(({ source }) => source.key),
      ),
  );
  const [openKey, setOpenKey] = useState<string | null>(null);
  const rows = matches.filter(({ source }) => keys.has(source.key));

  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationBar
          title={isListingNew ? 'New exercises' : 'Matched exercises'}
          onLeadingPress={onBack}
        />
      }
      footer={<Button label="Done" onPress={onBack} />}
    >
      <FlatList
        data={rows}
        keyExtractor={({ source }) => source.key}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.introduction}>
            {isListingNew
              ? 'These become your own exercises. Tap one to file it under an exercise from the library instead.'
              : 'Tap a name to change where its sets go.'}
          </Text>
        }
        renderItem={({ item: match, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
            <MatchRow
              match={match}
              isOpen={match.source.key === openKey}
              onToggle={() => setOpenKey(match.source.key === openKey ? null : match.source.key)}
              onChoose={() => onChoose(match)}
              onKeepOwn={() => onKeepOwn(match)}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xxl },
  introduction: { marginTop: SPACING.xs, marginBottom: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  actions: { paddingBottom: SPACING.md },
  action: { flexGrow: 1 },
});
