import * as fc from 'fast-check';

import {
  COUNTDOWN_DURATION_MS,
  CUE_VISIBLE_DURATION_MS,
  INITIAL_RECORDING_STATE,
  isRecording,
  reduceRecording,
  type RecordingEvent,
} from './recordingState';

const IN_FRAME = { type: 'framingChanged', framing: { state: 'inFrame' } } as const;
const NO_PERSON = { type: 'framingChanged', framing: { state: 'noPerson' } } as const;
const STOP = { type: 'stopRequested', reason: 'lifter' } as const;

const start = (isHandsFree: boolean): RecordingEvent[] => [
  { type: 'startRequested', isHandsFree },
  { type: 'started', draftId: 'draft' },
];
const advanceTo = (elapsedMs: number) => ({ type: 'timeAdvanced', elapsedMs }) as const;
const giveCue = (text: string, elapsedMs = 0) =>
  ({ type: 'cueGiven', cue: { metric: 'trunk', timeMs: elapsedMs, text }, elapsedMs }) as const;
const reduceAll = (...events: RecordingEvent[]) =>
  events.reduce(reduceRecording, INITIAL_RECORDING_STATE);

describe('reduceRecording', () => {
  it('goes straight to lifting in manual mode', () => {
    expect(reduceAll(...start(false)).phase).toBe('lifting');
  });

  it('returns the same state for a time within the same second', () => {
    const state = reduceAll(...start(false), advanceTo(1000));
    expect(reduceRecording(state, advanceTo(1999))).toBe(state);
  });

  it('keeps the first stop reason', () => {
    const state = reduceAll(...start(false), STOP, { ...STOP, reason: 'interrupted' });
    expect(state.stopReason).toBe('lifter');
  });

  it('stays in saving when the recording ends before started arrives', () => {
    const [startRequested, started] = start(false);
    const state = reduceAll(startRequested, { ...STOP, reason: 'interrupted' }, started);
    expect(state).toMatchObject({ phase: 'saving', draftId: 'draft' });
  });

  it('shows the cue for CUE_VISIBLE_DURATION_MS', () => {
    const events = [...start(false), giveCue('Chest up', 1000)];
    const endMs = 1000 + CUE_VISIBLE_DURATION_MS;
    expect(reduceAll(...events, advanceTo(endMs - 1)).cueEndsAtMs).not.toBeNull();
    expect(reduceAll(...events, advanceTo(endMs)).cueEndsAtMs).toBeNull();
  });

  it('never records again after a stop, whatever follows', () => {
    const event = fc.oneof(
      fc.constantFrom<RecordingEvent>(
        ...start(true),
        IN_FRAME,
        NO_PERSON,
        giveCue('Chest up'),
        { type: 'trackingFailed' },
        { type: 'repsCounted', repCount: 3 },
        { type: 'saveFailed' },
        { type: 'saved' },
      ),
      fc.nat(20_000).map(advanceTo),
    );
    const property = fc.property(fc.boolean(), fc.array(event), (isHandsFree, events) => {
      const state = reduceAll(...start(isHandsFree), STOP, ...events);
      expect(isRecording(state)).toBe(false);
      expect(state.cue).toBeNull();
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('reduceRecording in hands-free mode', () => {
  it('does not count down until the body is in frame', () => {
    expect(reduceAll(...start(true), NO_PERSON, advanceTo(60_000)).phase).toBe('positioning');
  });

  it('counts down from the time that the body is in frame', () => {
    const state = reduceAll(...start(true), IN_FRAME, advanceTo(4000), advanceTo(6000));
    expect(state).toMatchObject({ phase: 'countdown', countdownSec: 3 });
  });

  it('starts the set when the countdown ends', () => {
    const state = reduceAll(
      ...start(true),
      IN_FRAME,
      advanceTo(0),
      advanceTo(COUNTDOWN_DURATION_MS),
    );
    expect(state).toMatchObject({ phase: 'lifting', countdownSec: null });
  });

  it('restarts the countdown after the lifter leaves the frame', () => {
    const leaving = [IN_FRAME, advanceTo(0), NO_PERSON, advanceTo(3000)];
    expect(reduceAll(...start(true), ...leaving, IN_FRAME, advanceTo(4000)).countdownSec).toBe(5);
  });

  it.each([
    [1, 'positioning'],
    [2, 'lifting'],
  ])('after %i reps out of frame is in phase %s', (repCount, phase) => {
    expect(reduceAll(...start(true), { type: 'repsCounted', repCount }).phase).toBe(phase);
  });

  it('becomes a manual recording when tracking fails', () => {
    const state = reduceAll(...start(true), { type: 'trackingFailed' });
    expect(state).toMatchObject({ phase: 'lifting', isHandsFree: false });
  });
});
