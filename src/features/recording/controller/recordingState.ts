import type { Framing } from '@/analysis/framing';
import type { Cue } from '@/analysis/setReport';
import type { SetupSound } from '@/services/feedback';

export const COUNTDOWN_DURATION_MS = 5000;
export const CUE_VISIBLE_DURATION_MS = 2500;
/** Rep count that starts a hands-free set without its countdown. A single rep may be setup. */
const COUNTDOWN_SKIP_REP_COUNT = 2;

/** The camera records in positioning, countdown and lifting; only hands-free has the first two. */
export type RecordingPhase =
  'idle' | 'starting' | 'positioning' | 'countdown' | 'lifting' | 'saving' | 'saveFailed' | 'saved';

export type StopReason = 'lifter' | 'setFinished' | 'timeLimit' | 'lowStorage' | 'interrupted';

export interface RecordingState {
  phase: RecordingPhase;
  isHandsFree: boolean;
  /** The debounced framing, or null until the framing filter has a result. */
  framing: Framing | null;
  /** The turn that the lifter needs to be seen from the selected angle; null unless it is clearly wrong. */
  requiredTurnDeg: number | null;
  elapsedSec: number;
  /** Both are null outside the countdown. */
  countdownEndsAtMs: number | null;
  countdownSec: number | null;
  hasRep: boolean;
  repCount: number;
  cue: Cue | null;
  /** Null unless the cue is on screen. */
  cueEndsAtMs: number | null;
  stopReason: StopReason | null;
  draftId: string | null;
  /** True when the latest save failed on a full disk. */
  isStorageFull: boolean;
}

export type RecordingEvent =
  | { type: 'startRequested'; isHandsFree: boolean }
  | { type: 'started'; draftId: string }
  | { type: 'framingChanged'; framing: Framing | null }
  | { type: 'angleChanged'; requiredTurnDeg: number | null }
  | { type: 'trackingFailed' }
  | { type: 'timeAdvanced'; elapsedMs: number }
  | { type: 'repsCounted'; repCount: number }
  | { type: 'cueEmitted'; cue: Cue; elapsedMs: number }
  | { type: 'stopRequested'; reason: StopReason }
  | { type: 'saveFailed'; isStorageFull: boolean }
  | { type: 'saveRetried' | 'saved' | 'cancelled' };

export const INITIAL_RECORDING_STATE: RecordingState = {
  phase: 'idle',
  isHandsFree: false,
  framing: null,
  requiredTurnDeg: null,
  elapsedSec: 0,
  countdownEndsAtMs: null,
  countdownSec: null,
  hasRep: false,
  repCount: 0,
  cue: null,
  cueEndsAtMs: null,
  stopReason: null,
  draftId: null,
  isStorageFull: false,
};

const NO_COUNTDOWN = { countdownEndsAtMs: null, countdownSec: null };

export function isRecording({ phase }: RecordingState): boolean {
  return phase === 'positioning' || phase === 'countdown' || phase === 'lifting';
}

function getCountdownChanges(state: RecordingState, elapsedMs: number): Partial<RecordingState> {
  if (state.phase === 'lifting') return {};
  if (state.framing?.state !== 'inFrame') return { phase: 'positioning', ...NO_COUNTDOWN };
  const countdownEndsAtMs = state.countdownEndsAtMs ?? elapsedMs + COUNTDOWN_DURATION_MS;
  const countdownSec = Math.ceil((countdownEndsAtMs - elapsedMs) / 1000);
  return countdownSec > 0
    ? { phase: 'countdown', countdownEndsAtMs, countdownSec }
    : { phase: 'lifting', ...NO_COUNTDOWN };
}

function getChanges(state: RecordingState, event: RecordingEvent): Partial<RecordingState> {
  switch (event.type) {
    case 'startRequested':
      return state.phase === 'idle' ? { phase: 'starting', isHandsFree: event.isHandsFree } : {};
    case 'started':
      // The system can end a recording before startRecording resolves.
      return state.phase === 'starting'
        ? { phase: state.isHandsFree ? 'positioning' : 'lifting', draftId: event.draftId }
        : { draftId: event.draftId };
    case 'framingChanged':
      return { framing: event.framing };
    case 'angleChanged':
      return { requiredTurnDeg: event.requiredTurnDeg };
    case 'trackingFailed':
      return {
        isHandsFree: false,
        framing: null,
        ...(isRecording(state) && { phase: 'lifting', ...NO_COUNTDOWN }),
      };
    case 'timeAdvanced': {
      if (!isRecording(state)) return {};
      const { elapsedMs } = event;
      return {
        elapsedSec: Math.floor(elapsedMs / 1000),
        ...getCountdownChanges(state, elapsedMs),
        ...(elapsedMs >= (state.cueEndsAtMs ?? Infinity) && { cueEndsAtMs: null }),
      };
    }
    case 'repsCounted': {
      const minRepCount = state.phase === 'lifting' ? 1 : COUNTDOWN_SKIP_REP_COUNT;
      const hasSetStarted = isRecording(state) && event.repCount >= minRepCount;
      return hasSetStarted
        ? { phase: 'lifting', hasRep: true, repCount: event.repCount, ...NO_COUNTDOWN }
        : {};
    }
    case 'cueEmitted':
      return state.phase === 'lifting' && !state.cue
        ? { cue: event.cue, cueEndsAtMs: event.elapsedMs + CUE_VISIBLE_DURATION_MS }
        : {};
    case 'stopRequested':
      return isRecording(state) || state.phase === 'starting'
        ? { phase: 'saving', stopReason: event.reason, cueEndsAtMs: null, ...NO_COUNTDOWN }
        : {};
    case 'saveRetried':
      return { phase: 'saving' };
    case 'saveFailed':
      return { phase: 'saveFailed', isStorageFull: event.isStorageFull };
    case 'saved':
      return { phase: event.type };
    case 'cancelled':
      return { ...INITIAL_RECORDING_STATE, framing: state.framing };
  }
}

/** Returns state itself when nothing changes, so that a camera frame causes no render. */
export function reduceRecording(state: RecordingState, event: RecordingEvent): RecordingState {
  const changes = getChanges(state, event);
  const keys = Object.keys(changes) as (keyof RecordingState)[];
  return keys.some((key) => changes[key] !== state[key]) ? { ...state, ...changes } : state;
}

/** Returns the hands-free sound for the transition from previous to next, or null. */
export function getSetupSound(previous: RecordingState, next: RecordingState): SetupSound | null {
  if (next.phase === previous.phase) {
    return next.countdownSec === previous.countdownSec ? null : 'countdownTick';
  }
  if (!next.isHandsFree) return null;
  if (next.phase === 'countdown') return 'inFrame';
  if (next.phase === 'lifting') return next.hasRep ? null : 'start';
  return isRecording(previous) && next.phase === 'saving' ? 'stop' : null;
}
