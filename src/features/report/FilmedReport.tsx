import type { ReactNode } from 'react';

import { AnalysisProgress } from '@/components/AnalysisProgress';
import type { Metric } from '@/exercises/identifiers';
import { Button } from '@/ui/controls/Button';
import { LoadingView } from '@/ui/feedback/QueryFallback';
import { Screen } from '@/ui/layout/Screen';
import { AnalyzedReport } from './analyzed/AnalyzedReport';
import type { FilmedSet } from './filmedSet';
import { ReportHeader } from './ReportHeader';
import { CorrectionFailureSheet } from './status/CorrectionFailureSheet';
import { FailedReport } from './status/FailedReport';
import { getFailureCause } from './status/failures';
import { PendingReport } from './status/PendingReport';
import { WrongAngleQuestion } from './status/WrongAngleQuestion';
import { useAnalysis } from './useAnalysis';

interface FilmedReportProps {
  filmedSet: FilmedSet;
  initialMetric?: Metric;
  isStartedAtMount: boolean;
  refreshSet(): Promise<unknown>;
}

/** Renders each state of a filmed set. */
export function FilmedReport({
  filmedSet,
  initialMetric,
  isStartedAtMount,
  refreshSet,
}: FilmedReportProps): ReactNode {
  const { set, report } = filmedSet;
  const isAnalyzed = set.status === 'analysed';
  const analysis = useAnalysis(set.id, isStartedAtMount && !isAnalyzed, refreshSet);
  const { percent, result } = analysis;
  const setup = analysis.request?.setup ?? filmedSet.setup;

  if (analysis.isRunning) {
    const isTracked = percent === 100;
    return (
      <Screen
        header={<ReportHeader filmedSet={{ ...filmedSet, setup }} hasMenu={false} />}
        footer={
          percent !== null && (
            <Button
              label={isAnalyzed ? 'Cancel' : 'Analyse later'}
              variant="tonal"
              onPress={analysis.cancel}
            />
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

  const cause = getFailureCause(set, result);
  if (isAnalyzed && report) {
    return (
      <>
        <AnalyzedReport
          filmedSet={filmedSet}
          report={report}
          initialMetric={initialMetric}
          onCorrect={(correctedSetup) => analysis.start({ setup: correctedSetup })}
        />
        {cause && <CorrectionFailureSheet cause={cause} setup={setup} onClose={analysis.cancel} />}
      </>
    );
  }
  if (cause) {
    const retryAnalysis = (request = analysis.request ?? {}): void => analysis.start(request);
    return <FailedReport filmedSet={filmedSet} cause={cause} onRetry={retryAnalysis} />;
  }
  return <PendingReport filmedSet={filmedSet} onAnalyze={() => analysis.start()} />;
}
