import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState, type ReactNode } from 'react';

import { MAX_VIDEO_DURATION_MS } from '@/domain/draft';
import { Button } from '@/ui/controls/Button';
import { useShowToast } from '@/ui/feedback/Toast';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { navigateBack } from '@/ui/navigation';
import type { RecordingController } from './controller/RecordingController';
import { isRecording, type RecordingState, type StopReason } from './controller/recordingState';

const STOP_MESSAGES: Partial<Record<StopReason, string>> = {
  timeLimit: `Recording stopped at the ${MAX_VIDEO_DURATION_MS / 60_000}-minute limit. Your video is saved.`,
  lowStorage: 'Recording stopped because the phone is nearly full. Your video is saved.',
};

interface RecordingExitProps {
  controller: RecordingController;
  state: RecordingState;
}

/**
 * Handles each exit from a recording: navigation to Set Entry, a guarded Back and a failed save.
 */
export function RecordingExit({ controller, state }: RecordingExitProps): ReactNode {
  const { phase, draftId, stopReason } = state;
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [exitChoice, setExitChoice] = useState<'discard' | 'skipSave' | null>(null);
  const isDiscarded = exitChoice === 'discard';
  const isReadyForEntry = phase === 'saved' || exitChoice === 'skipSave';

  usePreventRemove(phase !== 'idle' && !isDiscarded && !isReadyForEntry, () =>
    setIsConfirming(isRecording(state)),
  );

  // Both navigate from an effect, because usePreventRemove is disabled only by a render.
  useEffect(() => {
    if (isDiscarded) navigateBack();
  }, [isDiscarded]);
  useEffect(() => {
    if (!isReadyForEntry || !draftId) return;
    const message = stopReason && STOP_MESSAGES[stopReason];
    if (message) showToast({ message, tone: 'success' });
    router.replace({ pathname: '/set-entry', params: { draftId } });
  }, [isReadyForEntry, draftId, stopReason, showToast]);

  if (phase === 'saveFailed' && !exitChoice) {
    return (
      <BottomSheet
        title="Your set is not saved yet"
        message={`The end of it could not be stored${state.isStorageFull ? ', because this phone is out of space' : ''}. You can go on with what was stored while you lifted.`}
        onClose={() => controller.retrySave()}
        actions={
          <>
            <Button label="Try again" onPress={() => controller.retrySave()} />
            <Button
              label="Go on anyway"
              variant="tonal"
              onPress={() => setExitChoice('skipSave')}
            />
          </>
        }
      />
    );
  }
  return (
    <BottomSheet
      isVisible={isConfirming && isRecording(state)}
      title="Still recording"
      message="Leaving ends the recording."
      onClose={() => setIsConfirming(false)}
      actions={
        <>
          <Button label="Stop and save" onPress={() => controller.stop('lifter')} />
          <Button label="Keep recording" variant="tonal" onPress={() => setIsConfirming(false)} />
          <Button
            label="Discard recording"
            icon={Trash2}
            variant="plain"
            isSmall
            onPress={() => {
              controller.discard();
              setExitChoice('discard');
            }}
          />
        </>
      }
    />
  );
}
