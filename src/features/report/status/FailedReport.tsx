import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';

import type { Size } from '@/math/size';
import { MessageView } from '@/ui/feedback/MessageView';
import { StillFigure } from '@/ui/figure/StillFigure';
import { Screen } from '@/ui/layout/Screen';
import { useTheme } from '@/ui/theme/useTheme';
import type { FilmedSet } from '../filmedSet';
import { LeaveButton } from '../LeaveButton';
import { ReportHeader } from '../ReportHeader';
import type { AnalysisRequest } from '../useAnalysis';
import { VideoSection } from '../video/VideoSection';
import { AnalyzeButton } from './AnalyzeButton';
import { FAILURES, type FailureCause } from './failures';
import { RetrySheet } from './RetrySheet';
import { UnseenReport } from './UnseenReport';

interface FailedReportProps {
  filmedSet: FilmedSet;
  cause: FailureCause;
  onRetry(request?: AnalysisRequest): void;
}

export function FailedReport({ filmedSet, cause, onRetry }: FailedReportProps): ReactNode {
  const { colors } = useTheme();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const retrySheet = isCorrecting && (
    <RetrySheet
      initialSetup={filmedSet.setup}
      onClose={() => setIsCorrecting(false)}
      onRetry={(setup) => onRetry({ setup })}
    />
  );
  if (cause === 'noVisibleMetric') {
    return (
      <>
        <UnseenReport filmedSet={filmedSet} onCorrect={() => setIsCorrecting(true)} />
        {retrySheet}
      </>
    );
  }

  const { retry, ...message } = FAILURES[cause];
  const renderIllustration = (size: Size): ReactNode =>
    cause === 'noPerson' ? (
      <StillFigure
        {...size}
        variant="outline"
        color={colors.textSecondary}
        floor="none"
        padding={size.height * 0.08}
      />
    ) : (
      <StillFigure {...size} profileId={filmedSet.setup.profileId} padding={size.height * 0.1} />
    );

  return (
    <Screen
      header={<ReportHeader filmedSet={filmedSet} />}
      footer={
        <>
          {retry && (
            <AnalyzeButton
              label="Retry analysis"
              limitLabel="No analyses left: see Pro"
              icon={RotateCw}
              onPress={() => (retry === 'corrected' ? setIsCorrecting(true) : onRetry())}
            />
          )}
          <LeaveButton filmedSet={filmedSet} />
        </>
      }
    >
      <MessageView {...message} iconColor="flagged" renderIllustration={renderIllustration} />
      {filmedSet.videoUri !== null && cause !== 'videoUnreadable' && (
        <VideoSection filmedSet={filmedSet} />
      )}
      {retrySheet}
    </Screen>
  );
}
