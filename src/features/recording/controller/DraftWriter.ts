import { createTaskQueue } from '@/concurrency/createTaskQueue';
import type { Draft } from '@/domain/draft';
import type { Size } from '@/math/size';
import type { PoseFrame } from '@/pose/poseSequence';
import type { LiveFrame, RecordingResult } from '@/services/camera';
import type { Services } from '@/services/services';
import { appendDraftKeypoints, finishDraft } from '@/useCases/filming/drafts';

/** Collects a recording's keypoints and stores them in its draft. */
export class DraftWriter {
  private size: Size = { width: 0, height: 0 };
  private readonly frames: PoseFrame[] = [];
  private savedFrameCount = 0;
  private readonly enqueueTask = createTaskQueue();

  constructor(
    private readonly services: Services,
    readonly draft: Draft,
  ) {}

  addFrame({ size, poseFrame }: LiveFrame): void {
    this.size = size;
    this.frames.push(poseFrame);
  }

  /** Never rejects: the frames of a failed write go into the next one. */
  autosave(): Promise<void> {
    return this.enqueueTask(() => this.appendUnsavedFrames()).catch((error: unknown) =>
      this.services.logger.logError('autosaveDraft', error),
    );
  }

  finish(result: RecordingResult, cue: Draft['cue']): Promise<void> {
    const sequence = { ...this.size, frames: this.frames };
    return this.enqueueTask(() =>
      finishDraft(this.services, { draftId: this.draft.id, sequence, cue, ...result }),
    );
  }

  private async appendUnsavedFrames(): Promise<void> {
    const frames = this.frames.slice(this.savedFrameCount);
    if (frames.length === 0) return;
    const sequence = { ...this.size, frames };
    await appendDraftKeypoints(this.services, { draftId: this.draft.id, sequence });
    this.savedFrameCount += frames.length;
  }
}
