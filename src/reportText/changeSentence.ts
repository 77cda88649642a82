import type { MetricResult, SetReport } from '@/analysis/setReport';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { formatValue, formatValuePair } from './formatValue';
import { capitalizeText, composeText, emphasize, joinSentences, type RichText } from './richText';
import {
  getBasisSuffix,
  getChangeWording,
  getMeasurementName,
  getPhaseWording,
  type Change,
} from './wording';

interface Operands {
  /** Has toValue, such as "rep 5". */
  subjectName: string;
  /** Has fromValue, such as "rep 2, your best". */
  referenceName: string;
}

function startSentence(phase: Change['phase'], clause: string): string {
  const phaseWording = getPhaseWording(phase);
  return capitalizeText(phaseWording ? `${phaseWording}, ${clause}` : clause);
}

/** Returns "At the bottom, rep 5 leaned 14° further forward than rep 2, your best (41° → 55°)." */
export function formatChangeSentence(
  profile: AnalysisProfile,
  change: Change,
  { subjectName, referenceName }: Operands,
): RichText {
  const { measurementId, phase, unit, fromValue, toValue } = change;
  const basis = getBasisSuffix(measurementId);
  if (fromValue === toValue) {
    const start = startSentence(phase, `${subjectName} had the same`);
    const value = emphasize(`(${formatValue(toValue, unit)}${basis})`);
    return composeText`${start} ${getMeasurementName(measurementId)} as ${referenceName} ${value}.`;
  }
  const { subject, verb, comparative } = getChangeWording(profile, change);
  const amount = formatValue(Math.abs(toValue - fromValue), unit);
  const difference = basis
    ? composeText`${emphasize(amount)}${basis} ${emphasize(comparative)}`
    : emphasize(`${amount} ${comparative}`);
  const start = startSentence(phase, `${subject ?? subjectName} ${verb}`);
  const operands = subject ? `on ${subjectName} than on ${referenceName}` : `than ${referenceName}`;
  const values = emphasize(`(${formatValuePair(fromValue, toValue, unit)})`);
  return composeText`${start} ${difference} ${operands} ${values}.`;
}

/** Returns null when either rep was not measured. */
export function getRepChange(
  { measurementId, phase, unit, side, repValues }: MetricResult,
  fromRepIndex: number | null,
  toRepIndex: number | null,
): Change | null {
  const fromValue = repValues[fromRepIndex ?? -1] ?? null;
  const toValue = repValues[toRepIndex ?? -1] ?? null;
  if (measurementId === null || fromValue === null || toValue === null) return null;
  return { measurementId, phase, unit, side, fromValue, toValue };
}

/** Returns "At the bottom, trunk lean was 41° on rep 2." */
export function formatSingleRepSentence(result: MetricResult, repIndex: number): RichText {
  const { measurementId, phase, unit } = result;
  const value = result.repValues[repIndex] ?? null;
  if (value === null || measurementId === null) {
    return composeText`Rep ${repIndex + 1} could not be measured in this check.`;
  }
  const amount = composeText`${emphasize(formatValue(value, unit))}${getBasisSuffix(measurementId)}`;
  if (result.metric === 'consistency') return composeText`Rep ${repIndex + 1} covered ${amount}.`;
  const start = startSentence(phase, getMeasurementName(measurementId));
  return composeText`${start} was ${amount} on rep ${repIndex + 1}.`;
}

/** Describes one rep against another, or alone when referenceRepIndex is null. */
export function formatRepSentence(
  profile: AnalysisProfile,
  report: SetReport,
  result: MetricResult,
  { repIndex, referenceRepIndex }: { repIndex: number; referenceRepIndex: number | null },
): RichText {
  const isBest = (index: number | null): boolean =>
    result.state === 'flagged' && index === result.bestRepIndex && index === report.bestRepIndex;
  const remark = report.reps[repIndex]?.isPartial ? 'It was a partial rep.' : null;
  const change = getRepChange(result, referenceRepIndex, repIndex);
  // A value of consistency is already relative to the other reps.
  if (!change || referenceRepIndex === null || result.metric === 'consistency') {
    const rank = isBest(repIndex) ? 'It was your best rep.' : null;
    return joinSentences(formatSingleRepSentence(result, repIndex), rank, remark);
  }
  const referenceName = `rep ${referenceRepIndex + 1}${isBest(referenceRepIndex) ? ', your best' : ''}`;
  const operands = { subjectName: `rep ${repIndex + 1}`, referenceName };
  return joinSentences(formatChangeSentence(profile, change, operands), remark);
}
