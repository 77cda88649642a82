import { ADDED_FAULT_MEASURES, CUED_FAULTS } from './addedFaultMeasures';
import { ANGLE_ERROR, DIFFERENCE_ERROR } from './angleMeasures';
import { SOURCES, type Clip, type Measure } from './clip';
import { COUNT_MEASURES } from './countMeasures';
import { CONFIRMED_CUES, CONTRADICTIONS, DEGRADED_MEASURES } from './degradedMeasures';
import {
  FALSE_ANGLE_MISMATCHES,
  FALSE_FLAGS,
  LABELED_FAULTS,
  LABELED_WORST_REPS,
  MEASURED_METRICS,
  FALSE_DETECTIONS,
  REP_COUNT,
} from './labelMeasures';
import { PAIR_MEASURES } from './pairMeasures';
import { EARLY_ENDS, FALSE_CUES, INVARIANCE_MEASURES } from './replayMeasures';

const MEASURES: readonly Measure[] = [
  REP_COUNT,
  FALSE_DETECTIONS,
  ...COUNT_MEASURES,
  FALSE_FLAGS,
  MEASURED_METRICS,
  LABELED_FAULTS,
  LABELED_WORST_REPS,
  ...ADDED_FAULT_MEASURES,
  ...DEGRADED_MEASURES,
  ...PAIR_MEASURES,
  ANGLE_ERROR,
  DIFFERENCE_ERROR,
  FALSE_CUES,
  CUED_FAULTS,
  CONFIRMED_CUES,
  CONTRADICTIONS,
  EARLY_ENDS,
  FALSE_ANGLE_MISMATCHES,
  ...INVARIANCE_MEASURES,
];

function formatTableRow(cells: readonly string[]): string {
  return `| ${cells.join(' | ')} |`;
}

/** A Markdown table with one column per source, followed by every miss. */
export function formatEvaluation(clips: readonly Clip[], titlePattern = /./): string {
  const sources = SOURCES.filter((source) => clips.some((clip) => clip.source === source));
  const header = ['Measure', 'Target', ...sources];
  const tableLines = [formatTableRow(header), formatTableRow(header.map(() => '---'))];
  const missLines: string[] = [];

  for (const { title, target, evaluate } of MEASURES) {
    if (!titlePattern.test(title)) continue;
    const cells = sources.map((source) => {
      const result = evaluate(clips.filter((clip) => clip.source === source));
      if (!result) return '–';
      if (result.misses.length > 0) {
        missLines.push('', `${title} (${source})`, ...result.misses.map((miss) => `- ${miss}`));
      }
      return result.isMet ? result.figure : `**${result.figure}, missed**`;
    });
    tableLines.push(formatTableRow([title, target, ...cells]));
  }
  return [...tableLines, ...missLines].join('\n');
}
