import path from 'node:path';

import { analyzeSequence } from '@/analysis/analyzeSequence';
import { findAngleMismatch } from '@/analysis/cameraAngle';
import { replayLiveCue } from '@/analysis/live/liveAnalyzer';
import type { Cue, MetricResult, SetReport } from '@/analysis/setReport';
import { decodeKeypoints, encodeKeypoints } from '@/database/keypointRecord';
import type { CameraAngle, AnalysisSetup } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import { formatMetricNote, formatMetricSentence, formatReason } from '@/reportText/metricText';
import { toPlainText } from '@/reportText/richText';
import { trackVideoFile } from '../video/trackVideoFile';
import { readKeypointFile } from './readKeypointFile';

export interface FileReport extends SetReport {
  metrics: (MetricResult & { reason: string | null; text: string; note: string | null })[];
  /** The cue that live analysis produces for this recording, or null. */
  cue: Cue | null;
  /** The detected angle when the body is clearly not at the given one; otherwise null. */
  angleMismatch: CameraAngle | null;
}

/** Reads a .json file as keypoints and tracks any other file as a video. */
function loadSequence(
  filePath: string,
  setup: AnalysisSetup,
  onProgress?: (fraction: number) => void,
): Promise<PoseSequence> {
  return path.extname(filePath).toLowerCase() === '.json'
    ? readKeypointFile(filePath)
    : trackVideoFile(filePath, setup, { onProgress });
}

export async function analyzeFile(
  filePath: string,
  setup: AnalysisSetup,
  onProgress?: (fraction: number) => void,
): Promise<FileReport> {
  // The app analyzes keypoints at their stored precision, which can decide a close tie between reps.
  const sequence = decodeKeypoints(
    encodeKeypoints(await loadSequence(filePath, setup, onProgress)),
  );
  const report = analyzeSequence(sequence, setup);
  return {
    ...report,
    metrics: report.metrics.map((result) => ({
      ...result,
      reason: formatReason(result, setup),
      text: toPlainText(formatMetricSentence(report, result, setup)),
      note: formatMetricNote(result),
    })),
    cue: replayLiveCue(sequence, setup),
    angleMismatch: findAngleMismatch(sequence, setup),
  };
}
