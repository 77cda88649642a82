import type { UseQueryResult } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { useTheme } from '../theme/useTheme';
import { MessageView } from './MessageView';

// Most reads finish within this delay, which prevents a one-frame flash of the spinner.
const SPINNER_DELAY_MS = 300;

export function LoadingView(): ReactNode {
  const { colors } = useTheme();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(SPINNER_DELAY_MS)}
      style={{ flexGrow: 1, minHeight: 120, justifyContent: 'center' }}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
    </Animated.View>
  );
}

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'isError' | 'refetch'>;
  header?: ReactNode;
  isTab?: boolean;
}

/** The whole screen while query has no data: loading, or an error with a retry. */
export function QueryFallback({ query, header, isTab }: QueryFallbackProps): ReactNode {
  const retryButton = (
    <Button label="Try again" icon={RotateCw} onPress={() => void query.refetch()} />
  );
  return (
    <Screen header={header} isTab={isTab} footer={query.isError && retryButton}>
      {query.isError ? (
        <MessageView
          icon={TriangleAlert}
          iconColor="flagged"
          title="This did not load"
          message="Formline could not read your log just now. Everything you saved is still there."
        />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
