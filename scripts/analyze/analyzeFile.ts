import path from 'node:path';

import { analyzeSequence } from '@/analysis/analyzeSequence';
import { findAngleMismatch } from '@/analysis/cameraAngle';
import { compareSets } from '@/analysis/comparison/compareSets';
import { summarizeSet, type SetSummary } from '@/analysis/comparison/setSummary';
import { replayLiveCue } from '@/analysis/live/liveAnalyzer';
import { listFlaggedRepIndices, listMetricResults } from '@/analysis/repValues';
import type { Cue, MetricResult, SetMetricComparison, SetReport } from '@/analysis/setReport';
import { decodeKeypoints, encodeKeypoints } from '@/database/keypointRecord';
import type { CameraAngle, AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import type { PoseSequence } from '@/pose/poseSequence';
import { formatMetricNote, formatMetricSentence, formatReason } from '@/reportText/metricText';
import { toPlainText } from '@/reportText/richText';
import { formatSetComparisonSentence } from '@/reportText/setComparisonText';
import { trackVideoFile } from '../video/trackVideoFile';
import { readKeypointFile } from './readKeypointFile';

interface FileOptions {
  /** A file with an earlier set of the same session. */
  referencePath?: string;
  /** Is called once for each file. */
  createProgressListener?(): (fraction: number) => void;
}

interface FileSetComparison extends NonNullable<SetReport['setComparison']> {
  metrics: (SetMetricComparison & { text: string })[];
}

export interface FileReport extends SetReport {
  /** flaggedRepIndices and `text` also cover the metric's furtherResults. */
  metrics: (MetricResult & { reason: string | null; text: string; note: string | null })[];
  /** Its referenceSetId is referencePath. Null without one. */
  setComparison: FileSetComparison | null;
  /** The cue that live analysis produces for this recording, or null. */
  cue: Cue | null;
  /** The detected angle when the body is clearly not at the given one; otherwise null. */
  angleMismatch: CameraAngle | null;
}

/** Reads a .json file as keypoints and tracks any other file as a video. */
async function loadSequence(
  filePath: string,
  setup: AnalysisSetup,
  { createProgressListener }: FileOptions,
): Promise<PoseSequence> {
  const sequence = await (path.extname(filePath).toLowerCase() === '.json'
    ? readKeypointFile(filePath)
    : trackVideoFile(filePath, setup, { onProgress: createProgressListener?.() }));
  // The app analyzes keypoints at their stored precision, which can decide a close tie between reps.
  return decodeKeypoints(encodeKeypoints(sequence));
}

/** A set without a summary has no position, and no metric to compare. */
function compareWithReference(
  reference: SetSummary | null,
  current: SetSummary | null,
  { profileId }: AnalysisSetup,
): Omit<FileSetComparison, 'referenceSetId'> {
  if (!reference || !current) return { isSamePosition: false, metrics: [] };
  const comparison = compareSets(reference, current);
  const setNames = { referenceName: 'the reference set', weightText: null };
  const metrics = comparison.metrics.map((metric) => ({
    ...metric,
    text: toPlainText(formatSetComparisonSentence(getProfile(profileId), metric, setNames)),
  }));
  return { ...comparison, metrics };
}

export async function analyzeFile(
  filePath: string,
  setup: AnalysisSetup,
  options: FileOptions = {},
): Promise<FileReport> {
  const { referencePath } = options;
  const reference =
    referencePath === undefined
      ? null
      : summarizeSet(await loadSequence(referencePath, setup, options), setup);
  const sequence = await loadSequence(filePath, setup, options);
  const cue = replayLiveCue(sequence, { ...setup, references: reference ? [reference] : [] });
  const report = analyzeSequence(sequence, { ...setup, cue });
  return {
    ...report,
    metrics: report.metrics.map((result) => ({
      ...result,
      flaggedRepIndices: listFlaggedRepIndices(report, result.metric),
      reason: formatReason(result, setup),
      text: listMetricResults(report, result.metric)
        .map((metricResult) => toPlainText(formatMetricSentence(report, metricResult, setup)))
        .join(' '),
      note: formatMetricNote(result),
    })),
    setComparison:
      referencePath === undefined
        ? null
        : {
            referenceSetId: referencePath,
            ...compareWithReference(reference, summarizeSet(sequence, setup), setup),
          },
    cue,
    angleMismatch: findAngleMismatch(sequence, setup),
  };
}
