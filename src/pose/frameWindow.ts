import type { PixelFrame } from './pixelFrame';
import { measurePatchShift, PATCH_SIDE, type PatchLayout, samplePatch } from './pixelPatch';

/** Every fourth frame is always decoded, which matches the longest run of reused poses. */
const MAX_STRIDE = 4;
/** Sample times per window. It bounds the frames in memory, at about 0.6 MB each. */
export const WINDOW_LENGTH = 12 * MAX_STRIDE;
/**
 * How many sample times a request can lie before the latest one. The pose at the end of a window is
 * judged with the next window, and can then need the times of the two strides before it.
 */
export const MAX_LOOKBACK = WINDOW_LENGTH + 2 * MAX_STRIDE;
/** Patches along the frame's longer side. */
const GRID_SIDE = 8;
/** Two frames are alike while no patch shifts by this many sample spacings. */
const MAX_STILL_SHIFT = 0.7;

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
function isStill(first?: PixelFrame | null, last?: PixelFrame | null): boolean {
  if (!first || !last || first.width !== last.width || first.height !== last.height) return false;
  return listGridPatches(first).every(
    (layout) => measurePatchShift(samplePatch(first, layout), last) < MAX_STILL_SHIFT,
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
 * Decodes every fourth of timesMs and the last, and in a second request the midpoint of each
 * interval whose ends differ.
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

  const step = MAX_STRIDE / 2;
  const midpointTimesMs = timesMs.filter(
    (_, index) =>
      index % MAX_STRIDE === step && !isStill(getFrame(index - step), getFrame(index + step)),
  );
  await decodeMissingFrames(frames, midpointTimesMs, decodeFrames);
}
