import { router } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { formatBytes } from '@/domain/storage';
import type { Glyph } from '@/ui/content/Icon';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { MAX_RECORD_BYTES } from '@/useCases/transfer/backupFormat';
import type { BackupFailure, BackupFlow } from './useBackupFlow';

function describeFailure(failure: BackupFailure): { icon: Glyph; title: string; message: string } {
  switch (failure.cause) {
    case 'foreign':
      return {
        icon: FileQuestionMark,
        title: 'Not a Formline backup',
        message:
          'Choose the file whose name starts with “formline-backup”. A CSV export cannot be restored.',
      };
    case 'newer':
      return {
        icon: CircleArrowUp,
        title: 'Update Formline first',
        message: 'This backup was made by a newer version. Update the app, then restore it again.',
      };
    case 'damaged':
      return {
        icon: FileX,
        title: 'This backup is damaged',
        message:
          'The file is incomplete or has been changed. Copy it to this phone again, or make a new backup.',
      };
    case 'recordTooLarge':
      return {
        icon: FileX,
        title: 'A record is too large',
        message: `One record in this file is over ${formatBytes(MAX_RECORD_BYTES)}, more than Formline ever writes. Make a new backup.`,
      };
    case 'unreadable':
      return {
        icon: FileX,
        title: 'The file did not open',
        message: 'If it is in cloud storage, download it to this phone and choose it again.',
      };
    case 'noSpace':
      return {
        icon: HardDrive,
        title: 'Not enough space',
        message: `This backup needs ${formatBytes(failure.requiredBytes)}, and only ${formatBytes(failure.freeBytes)} is free.`,
      };
    case 'storageFull':
      return {
        icon: HardDrive,
        title: 'Not enough space',
        message: 'This phone is out of space. Free some, then try again.',
      };
    case 'inspectFailed':
      return {
        icon: TriangleAlert,
        title: 'The backup was not checked',
        message: 'Formline hit an error while comparing it with your log.',
      };
    case 'writeFailed':
      return {
        icon: TriangleAlert,
        title: 'The restore did not finish',
        message: 'Formline could not save the sets.',
      };
    case 'shareFailed':
      return {
        icon: TriangleAlert,
        title: 'The file was not made',
        message: 'Formline could not write or share it.',
      };
  }
}

export function BackupFailureView({
  failure,
  flow,
}: {
  failure: BackupFailure;
  flow: BackupFlow;
}): ReactNode {
  const { icon, title, message } = describeFailure(failure);
  const isSpaceProblem = ['noSpace', 'storageFull'].includes(failure.cause);
  const isAppError = ['inspectFailed', 'writeFailed', 'shareFailed'].includes(failure.cause);

  function openStorage(): void {
    flow.returnToMenu();
    router.push('/storage');
  }

  return (
    <Screen
      header={<NavigationBar title="Backup and export" onLeadingPress={flow.returnToMenu} />}
      footer={
        <>
          {isSpaceProblem && <Button label="Free up space" onPress={openStorage} />}
          {isAppError && (
            <Button label="Open error log" onPress={() => router.push('/error-log')} />
          )}
          {!isSpaceProblem && !isAppError && (
            <Button label="Choose another file" onPress={flow.chooseFile} />
          )}
          <Button label="Not now" variant="tonal" onPress={flow.returnToMenu} />
        </>
      }
    >
      <MessageView
        icon={icon}
        iconColor="flagged"
        title={title}
        message={`${message} Your log has not changed.`}
      />
    </Screen>
  );
}
