import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { PixelFrame } from '@/pose/pixelFrame';
import type { DecodeRequest, VideoDecoder } from '@/services/video';
import { readThumbnailPixels } from './readThumbnailPixels';
import { runInForeground } from './runInForeground';

const LOAD_TIMEOUT_MS = 15_000;
/** Bounds the native bitmaps in memory. Android opens the file again for each batch. */
const BATCH_SIZE = 32;
/** Tracking makes many requests in a row, and loading a player for each would cost more than its frames. */
const PLAYER_IDLE_TIMEOUT_MS = 10_000;
/** The audio track can be longer than the video track, and iOS fails a whole batch for one time past it. */
const END_MARGIN_MS = 150;
const PROBE_SIZE = 64;

function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscriptions = [
      player.addListener('statusChange', ({ error }) => checkStatus(error?.message)),
      player.addListener('sourceLoad', () => checkStatus()),
    ];
    const timer = setTimeout(
      () =>
        settlePromise(
          new Error(
            `The video did not load within ${LOAD_TIMEOUT_MS} ms; status is ${player.status}.`,
          ),
        ),
      LOAD_TIMEOUT_MS,
    );

    function settlePromise(error?: Error): void {
      clearTimeout(timer);
      subscriptions.forEach((subscription) => subscription.remove());
      if (error) reject(error);
      else resolve();
    }

    function checkStatus(errorMessage = 'no detail'): void {
      if (player.status === 'error')
        settlePromise(new Error(`The video did not load: ${errorMessage}`));
      else if (player.status === 'readyToPlay' && player.duration > 0) settlePromise();
    }

    checkStatus();
  });
}

let idlePlayer: { uri: string; player: VideoPlayer; timer: ReturnType<typeof setTimeout> } | null =
  null;

/** Returns the idle player if it has loaded uri, and releases it otherwise. */
function takeIdlePlayer(uri: string | null): VideoPlayer | null {
  const previous = idlePlayer;
  idlePlayer = null;
  clearTimeout(previous?.timer);
  if (previous?.uri === uri) return previous.player;
  previous?.player.release();
  return null;
}

function releaseIdlePlayer(): void {
  takeIdlePlayer(null);
}

/** After a failure the player is released, so that the next attempt starts with a new one. */
async function runWithLoadedPlayer<Result>(
  uri: string,
  readVideo: (player: VideoPlayer) => Promise<Result>,
): Promise<Result> {
  const player = takeIdlePlayer(uri) ?? createVideoPlayer(uri);
  try {
    await waitUntilLoaded(player);
    const result = await readVideo(player);
    releaseIdlePlayer();
    idlePlayer = { uri, player, timer: setTimeout(releaseIdlePlayer, PLAYER_IDLE_TIMEOUT_MS) };
    return result;
  } catch (error) {
    player.release();
    throw error;
  }
}

async function generateThumbnails(
  player: VideoPlayer,
  timesMs: readonly number[],
  maxSize: number,
): Promise<VideoThumbnail[]> {
  const lastTimeMs = Math.max(0, player.duration * 1000 - END_MARGIN_MS);
  const thumbnails = await player.generateThumbnailsAsync(
    timesMs.map((timeMs) => Math.min(timeMs, lastTimeMs) / 1000),
    { maxWidth: maxSize, maxHeight: maxSize },
  );
  // AVAssetImageGenerator does not guarantee the order of its results.
  return thumbnails.sort((first, second) => first.requestedTime - second.requestedTime);
}

function releaseThumbnails(thumbnails: VideoThumbnail[]): void {
  thumbnails.forEach((thumbnail) => thumbnail.release());
}

async function decodeBatch(
  { uri, maxSize, signal }: DecodeRequest,
  timesMs: readonly number[],
): Promise<PixelFrame[]> {
  const thumbnails = await runWithLoadedPlayer(uri, (player) =>
    generateThumbnails(player, timesMs, maxSize),
  );
  try {
    const frames: PixelFrame[] = [];
    // Android derives actualTime from the mean frame rate, which is wrong for a variable frame rate.
    for (const [index, timeMs] of timesMs.entries()) {
      if (signal?.aborted) break;
      const thumbnail = thumbnails[index];
      if (!thumbnail) throw new Error(`The video has no frame at timeMs=${timeMs}.`);
      frames.push(await readThumbnailPixels(thumbnail, timeMs));
    }
    return frames;
  } finally {
    releaseThumbnails(thumbnails);
  }
}

export const videoDecoder: VideoDecoder = {
  probeVideo: (uri) =>
    runInForeground(() =>
      runWithLoadedPlayer(uri, async (player) => {
        // A file with only sound, or with a codec that the phone lacks, loads but gives no frame.
        releaseThumbnails(await generateThumbnails(player, [0], PROBE_SIZE));
        return { durationMs: Math.round(player.duration * 1000) };
      }),
    ),

  async decodeFrames(request, onFrame) {
    const { timesMs, signal } = request;
    for (let index = 0; index < timesMs.length && !signal?.aborted; index += BATCH_SIZE) {
      const batchTimesMs = timesMs.slice(index, index + BATCH_SIZE);
      for (const frame of await runInForeground(() => decodeBatch(request, batchTimesMs))) {
        if (signal?.aborted) return;
        await onFrame(frame);
      }
    }
  },
};
