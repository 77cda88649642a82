import type { ReactNode } from 'react';

import { AnalysisProgress } from '@/components/AnalysisProgress';
import { Button } from '@/ui/controls/Button';
import { LoadingView } from '@/ui/feedback/QueryFallback';
import { Screen } from '@/ui/layout/Screen';
import type { FilmedSet } from '../filmedSet';
import { ReportHeader } from '../ReportHeader';
import { useAnalysis } from '../useAnalysis';
import { FailedReport } from './FailedReport';
import { getFailureCause } from './failures';
import { PendingReport } from './PendingReport';
import { WrongAngleQuestion } from './WrongAngleQuestion';

interface UnanalyzedReportProps {
  filmedSet: FilmedSet;
  isStartedAtMount: boolean;
  refreshSet(): Promise<unknown>;
}

/** Renders each state of a filmed set that has no report. */
export function UnanalyzedReport({
  filmedSet,
  isStartedAtMount,
  refreshSet,
}: UnanalyzedReportProps): ReactNode {
  const analysis = useAnalysis(filmedSet.set.id, isStartedAtMount, refreshSet);
  const { percent, result } = analysis;
  const setup = analysis.request?.setup ?? filmedSet.setup;

  if (analysis.isRunning) {
    const isTracked = percent === 100;
    return (
      <Screen
        header={<ReportHeader filmedSet={{ ...filmedSet, setup }} hasMenu={false} />}
        footer={
          percent !== null && (
            <Button label="Analyse later" variant="tonal" onPress={analysis.cancel} />
          )
        }
      >
        {percent === null ? (
          <LoadingView />
        ) : (
          <AnalysisProgress
            exerciseId={setup.profileId}
            percent={percent}
            steps={[
              { text: 'Following your movement', state: isTracked ? 'done' : 'active' },
              { text: 'Separating the reps', state: isTracked ? 'active' : 'waiting' },
              { text: 'Comparing best and worst', state: 'waiting' },
            ]}
          />
        )}
      </Screen>
    );
  }

  if (result?.outcome === 'wrongAngle') {
    return (
      <WrongAngleQuestion
        filmedSet={{ ...filmedSet, setup }}
        detectedAngle={result.detectedAngle}
        onAnswer={(cameraAngle) =>
          analysis.start({ setup: { ...setup, cameraAngle }, isAngleConfirmed: true })
        }
      />
    );
  }

  const cause = getFailureCause(filmedSet.set, result);
  if (cause) {
    const retryAnalysis = (request = analysis.request ?? {}): void => analysis.start(request);
    return <FailedReport filmedSet={filmedSet} cause={cause} onRetry={retryAnalysis} />;
  }
  return <PendingReport filmedSet={filmedSet} onAnalyze={() => analysis.start()} />;
}
