import { listResults } from '@/analysis/repValues';
import type { MetricResult, SetReport } from '@/analysis/setReport';
import type { AnalysisSetup } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { formatRepSentence } from '@/reportText/changeSentence';
import { listFacts } from '@/reportText/facts';
import { summarizeLiftSpeed } from '@/reportText/liftSpeed';
import { formatMetricNote, formatMetricSentence } from '@/reportText/metricText';
import { toPlainText } from '@/reportText/richText';
import { getSetAnswer } from '@/reportText/setAnswer';

/*
 * Reads each sentence of a report as a lifter would, and tests its claims against the values. It
 * parses the text, and shares no arithmetic with the formatters.
 */

/** Maps a description of each claim to whether it is true. */
type Claims = Record<string, boolean>;

const NUMBER = '(−?[\\d.]+)(?:°|%| s\\b)';
const REP_LIST = /[Rr]eps? (\d+(?:(?:, | and | to )\d+)*)/;
const EPSILON = 1e-6;

function parseNumbers(text: string, pattern: string): number[] | null {
  const match = new RegExp(pattern).exec(text);
  return match && match.slice(1).map((group) => Number(group.replace('−', '-')));
}

function parseRepIndices(text: string): number[] {
  return (REP_LIST.exec(text)?.[1] ?? '').split(/, | and /).flatMap((item) => {
    const [first = 0, last = first] = item.split(' to ').map(Number);
    return item ? Array.from({ length: last - first + 1 }, (_, offset) => first + offset - 1) : [];
  });
}

const isEqual = (first = NaN, second = NaN): boolean => Math.abs(first - second) < EPSILON;
const listValues = (result: MetricResult): number[] =>
  result.repValues.filter((value) => value !== null);

function isSpreadWithinTolerance(result: MetricResult): boolean {
  const [min, max] = [Math.min(...listValues(result)), Math.max(...listValues(result))];
  const spread = result.unit === 'second' ? (100 * (max - min)) / min : max - min;
  return Math.round(spread) <= Math.round(result.tolerance);
}

function checkChange(text: string, report: SetReport, result: MetricResult): Claims {
  const [fromValue, toValue] = parseNumbers(text, `\\(${NUMBER} → ${NUMBER}\\)`) ?? [];
  if (fromValue === undefined || toValue === undefined) return {};
  const [repNumber = 0, otherNumber = 0] = parseNumbers(text, '[Rr]ep (\\d+).* rep (\\d+)') ?? [];
  return {
    'the difference': isEqual(parseNumbers(text, NUMBER)?.[0], Math.abs(toValue - fromValue)),
    'the rep’s value': result.repValues[repNumber - 1] === toValue,
    'the other rep’s value': result.repValues[otherNumber - 1] === fromValue,
    '"your best"':
      !text.includes('your best') ||
      (otherNumber - 1 === report.bestRepIndex &&
        !result.flaggedRepIndices.includes(otherNumber - 1)),
  };
}

function checkSpread(text: string, result: MetricResult): Claims {
  const values = listValues(result);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const range = parseNumbers(text, `${NUMBER} to ${NUMBER}`);
  const [size] = parseNumbers(text, `stayed within ${NUMBER}`) ?? [];
  const [limit, typical] = parseNumbers(text, `more than ${NUMBER} .* typical ${NUMBER}`) ?? [];
  const isWithinLimit = (value: number): boolean =>
    Math.abs(value - (typical ?? 0)) <=
    (limit ?? 0) *
      (result.unit === 'second' && text.includes('% from') ? (typical ?? 0) / 100 : 1) +
      EPSILON;
  const isComplete = values.length === result.repValues.length;
  return {
    'the range': !range || (range[0] === min && range[1] === max),
    'the size of the spread': size === undefined || isEqual(size, max - min),
    '"stayed within"': size === undefined || isSpreadWithinTolerance(result),
    'a reason for a wide spread': isSpreadWithinTolerance(result) || text.includes('Not flagged:'),
    'the distance from the typical rep':
      limit === undefined ||
      (text.includes('worse than')
        ? [min, max].some(isWithinLimit)
        : [min, max].every(isWithinLimit)),
    '"every rep"': !text.includes('every rep') || (isComplete && min === max),
    'the count of measured reps': isComplete || text.includes(`the ${values.length} measured reps`),
    '"outside your feet"': !text.includes('outside your feet') || max <= 0,
  };
}

function checkMetricSentence(text: string, report: SetReport, result: MetricResult): Claims {
  const { state, metric, unit, worstValue, tolerance } = result;
  const isConsistency = metric === 'consistency';
  return {
    'a sentence': text !== '' && !/NaN|undefined|null|Infinity/.test(text),
    'what a percentage is of': unit !== 'percent' || !text.includes('%') || text.includes('% of '),
    'a reason for a wide variation':
      !isConsistency ||
      state !== 'ok' ||
      (worstValue ?? 0) <= tolerance ||
      text.includes('Not flagged:'),
    ...checkChange(text, report, result),
    ...(state === 'ok' && !isConsistency ? checkSpread(text, result) : {}),
  };
}

