import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SetReport } from '@/analysis/setReport';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import type { Metric } from '@/exercises/identifiers';
import { createRepComparison, selectResult } from '@/figure/overlay/comparison';
import { createOverlayScene } from '@/figure/overlay/overlayScene';
import { createOverlaySource } from '@/figure/overlay/overlaySource';
import type { Size } from '@/math/size';
import { getSubjectColor } from '@/ui/overlay/overlayStyle';
import { StillOverlay } from '@/ui/overlay/StillOverlay';
import { useSetDetails, useSetKeypoints } from './hooks/useSetQueries';

interface MetricOverlayProps extends Size {
  set: WorkoutSet;
  report: SetReport;
  metric: Metric;
}

function MetricOverlay({ set, report, metric, ...size }: MetricOverlayProps): ReactNode {
  const sequence = useSetKeypoints(set).data;
  const { profileId, cameraAngle } = set;
  if (!sequence || !profileId || !cameraAngle) return null;
  const comparison = createRepComparison(report, selectResult(report, metric));
  return (
    <StillOverlay
      {...size}
      cacheKey={`${set.id}:${metric}`}
      subjectColor={getSubjectColor(comparison)}
      createScene={() => {
        const source = createOverlaySource(sequence, { profileId, cameraAngle }, report);
        return createOverlayScene(source, comparison, true);
      }}
    />
  );
}

interface CompactOverlayProps extends Size {
  setId: string;
  metric: Metric;
}

/** Draws the best and the worst rep of one metric of a stored set. Hidden from screen readers. */
export function CompactOverlay({ setId, metric, ...size }: CompactOverlayProps): ReactNode {
  const details = useSetDetails(setId).data;
  return (
    <View aria-hidden style={size}>
      {details?.report?.status === 'analysed' && (
        <MetricOverlay {...size} set={details.set} report={details.report} metric={metric} />
      )}
    </View>
  );
}
