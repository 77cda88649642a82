import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CompactOverlay } from '@/components/CompactOverlay';
import { openSet } from '@/components/openSet';
import { getSetBadge } from '@/components/SetStatusBadge';
import { countFlags, type WorkoutSet } from '@/domain/log/workoutSet';
import type { WorkoutExercise } from '@/domain/log/workoutView';
import { Text } from '@/ui/content/Text';
import { Chevron } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { formatCount } from '@/ui/format/formatCount';
import { formatSetName } from '@/ui/format/formatSet';
import { Card, DividedList } from '@/ui/layout/Card';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { useLeadingFinding } from '../useLeadingFinding';

interface FilmedSet {
  set: WorkoutSet;
  setName: string;
}

function listFilmedSets({ rows }: WorkoutExercise): FilmedSet[] {
  return rows.flatMap((row) =>
    row.set && row.set.status !== 'logged' ? [{ set: row.set, setName: formatSetName(row) }] : [],
  );
}

function FilmedSetRow({ set, setName }: FilmedSet): ReactNode {
  const finding = useLeadingFinding(set);
  const badge = finding
    ? ({ status: 'flagged', label: finding.summary } as const)
    : getSetBadge(set);
  return (
    <Pressable
      aria-label={`${setName}: ${badge.label}`}
      onPress={() => openSet(set)}
      style={styles.row}
    >
      <Text preset="caption" maxFontScale={1.5} style={styles.setName}>
        {setName}
      </Text>
      <Column isFlexible>
        <StatusBadge {...badge} />
      </Column>
      <Chevron />
    </Pressable>
  );
}

interface FormCardProps {
  exerciseName: string;
  filmedSets: FilmedSet[];
}

function SetList({ filmedSets }: Pick<FormCardProps, 'filmedSets'>): ReactNode {
  return (
    <DividedList>
      {filmedSets.map((filmedSet) => (
        <FilmedSetRow key={filmedSet.set.id} {...filmedSet} />
      ))}
    </DividedList>
  );
}

function CueCard({
  exerciseName,
  filmedSets,
  set,
}: FormCardProps & { set: WorkoutSet }): ReactNode {
  const finding = useLeadingFinding(set);
  const { isLargeText } = useTheme();
  const hasOverlay = !useBreakpoints().isCompactWidth && !isLargeText;
  return (
    <Card style={styles.card}>
      <Row>
        <Column isFlexible>
          <Text preset="overline">{`Next time · ${exerciseName}`}</Text>
          <Text preset="title2" style={styles.cue}>
            {finding?.cue}
          </Text>
        </Column>
        {hasOverlay && finding && (
          <CompactOverlay setId={set.id} metric={finding.metric} width={124} height={124} />
        )}
      </Row>
      <SetList filmedSets={filmedSets} />
    </Card>
  );
}

function FormCard(props: FormCardProps): ReactNode {
  const flaggedSet = props.filmedSets.findLast(({ set }) => countFlags(set) > 0)?.set;
  if (flaggedSet) return <CueCard {...props} set={flaggedSet} />;
  return (
    <Card style={styles.card}>
      <Text preset="overline">{props.exerciseName}</Text>
      <SetList filmedSets={props.filmedSets} />
    </Card>
  );
}

/** Lists the filmed sets by exercise, under the cue of each exercise's latest flag. */
export function FormSection({ exercises }: { exercises: WorkoutExercise[] }): ReactNode {
  const setCount = exercises.flatMap(listFilmedSets).length;
  if (setCount === 0) return null;
  return (
    <>
      <SectionHeader title="Form" detail={`${formatCount(setCount, 'set')} filmed`} />
      <Column gap={CARD_GAP}>
        {exercises.map((entry) => {
          const filmedSets = listFilmedSets(entry);
          const { id, name } = entry.exercise;
          return (
            filmedSets.length > 0 && (
              <FormCard key={id} exerciseName={name} filmedSets={filmedSets} />
            )
          );
        })}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  cue: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  setName: { flexShrink: 0 },
});
