import { analyzeSequence } from '@/analysis/analyzeSequence';
import { createLiveAnalyzer, replayLiveCue } from '@/analysis/live/liveAnalyzer';
import type { SetReport } from '@/analysis/setReport';
import type { PoseSequence } from '@/pose/poseSequence';
import { getFlaggedMetrics, summarizeHits, summarizeMisses, type Clip, type Measure } from './clip';
import {
  dropFrames,
  mirrorSequence,
  resampleSequence,
  resizeSequence,
  rollSequence,
  slowSequence,
} from './sequenceTransforms';

export const FALSE_CUES: Measure = {
  title: 'Uniform sets with a live cue',
  target: '10% or fewer',
  evaluate: (clips) =>
    summarizeMisses(
      clips
        .filter((clip) => clip.isUniform)
        .map(({ name, sequence, setup }) => {
          const cue = replayLiveCue(sequence, setup);
          return {
            isMiss: cue !== null,
            description: `${name}: ${cue?.metric} at ${cue?.timeMs} ms`,
          };
        }),
      0.1,
    ),
};

function findSetEndMs({ sequence, setup }: Clip): number {
  const analyzer = createLiveAnalyzer({ ...setup, size: sequence });
  const lastFrame = sequence.frames.find((frame) => {
    analyzer.addFrame(frame);
    return analyzer.isSetFinished();
  });
  return lastFrame?.t ?? Infinity;
}

export const EARLY_ENDS: Measure = {
  title: 'Hands-free recordings stopped before the last rep ended',
  target: 'none',
  evaluate: (clips) =>
    summarizeMisses(
      clips.map((clip) => {
        const endMs = findSetEndMs(clip);
        const lastRepEndMs = clip.report.reps.at(-1)?.endMs ?? Infinity;
        return {
          isMiss: endMs < lastRepEndMs,
          description: `${clip.name}: stopped at ${endMs} ms`,
        };
      }),
      0,
    ),
};

function describeResult(report: SetReport): string {
  return `${report.reps.length} reps, flagged [${getFlaggedMetrics(report)}]`;
}

function createInvarianceMeasure(
  title: string,
  minimumRate: number,
  variants: Record<string, (sequence: PoseSequence, clip: Clip) => PoseSequence | undefined>,
): Measure {
  return {
    title: `Same rep count and flags ${title}`,
    target: minimumRate === 1 ? 'all' : `${minimumRate * 100}% or more`,
    evaluate: (clips) =>
      summarizeHits(
        clips.flatMap((clip) =>
          Object.entries(variants).flatMap(([variantName, transform]) => {
            const variant = transform(clip.sequence, clip);
            if (!variant) return [];
            const expected = describeResult(clip.report);
            const actual = describeResult(analyzeSequence(variant, clip.setup));
            return {
              isMiss: actual !== expected,
              description: `${clip.name} ${variantName}: ${actual}; expected ${expected}`,
            };
          }),
        ),
        minimumRate,
      ),
  };
}

export const INVARIANCE_MEASURES: readonly Measure[] = [
  createInvarianceMeasure('mirrored and at another resolution', 1, {
    mirrored: mirrorSequence,
    'at 3× the resolution': (sequence) => resizeSequence(sequence, 3),
  }),
  createInvarianceMeasure('at 24, 30 and 60 fps', 0.99, {
    'at 24 fps': (sequence) => resampleSequence(sequence, 24),
    'at 30 fps': (sequence) => resampleSequence(sequence, 30),
    'at 60 fps': (sequence) => resampleSequence(sequence, 60),
  }),
  createInvarianceMeasure('with the camera rolled ±15°', 0.99, {
    'rolled by 15°': (sequence) => rollSequence(sequence, 15),
    'rolled by −15°': (sequence) => rollSequence(sequence, -15),
  }),
  createInvarianceMeasure('in slow motion', 0.99, {
    'at half speed': (sequence) => slowSequence(sequence, 2),
    'at quarter speed': (sequence) => slowSequence(sequence, 4),
  }),
  createInvarianceMeasure('when the video is re-encoded and tracked again', 0.95, {
    're-encoded': (_, clip) => clip.reencodedSequence,
  }),
  createInvarianceMeasure('with a fifth of the frames dropped', 0.9, {
    'with dropped frames': (sequence) => dropFrames(sequence, 0.2),
  }),
];
