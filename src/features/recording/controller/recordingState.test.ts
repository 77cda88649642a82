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

const createStartEvents = (isHandsFree: boolean): RecordingEvent[] => [
  { type: 'startRequested', isHandsFree },
  { type: 'started', draftId: 'draft' },
];
const createTimeEvent = (elapsedMs: number) => ({ type: 'timeAdvanced', elapsedMs }) as const;
const createCueEvent = (text: string, elapsedMs = 0) =>
  ({ type: 'cueEmitted', cue: { metric: 'trunk', timeMs: elapsedMs, text }, elapsedMs }) as const;
const reduceEvents = (...events: RecordingEvent[]) =>
  events.reduce(reduceRecording, INITIAL_RECORDING_STATE);

describe('reduceRecording', () => {
  it('enters lifting at once in manual mode', () => {
    expect(reduceEvents(...createStartEvents(false)).phase).toBe('lifting');
  });

  it('returns the same state for a time within the same second', () => {
    const state = reduceEvents(...createStartEvents(false), createTimeEvent(1000));
    expect(reduceRecording(state, createTimeEvent(1999))).toBe(state);
  });

  it('keeps the first stop reason', () => {
    const state = reduceEvents(...createStartEvents(false), STOP, {
      ...STOP,
      reason: 'interrupted',
    });
    expect(state.stopReason).toBe('lifter');
  });

  it('stays in saving when the recording ends before started arrives', () => {
    const [startRequested, started] = createStartEvents(false);
    const state = reduceEvents(startRequested, { ...STOP, reason: 'interrupted' }, started);
    expect(state).toMatchObject({ phase: 'saving', draftId: 'draft' });
  });

  it('shows the cue for CUE_VISIBLE_DURATION_MS', () => {
    const events = [...createStartEvents(false), createCueEvent('Chest up', 1000)];
    const endMs = 1000 + CUE_VISIBLE_DURATION_MS;
    expect(reduceEvents(...events, createTimeEvent(endMs - 1)).cueEndsAtMs).not.toBeNull();
    expect(reduceEvents(...events, createTimeEvent(endMs)).cueEndsAtMs).toBeNull();
  });

  it('never enters a recording phase after stopRequested', () => {
    const event = fc.oneof(
      fc.constantFrom<RecordingEvent>(
        ...createStartEvents(true),
        IN_FRAME,
        NO_PERSON,
        createCueEvent('Chest up'),
        { type: 'trackingFailed' },
        { type: 'repsCounted', repCount: 3 },
        { type: 'saveFailed', isStorageFull: false },
        { type: 'saved' },
      ),
      fc.nat(20_000).map(createTimeEvent),
    );
    const property = fc.property(fc.boolean(), fc.array(event), (isHandsFree, events) => {
      const state = reduceEvents(...createStartEvents(isHandsFree), STOP, ...events);
      expect(isRecording(state)).toBe(false);
      expect(state.cue).toBeNull();
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('reduceRecording in hands-free mode', () => {
  it('does not count down until the body is in frame', () => {
    expect(reduceEvents(...createStartEvents(true), NO_PERSON, createTimeEvent(60_000)).phase).toBe(
      'positioning',
    );
  });

  it('counts down from the time that the body is in frame', () => {
    const state = reduceEvents(
      ...createStartEvents(true),
      IN_FRAME,
      createTimeEvent(4000),
      createTimeEvent(6000),
    );
    expect(state).toMatchObject({ phase: 'countdown', countdownSec: 3 });
  });

  it('starts the set when the countdown ends', () => {
    const state = reduceEvents(
      ...createStartEvents(true),
      IN_FRAME,
      createTimeEvent(0),
      createTimeEvent(COUNTDOWN_DURATION_MS),
    );
    expect(state).toMatchObject({ phase: 'lifting', countdownSec: null });
  });

  it('restarts the countdown after the lifter leaves the frame', () => {
    const frameExitEvents = [IN_FRAME, createTimeEvent(0), NO_PERSON, createTimeEvent(3000)];
    expect(
      reduceEvents(...createStartEvents(true), ...frameExitEvents, IN_FRAME, createTimeEvent(4000))
        .countdownSec,
    ).toBe(5);
  });

  it.each([
    [1, 'positioning'],
    [2, 'lifting'],
  ])('after %i reps out of frame is in phase %s', (repCount, phase) => {
    expect(reduceEvents(...createStartEvents(true), { type: 'repsCounted', repCount }).phase).toBe(
      phase,
    );
  });

  it('clears isHandsFree when tracking fails', () => {
    const state = reduceEvents(...createStartEvents(true), { type: 'trackingFailed' });
    expect(state).toMatchObject({ phase: 'lifting', isHandsFree: false });
  });
});
