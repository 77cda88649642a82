export interface Clock {
  getNowMs(): number;
}

export interface Display {
  /** Screens are portrait unless rotation is allowed; 'current' keeps the present orientation. */
  setOrientationMode(mode: 'portrait' | 'any' | 'current'): void;
  setKeepAwake(isKeptAwake: boolean): void;
  /** The system text size, where 1 is the default. */
  getFontScale(): number;
}
