import { getProfile } from '@/exercises/profiles/catalog';
import type { PoseFrame, PoseSequence } from '@/pose/poseSequence';
import { createPoseSampler } from '../sampling/poseSampler';
import type { Cue } from '../setReport';
import { createCueDetector } from './cueDetector';
import type { LiveOptions } from './liveOptions';
import { createLiveRepTracker } from './liveRepTracker';
import { createSetEndDetector } from './setEndDetector';

/** Analyzes the frames of one recording as they arrive. */
export interface LiveAnalyzer {
  /** Returns a cue at most once. */
  addFrame(frame: PoseFrame): Cue | null;
  getRepCount(): number;
  /** True from when the lifter has clearly finished. */
  isSetFinished(): boolean;
}

export function createLiveAnalyzer(options: LiveOptions): LiveAnalyzer {
  const profile = getProfile(options.profileId);
  const repTracker = createLiveRepTracker(profile);
  const cueDetector = createCueDetector(options, repTracker);
  const endDetector = createSetEndDetector();
  let frameMs = 0;
  let cue: Cue | null = null;
  let isFinished = false;

  const sampler = createPoseSampler(profile, options.size, (sample) => {
    const rep = repTracker.addSample(sample);
    endDetector.addSample(sample);
    if (rep) endDetector.addRep(rep, repTracker.getRepCount());
    if (cue) return;
    if (rep) cueDetector.addRep();
    cue = cueDetector.findCue(frameMs);
  });

  return {
    addFrame(frame) {
      const previousCue = cue;
      frameMs = frame.t;
      sampler.addFrame(frame);
      isFinished ||= endDetector.isFinished(frameMs);
      return previousCue ? null : cue;
    },
    getRepCount: repTracker.getRepCount,
    isSetFinished: () => isFinished,
  };
}

/** Returns the cue that live analysis produces for `sequence`, or null. */
export function replayLiveCue(
  sequence: PoseSequence,
  options: Omit<LiveOptions, 'size'>,
): Cue | null {
  const analyzer = createLiveAnalyzer({ ...options, size: sequence });
  for (const frame of sequence.frames) {
    const cue = analyzer.addFrame(frame);
    if (cue) return cue;
  }
  return null;
}
