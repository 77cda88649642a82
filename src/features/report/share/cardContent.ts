import { listComparedPoseResults, listResults } from '@/analysis/repValues';
import type { SetReport } from '@/analysis/setReport';
import { listFacts } from '@/reportText/facts';
import { formatValue } from '@/reportText/formatValue';
import { haveAllRepsMatched } from '@/reportText/headline';
import { summarizeLiftSpeed } from '@/reportText/liftSpeed';
import { capitalizeText } from '@/reportText/richText';
import { listSetFlags } from '@/reportText/setFinding';

export type RepState = 'ok' | 'flagged' | 'unmeasured';

export interface CardStatistic {
  value: string;
  label: string;
}

const MAX_STATISTIC_COUNT = 3;

export function listRepStates(report: SetReport): RepState[] {
  const poseResults = listComparedPoseResults(report);
  return report.reps.map(({ index }) => {
    if (listResults(report).some(({ flaggedRepIndices }) => flaggedRepIndices.includes(index)))
      return 'flagged';
    return poseResults.some(({ repValues }) => repValues[index] !== null) ? 'ok' : 'unmeasured';
  });
}

function getRepStatistic(report: SetReport): CardStatistic {
  const repCount = report.reps.length;
  const flaggedCount = listRepStates(report).filter((state) => state === 'flagged').length;
  if (flaggedCount > 0) return { value: `${flaggedCount} of ${repCount}`, label: 'Reps flagged' };
  if (listSetFlags(report).length > 0) return { value: 'Flagged', label: 'Against best set' };
  if (haveAllRepsMatched(report)) {
    return { value: repCount === 2 ? 'Both' : `All ${repCount}`, label: 'Reps matched' };
  }
  return { value: String(repCount), label: repCount === 1 ? 'Rep filmed' : 'Reps filmed' };
}

/** Returns the figures along the bottom of a set's card: its reps, a fact and the slowdown. */
export function listCardStatistics(report: SetReport): CardStatistic[] {
  const speed = summarizeLiftSpeed(report);
  const speedStatistics = speed
    ? [{ value: formatValue(speed.slowdownPercent, 'percent'), label: 'Slowdown' }]
    : [];
  const factStatistics = listFacts(report)
    .slice(0, MAX_STATISTIC_COUNT - 1 - speedStatistics.length)
    .map(({ position, repCount, measuredRepCount }) => ({
      value: `${repCount} of ${measuredRepCount}`,
      label: capitalizeText(position),
    }));
  return [getRepStatistic(report), ...factStatistics, ...speedStatistics];
}
