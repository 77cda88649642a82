import type { UseQueryResult } from '@tanstack/react-query';
import Database from 'lucide-react-native/icons/database';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Power from 'lucide-react-native/icons/power';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { getStorageLevel } from '@/domain/storage';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { Screen } from '@/ui/layout/Screen';

const STORAGE_TIP = { icon: HardDrive, text: 'Free some space: this phone is full' };
const TIPS = [
  { icon: Power, text: 'Restart your phone' },
  { icon: Download, text: 'Update Formline to the latest version' },
  { icon: TriangleAlert, text: 'Do not uninstall: that deletes your log' },
];

export function DatabaseErrorScreen({ query }: { query: UseQueryResult }): ReactNode {
  // On a full disk, opening fails with an I/O error that does not name the cause.
  const freeBytes = useAppQuery(['freeBytes'], ({ videoStorage }) =>
    videoStorage.getFreeBytes(),
  ).data;
  const isStorageFull = freeBytes !== undefined && getStorageLevel(freeBytes) === 'full';
  return (
    <Screen
      footer={
        <Button
          label="Try again"
          icon={RotateCw}
          isLoading={query.isFetching}
          onPress={() => void query.refetch()}
        />
      }
    >
      <MessageView
        icon={Database}
        iconColor="flagged"
        title="Your log will not open"
        message="Formline has not changed or deleted anything. If trying again does not help:"
        tips={isStorageFull ? [STORAGE_TIP, ...TIPS] : TIPS}
      />
    </Screen>
  );
}
