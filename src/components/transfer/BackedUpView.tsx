import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { formatBytes } from '@/domain/storage';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { setLastBackup } from '@/useCases/transfer/backupStatus';
import type { SharedBackup } from '@/useCases/transfer/shareBackup';
import { useAction } from '../hooks/useAction';
import { TASK_TITLES } from './transferStep';
import type { TransferFlow } from './useTransferFlow';

/** The share sheet does not report whether the file was saved, so the lifter can say it was not. */
export function BackedUpView({
  backup,
  flow,
}: {
  backup: SharedBackup;
  flow: TransferFlow;
}): ReactNode {
  const retraction = useAction(async (services) => {
    await setLastBackup(services, backup.previousBackupAtMs);
    flow.showStep({
      name: 'stopped',
      task: 'backUp',
      problem: { cause: 'cancelled' },
      reviewStep: null,
    });
  }, 'The date of your last backup was not changed. Try again.');
  return (
    <Screen
      header={
        <NavigationBar title={TASK_TITLES.backUp} leading="close" onLeadingPress={flow.close} />
      }
      footer={
        <>
          <Button label="Done" onPress={flow.close} />
          <Button label="I didn’t save it" variant="tonal" onPress={retraction.run} />
        </>
      }
    >
      <MessageView
        icon={ShieldCheck}
        iconColor="accent"
        title="Backup made"
        message={`Keep ${backup.fileName} (${formatBytes(backup.byteCount)}) somewhere other than this phone. If you closed the share menu without saving or sending it, there is no copy.`}
      />
    </Screen>
  );
}