function checkNote(text: string, { repValues }: MetricResult): Claims {
  const unmeasuredIndices = repValues.flatMap((value, index) => (value === null ? index : []));
  return { 'the unmeasured reps': parseRepIndices(text).join() === unmeasuredIndices.join() };
}

function checkHeadline(text: string, report: SetReport): Claims {
  if (report.headlineMetric) {
    const flaggedResults = listResults(report).filter(
      ({ metric }) => metric === report.headlineMetric,
    );
    const flaggedIndices = report.reps
      .map(({ index }) => index)
      .filter((index) => flaggedResults.some((result) => result.flaggedRepIndices.includes(index)));
    const namedIndices = parseRepIndices(text);
    return {
      'the flagged reps': namedIndices.length > 0 && namedIndices.join() === flaggedIndices.join(),
    };
  }
  const isMatchClaimed = text.includes('matched');
  if (!isMatchClaimed && !/no flags/i.test(text)) return {};
  const results = report.metrics.filter(
    ({ state, metric }) => state === 'ok' && metric !== 'tempo' && metric !== 'consistency',
  );
  const formResults = results.filter(({ metric }) => metric !== 'footing' && metric !== 'headNeck');
  const [statedCount] = parseNumbers(text, '(\\d+) (?:measured )?reps') ?? [];
  const measuredReps = report.reps.filter(({ index }) =>
    formResults.some(({ repValues }) => repValues[index] !== null),
  );
  const allResults = [...report.metrics, ...(report.setComparison?.metrics ?? [])];
  return {
    'no flag': allResults.every(({ state }) => state !== 'flagged'),
    'no partial rep': report.reps.every((rep) => !rep.isPartial),
    'a measured position': formResults.length > 0,
    'spreads within tolerance': !isMatchClaimed || results.every(isSpreadWithinTolerance),
    'the count of reps': statedCount === undefined || statedCount === measuredReps.length,
    'every rep measured':
      !isMatchClaimed ||
      text.includes('measured') ||
      results.every(({ repValues }) => !repValues.includes(null)),
  };
}

function checkSpeed(text: string, { reps }: SetReport): Claims {
  const percents = reps.flatMap((rep) => rep.relativeSpeedPercent ?? []);
  const [repIndex] = parseRepIndices(text);
  const minPercent = Math.min(...percents);
  return {
    'a fastest rep at 100%': Math.max(...percents) === 100,
    'the slowdown': (parseNumbers(text, NUMBER)?.[0] ?? 0) === 100 - minPercent,
    'the slowest rep':
      repIndex === undefined || reps[repIndex]?.relativeSpeedPercent === minPercent,
  };
}

function checkFact(text: string, result: MetricResult): Claims {
  const [count, total] = parseNumbers(text, '(\\d+) of (\\d+)') ?? [];
  if (count === undefined) return {};
  const values = listValues(result);
  const countWhere = (predicate: (value: number) => boolean): number =>
    values.filter(predicate).length;
  return {
    'the total': total === values.length,
    '"measured"': text.includes('measured') === values.length < result.repValues.length,
    '"below parallel"': !text.startsWith('Below') || count === countWhere((value) => value < -5),
    '"above parallel"': !text.startsWith('Above') || count === countWhere((value) => value > 5),
    '"inside" or "below"':
      !/inside|below your/.test(text) || count <= countWhere((value) => value > 0),
    '"outside" or "above"':
      !/outside|above your/.test(text) || count <= countWhere((value) => value < 0),
  };
}

/** Returns one line for each claim in the report's text that its own values contradict. */
export function findContradictions(report: SetReport, setup: AnalysisSetup): string[] {
  if (report.status === 'failed') return [];
  const profile = getProfile(setup.profileId);
  const contradictions: string[] = [];
  const checkText = (text: string, check: (text: string) => Claims): void => {
    for (const [claim, isTrue] of Object.entries(check(text))) {
      if (!isTrue) contradictions.push(`${claim}: ${text}`);
    }
  };

  checkText(getSetAnswer(report, setup).headline, (text) => checkHeadline(text, report));
  for (const result of listResults(report)) {
    const sentence = toPlainText(formatMetricSentence(report, result, setup));
    checkText(sentence, (text) => checkMetricSentence(text, report, result));
    const note = formatMetricNote(result);
    if (note) checkText(note, (text) => checkNote(text, result));
    for (const { index: repIndex } of report.reps) {
      const reps = { repIndex, referenceRepIndex: result.bestRepIndex };
      const repSentence = toPlainText(formatRepSentence(profile, report, result, reps));
      checkText(repSentence, (text) => checkChange(text, report, result));
    }
  }
  for (const fact of listFacts(report))
    checkText(fact.text, (text) => checkFact(text, fact.result));
  const speed = summarizeLiftSpeed(report);
  if (speed) checkText(toPlainText(speed.text), (text) => checkSpeed(text, report));
  return contradictions;
}
