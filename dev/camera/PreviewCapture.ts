import type { AnalysisSetup } from '@/exercises/identifiers';
import type { PixelFrame } from '@/pose/pixelFrame';
import type { PoseModel } from '@/pose/poseModel';
import type { PoseFrame } from '@/pose/poseSequence';
import { createPoseTracker, trackFrame } from '@/pose/poseTracker';
import type { CameraHandle, LiveFrame, RecordingResult } from '@/services/camera';
import type { PreviewVideoStorage } from '../video/PreviewVideoStorage';
import { FRAME_INTERVAL_MS, VideoFileWriter } from '../video/VideoFileWriter';
import type { CaptureStatus } from './captureStatus';
import type { FrameSource } from './frameSource';
import { waitUntilTime } from './waitUntilTime';

interface CaptureOptions {
  source: FrameSource;
  setup: AnalysisSetup;
  /** Null records without tracking. */
  model: PoseModel | null;
  videoStorage: PreviewVideoStorage;
  onPicture(frame: PixelFrame): void;
  onFrame(frame: LiveFrame): void;
  onStatus(status: CaptureStatus): void;
}

/** Shows, tracks and records every frame of a source, however long each frame takes. */
export class PreviewCapture implements CameraHandle {
  private status: CaptureStatus = 'standby';
  private isStopRequested = false;
  private isClosed = false;
  /** Serializes standby and recording, because the model runs one inference at a time. */
  private pendingTask: Promise<void>;

  constructor(private readonly options: CaptureOptions) {
    this.pendingTask = this.runStandby();
  }

  async startRecording(
    fileName: string,
    onFinished: (result: RecordingResult) => void,
  ): Promise<void> {
    const writer = await VideoFileWriter.open();
    this.isStopRequested = false;
    this.setStatus('recording');
    this.pendingTask = this.pendingTask
      .then(() => this.recordFrames(writer))
      .then(async () => this.options.videoStorage.writeVideo(fileName, await writer.finish()))
      // A phone also reports the end of a recording whose file failed.
      .catch(console.error)
      .then(() => {
        onFinished({ durationMs: writer.durationMs, isInterrupted: !this.isStopRequested });
        this.setStatus('standby');
      });
  }

  async stopRecording(): Promise<void> {
    this.isStopRequested = true;
    if (this.status !== 'standby') await this.pendingTask;
  }

  /** Interrupts a recording in progress. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.pendingTask;
    this.options.source.dispose();
  }

  private setStatus(status: CaptureStatus): void {
    if (status !== this.status) this.options.onStatus(status);
    this.status = status;
  }

  private async *trackFrames(): AsyncGenerator<[PixelFrame, PoseFrame | null]> {
    const { source, setup, model, onPicture } = this.options;
    const tracker = createPoseTracker(setup);
    // A phone has found the lifter by the time of Record, so the first frame gets a whole search.
    let searchBudget: number | undefined = Infinity;
    for await (const frame of source.readFrames()) {
      if (this.isClosed) return;
      onPicture(frame);
      yield [frame, model && (await trackFrame(tracker, frame, model, searchBudget))];
      searchBudget = undefined;
    }
  }

  private emitFrame(frame: PixelFrame, poseFrame: PoseFrame | null, isRecorded: boolean): void {
    const size = { width: frame.width, height: frame.height };
    if (poseFrame && !this.isClosed) this.options.onFrame({ size, poseFrame, isRecorded });
  }

  private async runStandby(): Promise<void> {
    const startedAtMs = Date.now();
    const isStandbyEnded = (): boolean => this.isClosed || this.status !== 'standby';
    for await (const [frame, poseFrame] of this.trackFrames()) {
      // A held frame has the same pose each time, so it is tracked once.
      do {
        this.emitFrame(frame, poseFrame && { ...poseFrame, t: Date.now() - startedAtMs }, false);
        await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
        if (isStandbyEnded()) return;
      } while (!this.options.source.isLive);
    }
  }

  private async recordFrames(writer: VideoFileWriter): Promise<void> {
    const { source } = this.options;
    let dueAtMs = Date.now();
    for await (const [frame, poseFrame] of this.trackFrames()) {
      await writer.addFrame(frame);
      this.emitFrame(frame, poseFrame, true);
      if (this.isStopRequested) {
        if (writer.durationMs >= source.minDurationMs) return;
        this.setStatus('completing');
      }
      const isPaced = !source.isLive && !this.isStopRequested;
      dueAtMs = Math.max(Date.now(), isPaced ? dueAtMs + FRAME_INTERVAL_MS : 0);
      await waitUntilTime(dueAtMs);
    }
    while (!source.isInterrupted && !this.isStopRequested && !this.isClosed) {
      this.setStatus('sourceEnded');
      await waitUntilTime(Date.now() + FRAME_INTERVAL_MS);
    }
  }
}
