import { format } from 'date-fns';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toDate } from '@/domain/localDate';
import { SOURCE_LABELS } from '@/logImport/labels';
import { listOpenQuestions, type Answers, type ResolvedLog } from '@/logImport/resolveLog';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { formatCount, selectPlural } from '@/ui/format/formatCount';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { CARD_GAP } from '@/ui/theme/tokens';
import type { ExerciseMatch } from '@/useCases/logImport/resolveMatches';
import type { ImportReview } from '@/useCases/logImport/reviewImport';
import type { ImportReviewStep, ReviewPage } from '../transferStep';
import type { TransferFlow } from '../useTransferFlow';
import { ExerciseChooser } from './ExerciseChooser';
import { ImportFindings } from './ImportFindings';
import { ImportQuestions } from './ImportQuestions';
import { MatchList } from './MatchList';
import { SkippedLineList } from './SkippedLineList';
import { StatRow } from './StatRow';

const QUESTION_PROMPTS: Record<keyof Answers, string> = {
  weightUnit: 'Choose kg or lb',
  dateOrder: 'Choose the date',
  distanceUnit: 'Choose km or miles',
};

function formatDateRange({ workouts }: ResolvedLog): string | undefined {
  const dates = [workouts[0], workouts.at(-1)].map(
    (workout) => workout && format(toDate(workout.localDate), 'd MMM yyyy'),
  );
  return dates[0] === dates[1] ? dates[0] : dates.join(' – ');
}

function formatImportLabel({ newWorkoutCount, newSetCount }: ImportReview): string {
  return `Import ${newWorkoutCount > 0 ? formatCount(newWorkoutCount, 'workout') : formatCount(newSetCount, 'set')}`;
}

function NothingNewView({ review }: { review: ImportReview }): ReactNode {
  const { workouts, skippedLines } = review.log;
  if (workouts.length > 0) {
    const subject =
      workouts.length > 1
        ? `All ${formatCount(workouts.length, 'workout')} in this file are`
        : 'The workout in this file is';
    return (
      <MessageView
        icon={CheckCheck}
        iconColor="accent"
        title="Nothing new"
        message={`${subject} already in your log.`}
      />
    );
  }
  const cause =
    skippedLines.length > 0
      ? 'None of its lines holds a set that can be read.'
      : 'It has a header and nothing below it.';
  return (
    <MessageView
      icon={FileX}
      iconColor="flagged"
      title="No sets in this file"
      message={`${cause} Export it again.`}
    />
  );
}

export function ImportReviewView({
  step,
  flow,
}: {
  step: ImportReviewStep;
  flow: TransferFlow;
}): ReactNode {
  const { review, page, choosingMatch, isUpdating } = step;
  const { log, answers, matches, changedMatches, newWorkoutCount, newSetCount } = review;
  const openPage = (nextPage: ReviewPage): void => flow.showStep({ ...step, page: nextPage });

  if (page === 'skipped') return <SkippedLineList lines={log.skippedLines} onBack={flow.goBack} />;
  if (page !== 'overview') {
    const changeMatch = ({ source }: ExerciseMatch, exerciseId: string | null): Promise<void> =>
      flow.changeReview(
        { ...step, choosingMatch: undefined },
        { changedMatches: { ...changedMatches, [source.key]: exerciseId } },
      );
    // The list stays mounted, so that it keeps its rows and its scroll position.
    return (
      <>
        <View style={choosingMatch ? styles.hidden : styles.fill}>
          <MatchList
            matches={matches}
            isListingNew={page === 'new'}
            onChoose={(match) => flow.showStep({ ...step, choosingMatch: match })}
            onKeepOwn={(match) => changeMatch(match, null)}
            onBack={flow.goBack}
          />
        </View>
        {choosingMatch && (
          <ExerciseChooser
            label={choosingMatch.label}
            exercises={review.exercises}
            onChoose={({ id }) => changeMatch(choosingMatch, id)}
            onBack={flow.goBack}
          />
        )}
      </>
    );
  }

  const [openQuestion] = listOpenQuestions(log, answers);
  const hasKnownDates = !log.questions.dateOrder || answers.dateOrder !== undefined;
  const header = (
    <NavigationBar
      title={`Import from ${SOURCE_LABELS[log.source]}`}
      subtitle={hasKnownDates ? formatDateRange(log) : undefined}
      leading="close"
      onLeadingPress={flow.close}
    />
  );

  // The other order of day and month may still give new workouts, so that question stays.
  if (newSetCount === 0 && (!log.questions.dateOrder || log.workouts.length === 0)) {
    return (
      <Screen
        header={header}
        footer={
          <>
            {log.workouts.length > 0 ? (
              <Button label="Done" onPress={flow.close} />
            ) : (
              <Button label="Choose another file" onPress={flow.chooseFile} />
            )}
            {log.skippedLines.length > 0 && (
              <Button
                label={`See ${formatCount(log.skippedLines.length, 'skipped line')}`}
                variant="tonal"
                onPress={() => openPage('skipped')}
              />
            )}
          </>
        }
      >
        <NothingNewView review={review} />
      </Screen>
    );
  }

  const prefix = newWorkoutCount < log.workouts.length ? 'new ' : '';
  return (
    <Screen
      header={header}
      contentStyle={styles.content}
      footer={
        <Button
          label={
            openQuestion
              ? QUESTION_PROMPTS[openQuestion]
              : newSetCount > 0
                ? formatImportLabel(review)
                : 'Nothing new'
          }
          isDisabled={openQuestion !== undefined || newSetCount === 0}
          isLoading={isUpdating && !openQuestion}
          onPress={() => flow.startImport(step)}
        />
      }
    >
      <StatRow
        stats={[
          { value: newWorkoutCount, label: prefix + selectPlural(newWorkoutCount, 'workout') },
          { value: newSetCount, label: prefix + selectPlural(newSetCount, 'set') },
          { value: matches.length, label: selectPlural(matches.length, 'exercise') },
        ]}
      />
      <ImportQuestions
        review={review}
        onAnswer={(answer) => flow.changeReview(step, { answers: { ...answers, ...answer } })}
      />
      <ImportFindings review={review} onOpen={openPage} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
