import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { BackupFailureView } from './BackupFailureView';
import { BackupMenu } from './BackupMenu';
import { BackupProgress } from './BackupProgress';
import { RestoredView, RestoreReview } from './RestoreReview';
import { useBackupFlow } from './useBackupFlow';

export function BackupScreen(): ReactNode {
  const flow = useBackupFlow();
  const { step, returnToMenu } = flow;
  // The steps share one route, so Android Back and the iOS swipe go back one step.
  usePreventRemove(step.name !== 'menu' && step.name !== 'restored', returnToMenu);

  switch (step.name) {
    case 'menu':
      return <BackupMenu flow={flow} />;
    case 'working':
      return <BackupProgress task={step.task} percent={step.percent} onCancel={returnToMenu} />;
    case 'review':
      return <RestoreReview summary={step.summary} flow={flow} />;
    case 'restored':
      return <RestoredView summary={step.summary} />;
    case 'failed':
      return <BackupFailureView failure={step.failure} flow={flow} />;
  }
}
