import { useState, type ReactNode } from 'react';

import { TransferSteps } from '@/components/transfer/TransferSteps';
import { useFlowBack } from '@/components/transfer/useFlowBack';
import { useTransferFlow } from '@/components/transfer/useTransferFlow';
import { BackupMenu } from './BackupMenu';

export function BackupScreen(): ReactNode {
  const flow = useTransferFlow();
  const [hasVideos, setHasVideos] = useState(false);
  useFlowBack(flow);
  if (flow.step.name !== 'idle') return <TransferSteps flow={flow} />;
  return <BackupMenu flow={flow} hasVideos={hasVideos} onVideosChange={setHasVideos} />;
}
