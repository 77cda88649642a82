import type { CueOutput, SetupSound } from '@/services/feedback';

const SOUND_FREQUENCIES_HZ: Record<SetupSound, number> = {
  inFrame: 880,
  countdownTick: 660,
  start: 1320,
  stop: 440,
};
const SOUND_DURATION_SEC = 0.12;
const SOUND_GAIN = 0.1;

let audioContext: AudioContext | undefined;

export const browserCueOutput: CueOutput = {
  speakCue(text) {
    const utterance = new SpeechSynthesisUtterance(text);
    // A browser's other voices send the text to a server.
    utterance.voice =
      speechSynthesis.getVoices().find((voice) => voice.localService && /^en/.test(voice.lang)) ??
      null;
    if (utterance.voice) speechSynthesis.speak(utterance);
  },
  playCueHaptic: () => undefined,
  playSetupSound(sound) {
    audioContext ??= new AudioContext();
    const oscillator = new OscillatorNode(audioContext, { frequency: SOUND_FREQUENCIES_HZ[sound] });
    const gain = new GainNode(audioContext, { gain: SOUND_GAIN });
    oscillator.connect(gain).connect(audioContext.destination);
    oscillator.start();
    oscillator.stop(audioContext.currentTime + SOUND_DURATION_SEC);
  },
  stopSpeaking: () => speechSynthesis.cancel(),
};
