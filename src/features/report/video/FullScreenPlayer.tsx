import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/ui/theme/useTheme';
import { SetPlayer, type SetPlayerProps } from './SetPlayer';
import { usePlayback, type SeekRequest } from './usePlayback';

interface FullScreenPlayerProps extends Pick<
  SetPlayerProps,
  'content' | 'options' | 'onOptionsChange'
> {
  seekRequest: SeekRequest;
  onClose(timeMs: number): void;
}

/**
 * The system's full screen would cover the skeleton and the rep controls. This one has a player of
 * its own, because Android shows a player in only one view.
 */
export function FullScreenPlayer({
  seekRequest,
  onClose,
  ...props
}: FullScreenPlayerProps): ReactNode {
  const playback = usePlayback(props.content.uri, seekRequest, props.options.playbackRate);
  const closePlayer = (): void => onClose(playback.getTimeMs());
  const { colors } = useTheme();
  const { display } = useServices();
  useEffect(() => {
    display.setOrientationMode('any');
    return () => display.setOrientationMode('portrait');
  }, [display]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={closePlayer}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.background }]}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.fill}>
            <SetPlayer {...props} playback={playback} onToggleFullScreen={closePlayer} />
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
