export type SetupSound = 'inFrame' | 'countdownTick' | 'start' | 'stop';

/** What a lifter hears and feels while filming. No method throws. */
export interface CueOutput {
  speakCue(text: string): void;
  playCueHaptic(): void;
  /** A hands-free signal, which does not count as a cue. */
  playSetupSound(sound: SetupSound): void;
  stopSpeaking(): void;
}

/** Feedback for controls. No method throws. */
export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
