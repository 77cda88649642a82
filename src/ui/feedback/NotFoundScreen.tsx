import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { Button } from '../controls/Button';
import { NavigationBar } from '../layout/NavigationBar';
import { Screen } from '../layout/Screen';
import { MessageView } from './MessageView';

/** Rendered for an unknown route, or for route parameters that identify no record. */
export function NotFoundScreen(): ReactNode {
  return (
    <Screen
      header={<NavigationBar />}
      footer={<Button label="Go to Training" onPress={() => router.dismissTo('/')} />}
    >
      <MessageView
        icon={MapPinOff}
        title="Nothing here"
        message="This link is out of date, or what it pointed to has been deleted."
      />
    </Screen>
  );
}
