import { checkFraming } from '@/analysis/framing';
import { createAngleWatcher } from '@/analysis/live/angleWatcher';
import { createLiveAnalyzer, type LiveAnalyzer } from '@/analysis/live/liveAnalyzer';
import type { Cue } from '@/analysis/setReport';
import { MAX_VIDEO_DURATION_MS } from '@/domain/draft';
import { isStorageFullError } from '@/domain/errorCategory';
import { getAnalysisSetup, type FilmingSetup } from '@/domain/filmingSetup';
import type { Settings } from '@/domain/settings';
import type { CameraHandle, LiveFrame, RecordingResult } from '@/services/camera';
import { createErrorHandler } from '@/services/logger';
import type { Services } from '@/services/services';
import { createDraft, discardDraft } from '@/useCases/filming/drafts';
import { getCueReference, type CueContext } from '@/useCases/filming/getCueReference';
import { getStorageStatus } from '@/useCases/filming/storage';
import { DraftWriter } from './DraftWriter';
import { createFramingFilter } from './framingFilter';
import {
  getSetupSound,
  INITIAL_RECORDING_STATE,
  isRecording,
  reduceRecording,
  type RecordingEvent,
  type RecordingState,
  type StopReason,
} from './recordingState';

const AUTOSAVE_INTERVAL_MS = 3000;
const TICK_INTERVAL_MS = 250;

export type RecordingSettings = Pick<
  Settings,
  'isHandsFreeEnabled' | 'isVoiceCueEnabled' | 'isHapticsEnabled'
>;

/** State that exists from Record until the draft is saved or discarded. */
interface ActiveRecording {
  camera: CameraHandle;
  settings: RecordingSettings;
  writer: DraftWriter;
  cueContext: CueContext;
  analyzer: LiveAnalyzer | null;
  /** The clock's time at video time 0, as of the latest frame. */
  originMs: number;
  elapsedMs: number;
  autosavedAtMs: number;
  result: RecordingResult | null;
  isDiscarded: boolean;
}

