import { MAX_VIDEO_DURATION_MS } from '@/domain/draft';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { PoseSequence } from '@/pose/poseSequence';
import { createSquatSequence } from '@/test/fixtures/demonstrationSequences';
import { createCameraServices, type CameraServices } from '@/test/support/createCameraServices';
import { filmSet } from '@/test/support/setFixtures';
import { getDraftDetails, listDrafts, loadDraftContent } from '@/useCases/filming/drafts';
import { RecordingController, type RecordingSettings } from './RecordingController';
import type { RecordingPhase } from './recordingState';

const SETUP = {
  exerciseId: 'bodyweight-squat',
  profileId: 'bodyweight-squat',
  cameraAngle: 'side',
} as const;
const HANDS_FREE = { isHandsFreeEnabled: true };

const createLeaningSet = (...repIndices: number[]) =>
  createSquatSequence({
    framesPerSecond: 15,
    faults: repIndices.map((repIndex) => ({ repIndex, trunkLeanDeg: 20 })),
  });
const createHandsFreeSet = (options = {}) =>
  createSquatSequence({ framesPerSecond: 15, leadInMs: 7000, leadOutMs: 20_000, ...options });
const sliceSequence = (sequence: PoseSequence, startMs: number, endMs = Infinity) => ({
  ...sequence,
  frames: sequence.frames.filter(({ t }) => t >= startMs && t < endMs),
});

const cleanupCallbacks: (() => Promise<void>)[] = [];
afterEach(() => Promise.all(cleanupCallbacks.splice(0).map((runCleanup) => runCleanup())));

function openCamera(services = createCameraServices()) {
  const { camera } = services;
  const controller = new RecordingController(services, SETUP);
  camera.listeners = {
    onReady: () => undefined,
    onFailure: () => undefined,
    onFrame: (frame) => controller.handleFrame(frame),
  };
  const waitForPhase = (...phases: RecordingPhase[]) =>
    new Promise<void>((resolve) => {
      const resolveIfReached = () => phases.includes(controller.getState().phase) && resolve();
      controller.subscribe(resolveIfReached);
      resolveIfReached();
    });
  cleanupCallbacks.push(() => {
    controller.stop('lifter');
    return waitForPhase('idle', 'saved', 'saveFailed');
  });
  return {
    services,
    camera,
    controller,
    waitForPhase,
    startRecording: (settings: Partial<RecordingSettings> = {}) =>
      controller.start(camera, { ...DEFAULT_SETTINGS, ...settings }),
    readDraft: () => loadDraftContent(services, controller.getState().draftId!),
  };
}

/** An autosave is enqueued in the database within one task, and a read is enqueued after it. */
async function flushWrites({ database }: CameraServices) {
  await new Promise((resolve) => setTimeout(resolve));
  await database.read(async () => undefined);
}

describe('RecordingController draft', () => {
  it('contains every recorded frame after Stop', async () => {
    const { camera, controller, startRecording, waitForPhase, readDraft } = openCamera();
    const sequence = createLeaningSet();
    camera.play(sliceSequence(sequence, 0, 1000));
    await startRecording();
    camera.play(sequence);
    controller.stop('lifter');
    await waitForPhase('saved');
    const content = await readDraft();
    expect(content?.sequence?.frames).toHaveLength(sequence.frames.length);
    expect(content?.draft.isInterrupted).toBe(false);
  });

  it('is created once when start is called twice', async () => {
    const { services, startRecording } = openCamera();
    await Promise.all([startRecording(), startRecording()]);
    expect(await listDrafts(services)).toHaveLength(1);
  });

  it('contains the autosaved reps without a video after a crash', async () => {
    const { services, camera, controller, startRecording } = openCamera();
    await startRecording();
    camera.play(createLeaningSet());
    await flushWrites(services);
    const draftId = controller.getState().draftId!;
    expect(await getDraftDetails(services.relaunch(), { draftId })).toMatchObject({
      detectedRepCount: 5,
      videoUri: null,
    });
  });

  it('autosaves the frames of a failed write with the next one', async () => {
    const { services, camera, startRecording, readDraft } = openCamera();
    const sequence = createLeaningSet();
    await startRecording();
    services.databaseFaults.failWrites();
    camera.play(sliceSequence(sequence, 0, 4000));
    await flushWrites(services);
    services.databaseFaults.allowWrites();
    camera.play(sliceSequence(sequence, 4000));
    await flushWrites(services);
    expect((await readDraft())?.sequence?.frames).toHaveLength(sequence.frames.length);
  });

  it('is saved by retrySave after the last write fails', async () => {
    const { services, camera, controller, startRecording, waitForPhase, readDraft } = openCamera();
    await startRecording();
    services.databaseFaults.failWrites();
    camera.play(createLeaningSet());
    controller.stop('lifter');
    await waitForPhase('saveFailed');
    services.databaseFaults.allowWrites();
    controller.retrySave();
    await waitForPhase('saved');
    expect((await readDraft())?.sequence?.frames).toHaveLength(createLeaningSet().frames.length);
  });

  it('is saved as interrupted when the camera cannot stop', async () => {
    const { camera, controller, startRecording, waitForPhase, readDraft } = openCamera();
    await startRecording();
    jest.spyOn(camera, 'stopRecording').mockRejectedValue(new Error('recorder failed'));
    controller.stop('lifter');
    await waitForPhase('saved');
    expect((await readDraft())?.draft.isInterrupted).toBe(true);
  });

  it('is deleted when the camera does not start', async () => {
    const { services, camera, controller, startRecording } = openCamera();
    jest.spyOn(camera, 'startRecording').mockRejectedValue(new Error('recorder failed'));
    await expect(startRecording()).rejects.toThrow('recorder failed');
    expect(await listDrafts(services)).toEqual([]);
    expect(controller.getState().phase).toBe('idle');
  });
});

