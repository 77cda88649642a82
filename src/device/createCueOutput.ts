import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import countdownTick from '@/assets/sounds/countdown_tick.wav';
import inFrame from '@/assets/sounds/in_frame.wav';
import silence from '@/assets/sounds/silence.wav';
import start from '@/assets/sounds/start.wav';
import stopSound from '@/assets/sounds/stop.wav';
import type { CueOutput } from '@/services/feedback';
import { createErrorHandler } from '@/services/logger';
import { deviceLogger } from './deviceLogger';

const SOUND_ASSET_IDS = { inFrame, countdownTick, start, stop: stopSound, silence };
type SoundName = keyof typeof SOUND_ASSET_IDS;

/**
 * A language and no voice id selects the engine's installed voice; Android's voice list mixes in
 * network voices without marking them. Android passes the string to Locale(language), which takes
 * no region.
 */
const SPEECH_LANGUAGE = Platform.OS === 'ios' ? 'en-GB' : 'en';

/** Called before every sound, because each expo-video player rewrites the iOS audio category. */
function configureAudioMode(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
}

export function createCueOutput(): CueOutput {
  const players: Partial<Record<SoundName, AudioPlayer>> = {};
  let stopCount = 0;

  async function playSound(name: SoundName): Promise<void> {
    const player = (players[name] ??= createAudioPlayer(SOUND_ASSET_IDS[name]));
    // A player that has finished stays at its end.
    if (player.currentTime > 0) await player.seekTo(0);
    player.play();
  }

  function endDucking(): void {
    players.silence?.pause();
  }

  async function speakOverMusic(text: string): Promise<void> {
    const initialStopCount = stopCount;
    await configureAudioMode().catch(createErrorHandler(deviceLogger, 'configureAudioMode'));
    if (stopCount !== initialStopCount) return;
    // expo-speech neither takes nor returns audio focus. A silent clip does both, and its end
    // restores the music even when the speech engine calls no callback.
    playSound('silence').catch(createErrorHandler(deviceLogger, 'playSound(silence)'));
    speak(text, {
      language: SPEECH_LANGUAGE,
      onDone: endDucking,
      onStopped: endDucking,
      onError: endDucking,
    });
  }

  // Android starts its speech engine on first use, which would make the first cue late.
  if (Platform.OS === 'android')
    getAvailableVoicesAsync().catch(createErrorHandler(deviceLogger, 'getAvailableVoices'));

  return {
    speakCue(text) {
      speakOverMusic(text).catch(createErrorHandler(deviceLogger, 'speakCue'));
    },
    playCueHaptic() {
      impactAsync(ImpactFeedbackStyle.Heavy).catch(
        createErrorHandler(deviceLogger, 'playCueHaptic'),
      );
    },
    playSetupSound(sound) {
      configureAudioMode()
        .then(() => playSound(sound))
        .catch(createErrorHandler(deviceLogger, `playSetupSound(${sound})`));
    },
    stopSpeaking() {
      stopCount += 1;
      stop().catch(createErrorHandler(deviceLogger, 'stopSpeaking'));
    },
  };
}