/** Runs the recording state machine against the camera, the draft and the cue output. */
export class RecordingController {
  private state = INITIAL_RECORDING_STATE;
  private readonly listeners = new Set<() => void>();
  private filterFraming = createFramingFilter();
  private readonly watchAngle: ReturnType<typeof createAngleWatcher>;
  private recording: ActiveRecording | null = null;
  private tickTimer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly services: Services,
    private readonly setup: FilmingSetup,
  ) {
    this.watchAngle = createAngleWatcher(getAnalysisSetup(setup));
  }

  readonly getState = (): RecordingState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Does nothing unless idle. Rejects, leaving no draft, when the draft or the camera fails. */
  async start(camera: CameraHandle, settings: RecordingSettings): Promise<void> {
    if (this.state.phase !== 'idle') return;
    this.dispatch({ type: 'startRequested', isHandsFree: settings.isHandsFreeEnabled });
    try {
      const recording = await this.createRecording(camera, settings);
      const { draft } = recording.writer;
      this.recording = recording;
      await camera.startRecording(draft.videoFileName, (result) =>
        this.finishRecording(recording, result),
      );
      recording.originMs = this.services.clock.getNowMs();
      this.dispatch({ type: 'started', draftId: draft.id });
    } catch (error) {
      await this.deleteDraft();
      throw error;
    }
  }

  stop(reason: StopReason): void {
    const { recording } = this;
    if (!recording || !isRecording(this.state)) return;
    this.services.cueOutput.stopSpeaking();
    this.dispatch({ type: 'stopRequested', reason });
    // A camera that cannot stop never calls back, so the keypoints are saved without it.
    recording.camera.stopRecording().catch((error: unknown) => {
      this.services.logger.logError('stopRecording', error);
      this.finishRecording(recording, { durationMs: recording.elapsedMs, isInterrupted: true });
    });
  }

  /** Stops the recording, and deletes its draft once the camera has closed the file. */
  discard(): void {
    if (!this.recording || !isRecording(this.state)) return;
    this.recording.isDiscarded = true;
    this.stop('lifter');
  }

  retrySave(): void {
    if (this.state.phase !== 'saveFailed') return;
    this.dispatch({ type: 'saveRetried' });
    void this.saveDraft();
  }

  handleFrame(frame: LiveFrame): void {
    const { recording } = this;
    const { t: timeMs, joints } = frame.poseFrame;
    // After the first rep the framing is not shown, and the lifter walking back would change it.
    if (!this.state.hasRep) {
      const framing = this.filterFraming(
        checkFraming(joints, getAnalysisSetup(this.setup)),
        timeMs,
      );
      this.dispatch({ type: 'framingChanged', framing });
      this.dispatch({
        type: 'angleChanged',
        requiredTurnDeg: this.watchAngle(frame.poseFrame, frame.size),
      });
    }
    if (!recording || recording.result || !frame.isRecorded) return;
    recording.writer.addFrame(frame);
    recording.originMs = this.services.clock.getNowMs() - timeMs;
    this.advanceTime(recording, timeMs);
    if (isRecording(this.state)) this.analyzeFrame(recording, frame);
  }

  /** Clears the framing state of the previous camera session. */
  resetFraming(): void {
    this.filterFraming = createFramingFilter();
    this.dispatch({ type: 'framingChanged', framing: null });
  }

  handleTrackingFailure(): void {
    this.dispatch({ type: 'trackingFailed' });
  }

  private dispatch(event: RecordingEvent): void {
    const previous = this.state;
    this.state = reduceRecording(previous, event);
    if (this.state === previous) return;
    if (isRecording(this.state) !== isRecording(previous)) this.updateTickTimer();
    const sound = getSetupSound(previous, this.state);
    if (sound) this.services.cueOutput.playSetupSound(sound);
    this.listeners.forEach((listener) => listener());
  }

  private async createRecording(
    camera: CameraHandle,
    settings: RecordingSettings,
  ): Promise<ActiveRecording> {
    const cueContext = await getCueReference(this.services, this.setup);
    const writer = new DraftWriter(this.services, await createDraft(this.services, this.setup));
    const times = { originMs: 0, elapsedMs: 0, autosavedAtMs: 0 };
    const progress = { analyzer: null, result: null, isDiscarded: false };
    return { camera, settings, writer, cueContext, ...times, ...progress };
  }

  /** Advances elapsedMs from the clock while no frame arrives, as when the model did not load. */
  private updateTickTimer(): void {
    clearInterval(this.tickTimer);
    const { recording } = this;
    if (!recording || !isRecording(this.state)) return;
    this.tickTimer = setInterval(
      () => this.advanceTime(recording, this.services.clock.getNowMs() - recording.originMs),
      TICK_INTERVAL_MS,
    );
  }

  private advanceTime(recording: ActiveRecording, timeMs: number): void {
    const elapsedMs = Math.max(recording.elapsedMs, timeMs);
    recording.elapsedMs = elapsedMs;
    const previousPhase = this.state.phase;
    this.dispatch({ type: 'timeAdvanced', elapsedMs });
    // Movements before the end of the countdown are setup, and must not end the set.
    if (previousPhase === 'countdown' && this.state.phase === 'lifting') recording.analyzer = null;
    if (elapsedMs >= MAX_VIDEO_DURATION_MS) this.stop('timeLimit');
    if (elapsedMs - recording.autosavedAtMs < AUTOSAVE_INTERVAL_MS) return;
    recording.autosavedAtMs = elapsedMs;
    void recording.writer.autosave();
    getStorageStatus(this.services).then(
      ({ level }) => level === 'full' && this.stop('lowStorage'),
      // Unknown free space is no reason to end a set.
      createErrorHandler(this.services.logger, 'getStorageStatus'),
    );
  }

  private analyzeFrame(recording: ActiveRecording, { size, poseFrame }: LiveFrame): void {
    recording.analyzer ??= createLiveAnalyzer({
      ...getAnalysisSetup(this.setup),
      ...recording.cueContext,
      size,
    });
    const { analyzer } = recording;
    const cue = analyzer.addFrame(poseFrame);
    this.dispatch({ type: 'repsCounted', repCount: analyzer.getRepCount() });
    if (this.state.phase !== 'lifting') return;
    if (cue) this.emitCue(recording, cue);
    if (this.state.isHandsFree && analyzer.isSetFinished()) this.stop('setFinished');
  }

  private emitCue({ settings, elapsedMs }: ActiveRecording, cue: Cue): void {
    const { isVoiceCueEnabled, isHapticsEnabled } = settings;
    if (!isVoiceCueEnabled && !isHapticsEnabled) return;
    if (isVoiceCueEnabled) this.services.cueOutput.speakCue(cue.text);
    if (isHapticsEnabled) this.services.cueOutput.playCueHaptic();
    this.dispatch({ type: 'cueEmitted', cue, elapsedMs });
  }

  private finishRecording(recording: ActiveRecording, result: RecordingResult): void {
    if (recording.result) return;
    recording.result = result;
    // This event is a no-op when stop has already been called.
    this.dispatch({ type: 'stopRequested', reason: 'interrupted' });
    void (recording.isDiscarded ? this.deleteDraft() : this.saveDraft());
  }

  private async saveDraft(): Promise<void> {
    if (!this.recording?.result) return;
    await this.recording.writer.finish(this.recording.result, this.state.cue).then(
      () => this.dispatch({ type: 'saved' }),
      (error: unknown) => {
        this.services.logger.logError('finishDraft', error);
        this.dispatch({ type: 'saveFailed', isStorageFull: isStorageFullError(error) });
      },
    );
  }

  private async deleteDraft(): Promise<void> {
    const draftId = this.recording?.writer.draft.id;
    this.recording = null;
    // A draft that cannot be deleted is offered again as an interrupted recording.
    if (draftId)
      await discardDraft(this.services, { draftId }).catch(
        createErrorHandler(this.services.logger, 'discardDraft'),
      );
    this.dispatch({ type: 'cancelled' });
  }
}