describe('RecordingController limits', () => {
  it('stops at MAX_VIDEO_DURATION_MS by the clock when no frame arrives', async () => {
    const { services, controller, startRecording, waitForPhase } = openCamera();
    await startRecording();
    services.clock.advance(MAX_VIDEO_DURATION_MS);
    await waitForPhase('saved');
    expect(controller.getState().stopReason).toBe('timeLimit');
  });

  it('stops when less than 100 MB is free', async () => {
    const { services, camera, controller, startRecording, waitForPhase } = openCamera();
    await startRecording();
    services.videoStorage.freeBytes = 99e6;
    camera.play(createLeaningSet());
    await waitForPhase('saved');
    expect(controller.getState().stopReason).toBe('lowStorage');
  });

  it('notifies its listeners once a second and once a rep, not once a frame', async () => {
    const { camera, controller, startRecording } = openCamera();
    await startRecording();
    const listener = jest.fn();
    controller.subscribe(listener);
    camera.play(createLeaningSet());
    const { elapsedSec, repCount } = controller.getState();
    expect(listener.mock.calls.length).toBeLessThanOrEqual(elapsedSec + repCount + 1);
  });
});

describe('RecordingController cue', () => {
  it.each([
    { isVoiceCueEnabled: true, isHapticsEnabled: false },
    { isVoiceCueEnabled: false, isHapticsEnabled: true },
    { isVoiceCueEnabled: false, isHapticsEnabled: false },
  ])('follows %j', async (settings) => {
    const { services, camera, controller, startRecording } = openCamera();
    await startRecording(settings);
    camera.play(createLeaningSet(3));
    expect({
      isVoiceCueEnabled: services.cueOutput.spokenTexts.length === 1,
      isHapticsEnabled: services.cueOutput.hapticCount === 1,
    }).toEqual(settings);
    expect(controller.getState().cue !== null).toBe(Object.values(settings).includes(true));
  });

  it('is not emitted for frames that arrive after Stop', async () => {
    const { services, camera, controller, startRecording } = openCamera();
    await startRecording();
    jest.spyOn(camera, 'stopRecording').mockResolvedValue();
    controller.stop('lifter');
    camera.play(createLeaningSet(3));
    camera.interrupt();
    expect(services.cueOutput.spokenTexts).toEqual([]);
  });

  it('compares the first rep with an earlier set of the session', async () => {
    const { services, camera, startRecording } = openCamera();
    await filmSet(services, { sequence: createLeaningSet() });
    await startRecording();
    camera.play(createLeaningSet(0, 1, 2, 3, 4));
    expect(services.cueOutput.spokenTexts).toEqual(['Hold your position']);
  });
});

describe('RecordingController in hands-free mode', () => {
  it('plays the in-frame, countdown, start and stop sounds in order', async () => {
    const { services, camera, startRecording } = openCamera();
    await startRecording(HANDS_FREE);
    camera.play(createHandsFreeSet());
    const ticks = Array(4).fill('countdownTick');
    expect(services.cueOutput.setupSounds).toEqual(['inFrame', ...ticks, 'start', 'stop']);
  });

  it('stops automatically with every rep recorded', async () => {
    const { services, camera, controller, startRecording, waitForPhase } = openCamera();
    await startRecording(HANDS_FREE);
    camera.play(createHandsFreeSet());
    await waitForPhase('saved');
    const draftId = controller.getState().draftId!;
    expect((await getDraftDetails(services, { draftId }))?.detectedRepCount).toBe(5);
  });

  it('stops automatically although the feet were never in frame', async () => {
    const { services, camera, startRecording } = openCamera();
    const sequence = createHandsFreeSet();
    for (const { joints } of sequence.frames) joints!.leftToe.y = joints!.rightToe.y = 1;
    await startRecording(HANDS_FREE);
    camera.play(sequence);
    expect(services.cueOutput.setupSounds).toEqual(['stop']);
  });

  it('emits the cue after the setup sounds', async () => {
    const { services, camera, startRecording } = openCamera();
    await startRecording(HANDS_FREE);
    camera.play(createHandsFreeSet({ faults: [{ repIndex: 3, trunkLeanDeg: 20 }] }));
    expect(services.cueOutput.spokenTexts).toEqual(['Hold your position']);
  });

  it('plays no sound and keeps recording when isHandsFreeEnabled is false', async () => {
    const { services, camera, startRecording } = openCamera();
    await startRecording();
    camera.play(createHandsFreeSet());
    expect(services.cueOutput.setupSounds).toEqual([]);
    expect(camera.isRecording).toBe(true);
  });
});
