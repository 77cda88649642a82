import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { navigateBack } from '@/ui/navigation';

export function MissingSetScreen(): ReactNode {
  return (
    <Screen header={<NavigationBar />} footer={<Button label="Go back" onPress={navigateBack} />}>
      <MessageView
        icon={FileX}
        title="Nothing to compare"
        message="A set was deleted, or has no report for this exercise. Go back and choose another."
      />
    </Screen>
  );
}
