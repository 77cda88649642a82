import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BackedUpView } from './BackedUpView';
import { ImportedView } from './import/ImportedView';
import { ImportReviewView } from './import/ImportReviewView';
import { RestoredView, RestoreReview } from './RestoreReview';
import { StoppedView } from './StoppedView';
import { TransferProgress } from './TransferProgress';
import type { TransferFlow } from './useTransferFlow';

interface TransferStepsProps {
  flow: TransferFlow;
  /** Runs when the lifter leaves a finished import or restore. It defaults to opening History. */
  onDone?(): void;
}

/** Renders the flow's step as a whole screen, and nothing while it is idle. */
export function TransferSteps({ flow, onDone }: TransferStepsProps): ReactNode {
  const { step } = flow;
  const params = step.name === 'imported' ? { date: step.result.lastDate } : {};
  const finish = onDone ?? (() => router.dismissTo({ pathname: '/history', params }));
  switch (step.name) {
    case 'idle':
      return null;
    case 'working':
      return <TransferProgress {...step} onCancel={flow.goBack} />;
    case 'stopped':
      return <StoppedView step={step} flow={flow} />;
    case 'importReview':
      return <ImportReviewView step={step} flow={flow} />;
    case 'imported':
      return <ImportedView step={step} onUndone={flow.close} onDone={finish} />;
    case 'restoreReview':
      return <RestoreReview step={step} flow={flow} />;
    case 'restored':
      return <RestoredView summary={step.summary} onDone={finish} />;
    case 'backedUp':
      return <BackedUpView backup={step.backup} flow={flow} />;
  }
}
