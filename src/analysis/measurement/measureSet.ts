import type { CameraAngle } from '@/exercises/identifiers';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { Cycle } from '../segmentation/cycle';
import { createMeasuringContext, type MeasuringContext } from './measuringContext';
import { measurePoseSeries } from './poseSeries';
import type { Series } from './series';
import { measureSignalSeries, type SignalSeries } from './signalSeries';

/** Everything that is read from one set, before anything is compared. */
export interface MeasuredSet extends SignalSeries {
  context: MeasuringContext;
  cycles: readonly Cycle[];
  poseSeries: Series[];
}

export function measureSet(
  profile: AnalysisProfile,
  cameraAngle: CameraAngle,
  cycles: readonly Cycle[],
): MeasuredSet {
  const context = createMeasuringContext(profile, cameraAngle, cycles);
  return {
    context,
    cycles,
    poseSeries: measurePoseSeries(context, cycles, 'ownReps'),
    ...measureSignalSeries(profile, cycles),
  };
}
