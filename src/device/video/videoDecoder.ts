import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import type { VideoDecoder } from '@/services/video';
import { readThumbnailPixels } from './readThumbnailPixels';

const LOAD_TIMEOUT_MS = 15_000;
/** Bounds the native bitmaps in memory and the delay of a cancellation. */
const BATCH_SIZE = 8;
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

async function runWithLoadedPlayer<Result>(
  uri: string,
  readVideo: (player: VideoPlayer) => Promise<Result>,
): Promise<Result> {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilLoaded(player);
    return await readVideo(player);
  } finally {
    player.release();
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

export const videoDecoder: VideoDecoder = {
  probeVideo: (uri) =>
    runWithLoadedPlayer(uri, async (player) => {
      // A file with only sound, or with a codec that the phone lacks, loads but gives no frame.
      releaseThumbnails(await generateThumbnails(player, [0], PROBE_SIZE));
      return { durationMs: Math.round(player.duration * 1000) };
    }),

  decodeFrames: ({ uri, timesMs, maxSize, signal }, onFrame) =>
    runWithLoadedPlayer(uri, async (player) => {
      for (let index = 0; index < timesMs.length && !signal?.aborted; index += BATCH_SIZE) {
        const batchTimesMs = timesMs.slice(index, index + BATCH_SIZE);
        const thumbnails = await generateThumbnails(player, batchTimesMs, maxSize);
        try {
          // Android derives actualTime from the mean frame rate, which is wrong for a variable frame rate.
          for (const [batchIndex, timeMs] of batchTimesMs.entries()) {
            if (signal?.aborted) return;
            const thumbnail = thumbnails[batchIndex];
            if (!thumbnail) throw new Error(`The video has no frame at timeMs=${timeMs}.`);
            await onFrame(await readThumbnailPixels(thumbnail, timeMs));
          }
        } finally {
          releaseThumbnails(thumbnails);
        }
      }
    }),
};
