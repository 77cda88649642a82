import { roundValue } from '@/analysis/comparison/roundValue';
import { listRepValues, listUnmeasuredRepIndices } from '@/analysis/repValues';
import type { Rep, SetReport } from '@/analysis/setReport';
import { findMaximum } from '@/math/arrays';
import { computeMedian } from '@/math/statistics';
import { formatRepList } from './formatList';
import { formatValue } from './formatValue';
import { capitalizeText, composeText, emphasize, type RichText } from './richText';

/** Smaller differences are within the error of the speeds, so no rep is named. */
const MAX_EVEN_SLOWDOWN_PERCENT = 10;

/** Rounding two short lifts to tenths of a second moves their ratio by up to about this. */
const MAX_TIME_MISMATCH_PERCENT = 15;

export interface LiftSpeedSummary {
  fastestRepIndex: number;
  /** Null when the speeds were even. */
  slowestRepIndex: number | null;
  slowdownPercent: number;
  /** "Rep 5 was 42% slower than your fastest" */
  text: RichText;
  /** The lifting times, which unlike the percentages compare across sets. */
  detail: string;
}

/** The slower rep may also be shorter or longer. Its time is left out where it would seem to contradict. */
function formatLiftingTimes(
  reps: Rep[],
  fastestIndex: number,
  slowestIndex: number | null,
  slowdownPercent: number,
): string {
  const seconds = reps.map(
    ({ liftingTimeMs }) => liftingTimeMs && roundValue(liftingTimeMs / 1000, 'second'),
  );
  const [fastestSeconds, slowestSeconds] = [seconds[fastestIndex], seconds[slowestIndex ?? -1]];
  if (
    slowestIndex !== null &&
    fastestSeconds &&
    slowestSeconds &&
    slowestSeconds > fastestSeconds &&
    Math.abs(100 * (1 - fastestSeconds / slowestSeconds) - slowdownPercent) <=
      MAX_TIME_MISMATCH_PERCENT
  ) {
    return `The lift took ${formatValue(fastestSeconds, 'second')} on rep ${fastestIndex + 1} and ${formatValue(slowestSeconds, 'second')} on rep ${slowestIndex + 1}.`;
  }
  const medianSeconds = computeMedian(seconds.filter((value) => value !== null));
  return `A typical lift took ${formatValue(medianSeconds, 'second')}.`;
}

/** Returns null with fewer than two measured reps. */
export function summarizeLiftSpeed({ reps }: SetReport): LiftSpeedSummary | null {
  const percents = reps.map((rep) => rep.relativeSpeedPercent);
  const measured = listRepValues(percents);
  const fastest = findMaximum(measured, ({ value }) => value);
  const others = measured.filter((repValue) => repValue !== fastest).reverse();
  const slowest = findMaximum(others, ({ value }) => -value);
  if (!fastest || !slowest) return null;

  const slowdownPercent = 100 - slowest.value;
  const isEven = slowdownPercent <= MAX_EVEN_SLOWDOWN_PERCENT;
  const amount = formatValue(slowdownPercent, 'percent');
  const evenText =
    slowdownPercent === 0
      ? composeText`No slowdown`
      : composeText`Speed stayed within ${emphasize(amount)} of your fastest`;
  const unmeasuredIndices = listUnmeasuredRepIndices(percents);
  const omission = ` ${capitalizeText(formatRepList(unmeasuredIndices))} could not be timed.`;
  return {
    fastestRepIndex: fastest.repIndex,
    slowestRepIndex: isEven ? null : slowest.repIndex,
    slowdownPercent,
    text: isEven
      ? evenText
      : composeText`Rep ${slowest.repIndex + 1} was ${emphasize(`${amount} slower`)} than your fastest`,
    detail: `${formatLiftingTimes(reps, fastest.repIndex, isEven ? null : slowest.repIndex, slowdownPercent)}${unmeasuredIndices.length > 0 ? omission : ''}`,
  };
}
