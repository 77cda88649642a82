import { listRepValues } from '@/analysis/repValues';
import type { MetricResult, SetReport } from '@/analysis/setReport';
import { getMeasurement, type MeasurementId } from '@/exercises/measurements';
import { findMaximum } from '@/math/arrays';
import { formatRepList } from './formatList';
import { capitalizeText } from './richText';

/** A position against a landmark. It has no verdict, and is never flagged. */
export interface Fact {
  result: MetricResult;
  title: string;
  /** The most common position, such as "below parallel", and the number of reps that had it. */
  position: string;
  repCount: number;
  measuredRepCount: number;
  /** The number of reps in each position that occurred, keyed like `position`. */
  repCountByPosition: Record<string, number>;
  /** "Below parallel on 4 of 5" */
  text: string;
  /** "Above parallel on rep 1." Null when every measured rep had the same position. */
  detail: string | null;
  /** Values within this distance of 0 are at the landmark. */
  margin: number;
  /** True when a positive value is lower in space, so that a chart draws it below the landmark. */
  isPositiveDown: boolean;
}

interface FactDefinition {
  title: string;
  subject: string;
  /** For a negative value, one within the margin, and a positive one. */
  positions: [string, string, string];
  isPositiveDown: boolean;
}

const FACT_DEFINITIONS: Partial<Record<MeasurementId, FactDefinition>> = {
  thighAngle: {
    title: 'Depth',
    subject: '',
    positions: ['below parallel', 'about parallel', 'above parallel'],
    isPositiveDown: false,
  },
  kneeNarrowing: {
    title: 'Knees',
    subject: 'knees ',
    positions: ['outside your feet', 'over your feet', 'inside your feet'],
    isPositiveDown: true,
  },
  kneeOffset: {
    title: 'Knee',
    subject: 'knee ',
    positions: ['outside your foot', 'over your foot', 'inside your foot'],
    isPositiveDown: true,
  },
  bodyLineAngle: {
    title: 'Hips',
    subject: 'hips ',
    positions: ['above your body’s line', 'in line with your body', 'below your body’s line'],
    isPositiveDown: true,
  },
};

/** The margin is this fraction of the default tolerance: about the uncertainty of one reading. */
const MARGIN_FRACTION = 0.5;

function createFact(result: MetricResult): Fact | null {
  const { measurementId, repValues, side } = result;
  const measured = listRepValues(repValues);
  if (!measurementId || measured.length === 0) return null;
  const isSingleKnee = measurementId === 'kneeNarrowing' && side !== null;
  const definition = FACT_DEFINITIONS[isSingleKnee ? 'kneeOffset' : measurementId];
  if (!definition) return null;

  const margin = getMeasurement(measurementId).tolerance * MARGIN_FRACTION;
  const getPositionIndex = (value: number): number =>
    Math.abs(value) <= margin ? 1 : 1 + Math.sign(value);
  const groups = definition.positions
    .map((position, positionIndex) => ({
      position,
      repIndices: measured
        .filter(({ value }) => getPositionIndex(value) === positionIndex)
        .map(({ repIndex }) => repIndex),
    }))
    .filter(({ repIndices }) => repIndices.length > 0);
  const largestGroup = findMaximum(groups, ({ repIndices }) => repIndices.length);
  if (!largestGroup) return null;

  const subject = `${isSingleKnee ? `${side} ` : ''}${definition.subject}`;
  const scope = measured.length < repValues.length ? ' measured' : '';
  const count =
    repValues.length > 1
      ? ` on ${largestGroup.repIndices.length} of ${measured.length}${scope}`
      : '';
  const details = groups
    .filter((group) => group !== largestGroup)
    .map(
      ({ position, repIndices }) => `${capitalizeText(position)} on ${formatRepList(repIndices)}.`,
    );
  return {
    result,
    title: definition.title,
    position: `${subject}${largestGroup.position}`,
    repCount: largestGroup.repIndices.length,
    measuredRepCount: measured.length,
    repCountByPosition: Object.fromEntries(
      groups.map(({ position, repIndices }) => [`${subject}${position}`, repIndices.length]),
    ),
    text: capitalizeText(`${subject}${largestGroup.position}${count}`),
    detail: details.join(' ') || null,
    margin,
    isPositiveDown: definition.isPositiveDown,
  };
}

export function listFacts(report: SetReport): Fact[] {
  return report.metrics
    .filter(({ state }) => state !== 'notVisible')
    .flatMap((result) => createFact(result) ?? []);
}
