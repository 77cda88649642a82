import type { PixelFrame } from './pixelFrame';
import { measurePatchShift, PATCH_SIDE, type PatchLayout, samplePatch } from './pixelPatch';

/** Every fourth frame is always decoded, which matches the longest run of reused poses. */
const MAX_STRIDE = 4;
/** Sample times per window. It bounds the frames in memory, at about 0.6 MB each. */
export const WINDOW_LENGTH = 12 * MAX_STRIDE;
/** Patches along the frame's longer side. */
const GRID_SIDE = 8;
/**
 * Each level decodes the midpoints of the intervals of 2 × step samples in which any one patch
 * shifts by maxShift sample spacings or more. A longer interval must be stiller to be skipped.
 */
const REFINEMENT_LEVELS = [
  { step: 2, maxShift: 0.7 },
  { step: 1, maxShift: 1.1 },
];

/** Returns one entry per time, in order: the frame, or null where the video is damaged. */
export type DecodeFrames = (timesMs: number[]) => Promise<(PixelFrame | null)[]>;

/** Decoded frames by sample time. A time that was not decoded has no entry. */
export type FrameWindow = Map<number, PixelFrame | null>;

function listGridPatches({ width, height }: PixelFrame): PatchLayout[] {
  const patchSize = Math.max(width, height) / GRID_SIDE;
  const listCenters = (length: number): number[] => {
    const count = Math.ceil(length / patchSize);
    return Array.from({ length: count }, (_, index) => ((index + 0.5) * length) / count);
  };
  const spacing = patchSize / PATCH_SIDE;
  return listCenters(height).flatMap((centerY) =>
    listCenters(width).map((centerX) => ({ centerX, centerY, spacing })),
  );
}

/** The whole frame is compared, because the joints of a frame are not known before it is tracked. */
function isStill(first: PixelFrame | null, last: PixelFrame | null, maxShift: number): boolean {
  if (!first || !last || first.width !== last.width || first.height !== last.height) return false;
  return listGridPatches(first).every(
    (layout) => measurePatchShift(samplePatch(first, layout), last) < maxShift,
  );
}

/** Adds to frames those of timesMs that it lacks, in one request. */
export async function decodeMissingFrames(
  frames: FrameWindow,
  timesMs: number[],
  decodeFrames: DecodeFrames,
): Promise<void> {
  const missingTimesMs = timesMs.filter((timeMs) => !frames.has(timeMs));
  if (missingTimesMs.length === 0) return;
  const decodedFrames = await decodeFrames(missingTimesMs);
  missingTimesMs.forEach((timeMs, index) => frames.set(timeMs, decodedFrames[index] ?? null));
}

/**
 * Decodes every fourth of timesMs and the last, and then halves each interval whose ends differ,
 * because a phone pays a seek and a file for every frame. Each level is one request.
 */
export async function decodeMovingFrames(
  frames: FrameWindow,
  timesMs: number[],
  decodeFrames: DecodeFrames,
): Promise<void> {
  const lastIndex = timesMs.length - 1;
  const getFrame = (index: number): PixelFrame | null | undefined =>
    frames.get(timesMs[Math.min(index, lastIndex)]!);
  const gridTimesMs = timesMs.filter((_, index) => index % MAX_STRIDE === 0 || index === lastIndex);
  await decodeMissingFrames(frames, gridTimesMs, decodeFrames);

  for (const { step, maxShift } of REFINEMENT_LEVELS) {
    const midpointTimesMs = timesMs.filter((_, index) => {
      if (index % (2 * step) !== step) return false;
      const [first, last] = [getFrame(index - step), getFrame(index + step)];
      // An end that was not decoded lies in a longer interval that was found still.
      return first !== undefined && last !== undefined && !isStill(first, last, maxShift);
    });
    await decodeMissingFrames(frames, midpointTimesMs, decodeFrames);
  }
}
