import type { ErrorBoundaryProps } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { Screen } from '@/ui/layout/Screen';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';

/** Replaces the root layout, and so brings its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logger } = useServices();
  useEffect(() => logger.logError('render', error), [logger, error]);
  return (
    <ThemeProvider>
      <Screen footer={<Button label="Try again" icon={RotateCw} onPress={() => void retry()} />}>
        <MessageView
          icon={TriangleAlert}
          iconColor="flagged"
          title="Something went wrong"
          message="This screen stopped working. Every set that you saved is still in your log."
        />
        <Text preset="caption" selectable>
          {error.message}
        </Text>
      </Screen>
    </ThemeProvider>
  );
}
