import type { CueOutput, Haptics, SetupSound } from '@/services/feedback';

export class FakeCueOutput implements CueOutput {
  spokenTexts: string[] = [];
  hapticCount = 0;
  setupSounds: SetupSound[] = [];
  stopCount = 0;

  speakCue = (text: string) => void this.spokenTexts.push(text);
  playCueHaptic = () => void this.hapticCount++;
  playSetupSound = (sound: SetupSound) => void this.setupSounds.push(sound);
  stopSpeaking = () => void this.stopCount++;
}

export class FakeHaptics implements Haptics {
  selectionCount = 0;
  successCount = 0;

  playSelection = () => void this.selectionCount++;
  playSuccess = () => void this.successCount++;
}
