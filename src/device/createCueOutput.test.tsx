import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { getAvailableVoicesAsync, speak } from 'expo-speech';

import { flushPromises, silenceWarnings, testOn } from '@/test/device/platformTests';
import { createCueOutput } from './createCueOutput';
import { haptics } from './haptics';

// Audio focus is held exactly while a player plays, and a finished player stays at its end.
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    currentTime: 0,
    playing: false,
    play() {
      this.playing = this.currentTime === 0;
    },
    pause() {
      this.playing = false;
    },
    async seekTo(timeSec) {
      this.currentTime = timeSec;
    },
  })),
}));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  getAvailableVoicesAsync: jest.fn(async () => []),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

const getPlayer = () => createAudioPlayer.mock.results[0].value;

async function speakCue(cueOutput = createCueOutput()) {
  cueOutput.speakCue('Chest up');
  await flushPromises();
}

test('speakCue plays in silent mode and ducks other audio', async () => {
  await speakCue();
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  });
  expect(speak).toHaveBeenCalledWith('Chest up', expect.anything());
});

test.each(['onDone', 'onStopped', 'onError'])('audio focus is held until %s', async (eventName) => {
  await speakCue();
  expect(getPlayer().playing).toBe(true);
  speak.mock.calls[0][1][eventName]();
  expect(getPlayer().playing).toBe(false);
});

test('a cue is spoken when the audio session cannot be configured', async () => {
  silenceWarnings();
  setAudioModeAsync.mockRejectedValueOnce(new Error('Session busy.'));
  await speakCue();
  expect(speak).toHaveBeenCalledTimes(1);
});

test('stopSpeaking cancels a cue that has not begun', async () => {
  const cueOutput = createCueOutput();
  cueOutput.speakCue('Chest up');
  cueOutput.stopSpeaking();
  await flushPromises();
  expect(speak).not.toHaveBeenCalled();
});

test('a setup sound plays again after it has finished', async () => {
  const cueOutput = createCueOutput();
  cueOutput.playSetupSound('countdownTick');
  await flushPromises();
  Object.assign(getPlayer(), { currentTime: 0.12, playing: false });
  cueOutput.playSetupSound('countdownTick');
  await flushPromises();
  expect(getPlayer().playing).toBe(true);
});

test("the cue's haptic is one heavy impact", () => {
  createCueOutput().playCueHaptic();
  expect(impactAsync.mock.calls).toEqual([['heavy']]);
});

test('a failed haptic is logged and not thrown', async () => {
  const warn = silenceWarnings();
  selectionAsync.mockRejectedValueOnce(new Error('No vibrator.'));
  haptics.playSelection();
  await flushPromises();
  expect(warn).toHaveBeenCalledWith('playSelection failed.', expect.any(Error));
});

testOn('android', 'the speech engine starts before the first cue', () => {
  createCueOutput();
  expect(getAvailableVoicesAsync).toHaveBeenCalledTimes(1);
});
