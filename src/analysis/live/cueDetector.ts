import { getMetricCue } from '@/exercises/labels';
import { getMeasurement } from '@/exercises/measurements';
import { getProfile } from '@/exercises/profiles/catalog';
import { findMaximum } from '@/math/arrays';
import { isExplainedByCamera } from '../comparison/cameraMovement';
import {
  countValues,
  isVisible,
  prepareSeries,
  type ComparedSeries,
} from '../comparison/comparedSeries';
import { createReferenceRule, findBestReference } from '../comparison/compareSets';
import { computeDeviation, computeExcess, judgeValue } from '../comparison/flagRule';
import { measureFilmingPosition, type SetSummary } from '../comparison/setSummary';
import { selectWindow } from '../measurement/checkpoints';
import { getMetricAllowanceDeg } from '../measurement/femurTibia';
import { createMeasuringContext, type MeasuringContext } from '../measurement/measuringContext';
import { createPoseSeries, isApplicable, listPoseProbes } from '../measurement/poseSeries';
import { readPose, type PoseProbe, type PoseReading } from '../measurement/readPose';
import { isSameProbe } from '../measurement/series';
import type { Cycle } from '../segmentation/cycle';
import type { Cue } from '../setReport';
import type { LiveOptions } from './liveOptions';
import type { LiveAttempt, LiveRepTracker } from './liveRepTracker';

export interface CueDetector {
  /** Call after the tracker completes a rep. */
  addRep(): void;
  findCue(timeMs: number): Cue | null;
}

/** What the attempt in progress is measured with and compared with. */
interface Baseline {
  context: MeasuringContext;
  /** The session's best set from this position; null compares with the opening reps. */
  referenceSet: SetSummary | null;
  openingReps: readonly Cycle[];
  /** Each probe's readings in the opening reps. */
  openingReadings: Map<PoseProbe, (PoseReading | null)[]>;
}

const MAX_CUE_DELAY_MS = 500;

/** The baseline is rebuilt after each of this many opening reps, and is then constant. */
const OPENING_REP_COUNT = 4;

export function createCueDetector(options: LiveOptions, repTracker: LiveRepTracker): CueDetector {
  const { cameraAngle, size, references = [], femurTibiaRatio = null } = options;
  const profile = getProfile(options.profileId);
  const probes = listPoseProbes(options).filter(({ metric }) => metric !== 'headNeck');
  const expectedAmplitude = (references[0]?.amplitude ?? 0) * size.height;
  let baseline: Baseline | null = null;
  /** The exit time of the window in which each probe was last judged. */
  const judgedExitsMs = new Map<PoseProbe, number>();

  function createBaseline(cycles: readonly Cycle[], openingReps: readonly Cycle[]): Baseline {
    const context = createMeasuringContext(profile, cameraAngle, cycles);
    const position = measureFilmingPosition(context, cycles, size);
    const readOpeningReps = (probe: PoseProbe): (PoseReading | null)[] =>
      openingReps.map((rep) => readPose(context, probe, rep));
    return {
      context,
      referenceSet: findBestReference(references, { position }),
      openingReps,
      openingReadings: new Map(probes.map((probe) => [probe, readOpeningReps(probe)])),
    };
  }

  /** True once per window, when the lifter has just left it. */
  function isDue(probe: PoseProbe, { cycle, hasTurned }: LiveAttempt, timeMs: number): boolean {
    // Putting the weight down looks like a rep until it turns.
    if (probe.phase === 'rep') return hasTurned;
    const exitTimeMs = selectWindow(profile, cycle, probe)?.exitTimeMs ?? -Infinity;
    if (timeMs - exitTimeMs > MAX_CUE_DELAY_MS || judgedExitsMs.get(probe) === exitTimeMs) {
      return false;
    }
    judgedExitsMs.set(probe, exitTimeMs);
    return true;
  }

  /** In tolerances; 0 unless the attempt is flagged as the last rep of the series so far. */
  function measureDeviation(
    { context, referenceSet, openingReps, openingReadings }: Baseline,
    probe: PoseProbe,
    cycle: Cycle,
  ): number {
    if (!isApplicable(context, probe)) return 0;
    const referenceSeries = referenceSet?.series.find((other) => isSameProbe(other.probe, probe));
    const readings = [...(openingReadings.get(probe) ?? []), readPose(context, probe, cycle)];
    const allowance = getMetricAllowanceDeg(profile, probe.measurementId, femurTibiaRatio);
    const series = prepareSeries(
      createPoseSeries(context, probe, readings, referenceSeries ? 'otherSets' : 'ownReps'),
      allowance,
    );
    const value = series.values[readings.length - 1] ?? null;
    if (value === null || !isVisible(series)) return 0;

    const { rule, reference, repCount } =
      referenceSet && referenceSeries
        ? {
            rule: createReferenceRule(referenceSeries, series.rule.tolerance, allowance),
            reference: referenceSeries.reference,
            repCount: referenceSet.repCount,
          }
        : { ...series, repCount: countValues(series) - 1 };
    // A cue cannot be taken back, and later reps still move the reference. This is the factor by
    // which a prediction from repCount values is less certain than one from many.
    const isSettled = !referenceSeries && isReferenceSettled(series);
    const tolerance = rule.tolerance * (isSettled ? 1 : Math.sqrt(1 + 1 / repCount));
    const isFlagged =
      judgeValue({ ...rule, tolerance }, value, [reference]) === 'flagged' &&
      !isExplainedByCamera(context, [...openingReps, cycle], series, [openingReps.length]);
    return isFlagged ? computeDeviation(rule, value, reference) / tolerance : 0;
  }

  return {
    addRep() {
      if (repTracker.getRepCount() > OPENING_REP_COUNT) return;
      const openingReps = repTracker.getRecentReps();
      baseline = createBaseline(openingReps, openingReps);
    },

    findCue(timeMs) {
      const attempt = repTracker.getAttempt(expectedAmplitude);
      const dueProbes = attempt ? probes.filter((probe) => isDue(probe, attempt, timeMs)) : [];
      if (!attempt || dueProbes.length === 0) return null;

      const current = baseline ?? createBaseline([attempt.cycle], []);
      const worst = findMaximum(
        dueProbes.map((probe) => ({
          probe,
          deviation: measureDeviation(current, probe, attempt.cycle),
        })),
        ({ deviation }) => deviation,
      );
      if (!worst || worst.deviation === 0) return null;
      const { metric, measurementId } = worst.probe;
      const isOwnMeasurement = profile.metrics[metric]?.measurementId === measurementId;
      const text = isOwnMeasurement
        ? getMetricCue(profile, metric)
        : getMeasurement(measurementId).cue;
      return text ? { metric, timeMs, text } : null;
    },
  };
}

/**
 * No later rep can make a one-sided reference worse than both opening reps; see computeReference. A
 * two-sided one counts as settled when both of them equal it.
 */
function isReferenceSettled({ values, reference, rule }: ComparedSeries): boolean {
  const measured = values.filter((value) => value !== null);
  return (
    measured.length > 2 &&
    measured.slice(0, 2).every((value) => computeExcess(value, reference, rule.faultDirection) <= 0)
  );
}
