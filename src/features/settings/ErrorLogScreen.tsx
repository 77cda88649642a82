import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { formatCount } from '@/ui/format/formatCount';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { shareErrorLog } from '@/useCases/shareErrorLog';

const TIPS = [
  { icon: EyeOff, text: 'No sets, weights, notes or videos' },
  { icon: Smartphone, text: 'Stays on this phone until you share it' },
];

export function ErrorLogScreen(): ReactNode {
  const entryCount = useServices().logger.listEntries().length;
  const sharing = useAction(shareErrorLog, 'The error log could not be shared. Try again.');
  const header = <NavigationBar title="Error log" />;

  if (entryCount === 0) {
    return (
      <Screen header={header}>
        <MessageView
          icon={CircleCheck}
          title="No errors recorded"
          message="If something goes wrong, come back here to share a record of it."
          tips={TIPS}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Share error log"
          icon={Share}
          isLoading={sharing.isPending}
          onPress={() => sharing.run()}
        />
      }
    >
      <MessageView
        icon={FileText}
        title={`${formatCount(entryCount, 'error')} recorded`}
        message="A text file that says what failed, when, and on which version. Send it along when you report a problem."
        tips={TIPS}
      />
    </Screen>
  );
}
