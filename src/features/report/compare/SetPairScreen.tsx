import { useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers-2';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useExercise } from '@/components/hooks/useExercise';
import { useSetKeypoints } from '@/components/hooks/useSetQueries';
import { useSettings } from '@/components/hooks/useSettings';
import { useToday } from '@/components/hooks/useToday';
import { preventBreaks, StyledText } from '@/ui/content/StyledText';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { LoadingView, QueryFallback } from '@/ui/feedback/QueryFallback';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Column } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { getSetPair, type PairedSet, type SetPair } from '@/useCases/filming/getSetPair';
import { listDifferenceRows } from './differenceRows';
import { DifferenceTable } from './DifferenceTable';
import { MissingSetScreen } from './MissingSetScreen';
import { returnToCompareList } from './navigation';
import { formatPairHeadline } from './pairHeadline';
import { formatApproximationCause, getPairNames } from './pairNames';
import { createPairSource, type PairSource } from './pairScene';
import { PairStage } from './PairStage';
import { PositionLabel } from './PositionLabel';
import { StageNotice } from './StageNotice';

/** Returns undefined while the keypoints load, and null when they are missing or unreadable. */
function usePairSource({ set, setup, report }: PairedSet): PairSource | null | undefined {
  const { data: sequence, isPending } = useSetKeypoints(set);
  const source = useMemo(
    () => (sequence ? createPairSource(sequence, setup, report) : null),
    [sequence, setup, report],
  );
  return isPending ? undefined : source;
}

function SetPairView({ pair }: { pair: SetPair }): ReactNode {
  const { set } = pair.current;
  const exerciseName = useExercise(set.exerciseId).name;
  const names = getPairNames(pair, useSettings().unit, useToday());
  const haptics = useHaptics();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [selectedRowId, setSelectedRowId] = useState<string | null>(null);
  const rows = useMemo(() => listDifferenceRows(pair), [pair]);
  const reference = usePairSource(pair.reference);
  const current = usePairSource(pair.current);
  const sources = useMemo(
    () => reference && current && { reference, current },
    [reference, current],
  );

  const headline = formatPairHeadline(pair, preventBreaks(names.qualifier));
  const row = rows.find(({ id }) => id === (selectedRowId ?? headline.rowId));
  // On a small screen the selected row is out of view, so the header says what the figure measures.
  const measuredRow = rows.find(({ measure }) => measure === row?.measure);
  const subtitle = measuredRow ? `${measuredRow.title} · best reps` : 'Best rep of each set';
  const header = <NavigationBar title={exerciseName} subtitle={subtitle} />;
  if (sources === undefined)
    return (
      <Screen scrollRef={scrollRef} header={header}>
        <LoadingView />
      </Screen>
    );

  function selectRow(rowId: string): void {
    haptics.playSelection();
    setSelectedRowId(rowId);
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }
  const notes = [
    sources &&
      rows.length > 0 &&
      'Tap a line to measure it on the best reps, which can differ from the typical ones.',
    pair.differences.length === 0
      ? 'To compare positions, film both sets from the same angle with your whole body in view.'
      : 'Checks that were not seen in both sets are left out.',
    pair.isApproximate && 'An approximate comparison is never flagged.',
  ];
  return (
    <Screen
      scrollRef={scrollRef}
      header={header}
      footer={
        <Button
          label="Choose another set"
          icon={Layers}
          onPress={() => returnToCompareList(set.id)}
        />
      }
    >
      <Column gap={SPACING.xs}>
        <StyledText preset="title2" role="heading" text={headline.text} />
        <PositionLabel isApproximate={pair.isApproximate} cause={formatApproximationCause(pair)} />
      </Column>
      {sources ? (
        <PairStage pair={pair} sources={sources} names={names} row={row} />
      ) : (
        <StageNotice
          icon={PersonStanding}
          message="The tracked movement of one set is missing, so the reps cannot be drawn."
          style={styles.block}
        />
      )}
      {rows.length > 0 && (
        <DifferenceTable
          rows={rows}
          names={names}
          selectedRowId={row?.id}
          onSelect={sources ? selectRow : undefined}
        />
      )}
      <Text preset="caption" style={styles.block}>
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Screen>
  );
}

export function SetPairScreen(): ReactNode {
  const { setId, referenceSetId } = useLocalSearchParams<{
    setId: string;
    referenceSetId: string;
  }>();
  const query = useAppQuery(['setPair', setId, referenceSetId], (services) =>
    getSetPair(services, { setId, referenceSetId }),
  );
  if (query.data === undefined) return <QueryFallback query={query} header={<NavigationBar />} />;
  return query.data ? <SetPairView pair={query.data} /> : <MissingSetScreen />;
}

const styles = StyleSheet.create({ block: { marginTop: SPACING.md } });
