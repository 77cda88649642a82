import { router, useLocalSearchParams } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers-2';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useExercise } from '@/components/hooks/useExercise';
import { useSettings } from '@/components/hooks/useSettings';
import { useToday } from '@/components/hooks/useToday';
import { CAMERA_ANGLE_LABELS } from '@/exercises/labels';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { StillFigure } from '@/ui/figure/StillFigure';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { formatSet } from '@/ui/format/formatSet';
import { ListCard } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import {
  listComparableSets,
  type ComparableSet,
  type ComparableSets,
} from '@/useCases/filming/listComparableSets';
import { ComparableSetRow } from './ComparableSetRow';
import { MissingSetScreen } from './MissingSetScreen';
import { openComparison } from './navigation';
import { formatSetNumber } from './pairNames';
import { PositionLabel } from './PositionLabel';

const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 20;

interface CompareListProps {
  comparableSets: ComparableSets;
  isLoadingOlder: boolean;
  onShowOlder(): void;
}

function CompareList({ comparableSets, isLoadingOlder, onShowOlder }: CompareListProps): ReactNode {
  const { set, sameDaySets, otherDaySets, hasOlderSets } = comparableSets;
  const { exerciseId, profileId, cameraAngle } = set;
  const exercise = useExercise(exerciseId);
  const today = useToday();
  const subtitle = [
    formatSetNumber(comparableSets),
    formatSet(set, useSettings().unit),
    cameraAngle && CAMERA_ANGLE_LABELS[cameraAngle],
  ].join(' · ');
  const header = <NavigationBar leading="close" title={exercise.name} subtitle={subtitle} />;

  if (sameDaySets.length + otherDaySets.length === 0) {
    const filmSet = (): void =>
      router.replace({ pathname: '/framing', params: { exerciseId, cameraAngle } });
    return (
      <Screen header={header} footer={<Button label="Film a set" icon={Video} onPress={filmSet} />}>
        <MessageView
          icon={Layers}
          renderIllustration={
            profileId ? (size) => <StillFigure profileId={profileId} {...size} /> : undefined
          }
          title="Film another set to compare"
          message="This is your only analysed set of this exercise. Film the next from the same angle to see both best reps together."
        />
      </Screen>
    );
  }

  function renderSection(title: string, entries: ComparableSet[], hasDates: boolean): ReactNode {
    if (entries.length === 0) return null;
    const isApproximate = entries.every((entry) => entry.isApproximate);
    const isUniform = entries.every((entry) => entry.isApproximate === isApproximate);
    return (
      <>
        <Row canWrap justify="space-between" style={styles.sectionHeader}>
          <Text preset="headline" role="heading">
            {title}
          </Text>
          {isUniform && <PositionLabel isApproximate={isApproximate} />}
        </Row>
        <ListCard>
          {entries.map((entry) => (
            <ComparableSetRow
              key={entry.set.id}
              entry={entry}
              exercise={exercise}
              hasDate={hasDates}
              hasApproximateLabel={entry.isApproximate && !isUniform}
              onPress={() => openComparison(set.id, entry.set.id)}
            />
          ))}
        </ListCard>
      </>
    );
  }

  const dayTitle = set.localDate === today ? 'Today' : formatCalendarDate(set.localDate, today);
  return (
    <Screen header={header}>
      <Text preset="title1" role="heading">
        Compare with
      </Text>
      {renderSection(dayTitle, sameDaySets, false)}
      {renderSection('Other days', otherDaySets, true)}
      {hasOlderSets && (
        <Button
          isSmall
          variant="plain"
          label="Show older sets"
          isLoading={isLoadingOlder}
          onPress={onShowOlder}
          style={styles.olderButton}
        />
      )}
    </Screen>
  );
}

export function CompareListScreen(): ReactNode {
  const { setId } = useLocalSearchParams<{ setId: string }>();
  const [maxCount, setMaxCount] = useState(FIRST_PAGE_SIZE);
  const query = useAppQuery(
    ['comparableSets', setId, maxCount],
    (services) => listComparableSets(services, { setId, maxCount }),
    { isPreviousDataKept: true },
  );
  if (query.data === undefined)
    return <QueryFallback query={query} header={<NavigationBar leading="close" />} />;
  if (query.data === null) return <MissingSetScreen />;
  return (
    <CompareList
      comparableSets={query.data}
      isLoadingOlder={query.isPlaceholderData}
      onShowOlder={() => setMaxCount(maxCount + PAGE_SIZE)}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginTop: SPACING.lg, marginBottom: CARD_GAP, columnGap: SPACING.md },
  olderButton: { marginTop: SPACING.sm },
});
