export type SetupSound = 'inFrame' | 'countdownTick' | 'start' | 'stop';

/** Audio and haptic output during a recording. No method throws. */
export interface CueOutput {
  speakCue(text: string): void;
  playCueHaptic(): void;
  /** Plays a hands-free signal, which does not count as a cue. */
  playSetupSound(sound: SetupSound): void;
  stopSpeaking(): void;
}

/** Haptic feedback for controls. No method throws. */
export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
