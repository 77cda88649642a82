import { useMemo, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { listFlaggedRepIndices } from '@/analysis/repValues';
import type { SetReport } from '@/analysis/setReport';
import { useSetKeypoints } from '@/components/hooks/useSetQueries';
import { useSettings } from '@/components/hooks/useSettings';
import { useToday } from '@/components/hooks/useToday';
import type { FilmingSetup } from '@/domain/filmingSetup';
import type { Metric } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { createRepComparison, type MeasuredResult } from '@/figure/overlay/comparison';
import { createOverlaySource } from '@/figure/overlay/overlaySource';
import { getCueOutcome } from '@/reportText/cueOutcome';
import { listFacts } from '@/reportText/facts';
import { formatLead } from '@/reportText/lead';
import { getSetAnswer } from '@/reportText/setAnswer';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Screen } from '@/ui/layout/Screen';
import { SPACING } from '@/ui/theme/tokens';
import { openComparison } from '../compare/navigation';
import { ComparisonPanel } from '../comparison/ComparisonPanel';
import { describeComparison } from '../comparison/describeComparison';
import { RepStrip } from '../comparison/RepStrip';
import type { FilmedSet } from '../filmedSet';
import { ReportHeader } from '../ReportHeader';
import { ShareButton } from '../share/ShareButton';
import { VideoSection } from '../video/VideoSection';
import { BestSetCard } from './BestSetCard';
import { Checks } from './Checks';
import { CueOutcomeCard, NextCueCard } from './CueCards';
import { FactCard } from './FactCard';
import { Headline } from './Headline';
import { LiftSpeedCard } from './LiftSpeedCard';
import { RecordingNotices } from './RecordingNotices';
import { ReportActions } from './ReportActions';
import { ReportNotes } from './ReportNotes';
import { formatWeightChange, getSetNames } from './setNames';
import { useReportSelection } from './useReportSelection';

/** Screen's top padding, and the gap that keeps the last card of the answer clear of the footer. */
const ANSWER_MARGIN = SPACING.xs + SPACING.lg;
const MAX_ANSWER_HEIGHT = 720;

interface AnalyzedReportProps {
  filmedSet: FilmedSet;
  report: SetReport;
  initialMetric?: Metric;
  onCorrect(setup: FilmingSetup): void;
}

export function AnalyzedReport({
  filmedSet,
  report,
  initialMetric,
  onCorrect,
}: AnalyzedReportProps): ReactNode {
  const { set, setup, previousSet, referenceSet, videoUri } = filmedSet;
  const { profileId, cameraAngle } = setup;
  const profile = getProfile(profileId);
  const { unit } = useSettings();
  const today = useToday();
  const haptics = useHaptics();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [videoOffset, setVideoOffset] = useState(0);
  const selection = useReportSelection(report, initialMetric);
  const { comparison } = selection;

  const keypoints = useSetKeypoints(set);
  const sequence = keypoints.data;
  const source = useMemo(
    () => (sequence ? createOverlaySource(sequence, { profileId, cameraAngle }, report) : null),
    [sequence, profileId, cameraAngle, report],
  );

  const scrollTo = (y: number): void =>
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });

  function selectResult(result: MeasuredResult): void {
    haptics.playSelection();
    selection.selectResult(result);
    scrollTo(0);
    const nextComparison = createRepComparison(report, result);
    AccessibilityInfo.announceForAccessibility(describeComparison(profile, nextComparison));
  }

  function selectRep(repIndex: number): void {
    haptics.playSelection();
    selection.selectRep(repIndex);
    if (comparison.result.repValues[repIndex] === null && videoUri !== null) scrollTo(videoOffset);
  }

  // An open sheet would be lost when the fallback is replaced.
  const shareButton = !keypoints.isPending && (
    <ShareButton filmedSet={filmedSet} report={report} source={source} />
  );
  const header = (
    <ReportHeader filmedSet={filmedSet} onCorrect={onCorrect} shareButton={shareButton} />
  );
  if (keypoints.isPending) return <QueryFallback query={keypoints} header={header} />;

  const setNames = getSetNames(filmedSet, unit);
  const answer = getSetAnswer(report, setup);
  // A fault tends to come in the last reps, which a recording that was cut short can lack.
  const outcome =
    previousSet && !set.isRecordingCutShort
      ? getCueOutcome(profile, previousSet.report, report)
      : null;
  const outcomeCard = previousSet && outcome && (
    <CueOutcomeCard
      outcome={outcome}
      weightChange={formatWeightChange(previousSet.set, set, unit)}
    />
  );
  // The outcome's title repeats the cue, so a cue that stays the same needs no card of its own.
  const newCue = answer.cue === outcome?.cue ? null : answer.cue;
  const answerHeight = Math.min(MAX_ANSWER_HEIGHT, viewportHeight - ANSWER_MARGIN);
  return (
    <Screen
      scrollRef={scrollRef}
      onViewportResize={setViewportHeight}
      header={header}
      footer={<ReportActions filmedSet={filmedSet} />}
    >
      <View style={source && { minHeight: Math.max(0, answerHeight) }}>
        <Headline {...formatLead(report, setup, selection.subject, setNames)} />
        {source && <ComparisonPanel source={source} comparison={comparison} videoUri={videoUri} />}
        {report.reps.length > 1 && (
          <RepStrip
            profile={profile}
            report={report}
            comparison={comparison}
            onSelect={selectRep}
          />
        )}
        {newCue === null ? outcomeCard : <NextCueCard cue={newCue} />}
        <RecordingNotices
          profile={profile}
          report={report}
          isRecordingCutShort={set.isRecordingCutShort}
        />
      </View>
      {newCue !== null && outcomeCard}
      <LiftSpeedCard report={report} />
      {listFacts(report).map((fact) => (
        <FactCard key={fact.result.metric} fact={fact} />
      ))}
      {referenceSet && (
        <BestSetCard
          profile={profile}
          report={report}
          liftingTimesMs={referenceSet.liftingTimesMs}
          setNames={setNames}
          isToday={set.localDate === today}
          onOpen={() => openComparison(set.id, referenceSet.set.id)}
        />
      )}
      <Checks
        report={report}
        setup={setup}
        referenceName={setNames.referenceName}
        onSelect={selectResult}
      />
      <View onLayout={({ nativeEvent }) => setVideoOffset(nativeEvent.layout.y)}>
        <VideoSection
          filmedSet={filmedSet}
          flaggedRepIndices={listFlaggedRepIndices(report, comparison.result.metric)}
          seekRequest={selection.seekRequest}
        />
      </View>
      <ReportNotes filmedSet={filmedSet} profile={profile} report={report} />
    </Screen>
  );
}
