import { createLiveAnalyzer } from '@/analysis/live/liveAnalyzer';
import { countReps } from '@/analysis/segmentation/detectReps';
import { summarizeHits, type Clip, type Measure } from './clip';
import { listGapSets, listPartialRepSets, type DegradedSet } from './degradedSets';

function createSameCountMeasure(
  title: string,
  minimumRate: number,
  listSets: (clip: Clip) => DegradedSet[],
): Measure {
  return {
    title,
    target: `${minimumRate * 100}% or more`,
    evaluate: (clips) =>
      summarizeHits(
        clips.flatMap((clip) =>
          listSets(clip).map(({ name, sequence }) => {
            const expected = clip.report.reps.length;
            const actual = countReps(sequence, clip.setup);
            return {
              isMiss: actual !== expected,
              description: `${name}: ${actual} reps; expected ${expected}`,
            };
          }),
        ),
        minimumRate,
      ),
  };
}

const LIVE_COUNT: Measure = {
  title: 'Live count at the end of the recording within one of the report’s',
  target: '99% or more',
  evaluate: (clips) =>
    summarizeHits(
      clips.map(({ name, sequence, setup, report }) => {
        const analyzer = createLiveAnalyzer({ ...setup, size: sequence });
        sequence.frames.forEach((frame) => analyzer.addFrame(frame));
        return {
          isMiss: Math.abs(analyzer.getRepCount() - report.reps.length) > 1,
          description: `${name}: ${analyzer.getRepCount()} reps; expected ${report.reps.length}`,
        };
      }),
      0.99,
    ),
};

export const COUNT_MEASURES: readonly Measure[] = [
  createSameCountMeasure(
    'Same rep count with the middle or last rep cut to 50% or 35% of its travel',
    0.95,
    listPartialRepSets,
  ),
  createSameCountMeasure('Same rep count after a gap of 0.3 to 1.5 s', 0.98, listGapSets),
  LIVE_COUNT,
];
