import { useEventListener } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useServices } from '@/services/ServicesContext';

/** Interval of time updates that keeps the skeleton synchronized with the video. */
const TIME_UPDATE_INTERVAL_SEC = 1 / 30;
const END_TOLERANCE_MS = 100;

/** Each new object triggers a seek, even when timeMs is unchanged. */
export interface SeekRequest {
  timeMs: number;
}

export interface Playback {
  player: VideoPlayer;
  isPlaying: boolean;
  hasFailed: boolean;
  getTimeMs(): number;
  /** Calls listener during playback and after each seek. Returns the unsubscribe function. */
  subscribeToTime(listener: () => void): () => void;
  seek(timeMs: number): void;
  togglePlaying(): void;
}

// The player is a native object that is driven by assignment.
function configurePlayer(player: VideoPlayer, properties: Partial<VideoPlayer>): void {
  Object.assign(player, properties);
}

/** Stores the time outside React state, so that only its subscribers render during playback. */
function createTimeStore(initialTimeMs: number): Pick<Playback, 'getTimeMs' | 'subscribeToTime'> & {
  setTimeMs(timeMs: number): void;
} {
  const listeners = new Set<() => void>();
  let currentTimeMs = initialTimeMs;
  return {
    getTimeMs: () => currentTimeMs,
    subscribeToTime(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setTimeMs(timeMs) {
      currentTimeMs = timeMs;
      listeners.forEach((listener) => listener());
    },
  };
}

export function usePlayback(uri: string, seekRequest: SeekRequest, playbackRate: number): Playback {
  const player = useVideoPlayer(uri, (newPlayer) =>
    // Any other mode would stop the lifter's music.
    configurePlayer(newPlayer, { muted: true, audioMixingMode: 'mixWithOthers' }),
  );
  const [{ setTimeMs, ...timeStore }] = useState(() => createTimeStore(seekRequest.timeMs));
  const [isPlaying, setIsPlaying] = useState(false);
  const [status, setStatus] = useState<VideoPlayerStatus>(player.status);
  const hasLoaded = useRef(false);

  function seek(timeMs: number): void {
    configurePlayer(player, { currentTime: timeMs / 1000 });
    setTimeMs(timeMs);
  }

  useEventListener(player, 'statusChange', (event) => {
    setStatus(event.status);
    // A seek may be dropped while the file is still being opened.
    if (event.status === 'readyToPlay' && !hasLoaded.current) seek(timeStore.getTimeMs());
    hasLoaded.current ||= event.status === 'readyToPlay';
  });
  useEventListener(player, 'playingChange', (event) => {
    setIsPlaying(event.isPlaying);
    if (!event.isPlaying) setTimeMs(player.currentTime * 1000);
  });
  useEventListener(player, 'timeUpdate', (event) => setTimeMs(event.currentTime * 1000));

  // A layout effect, because the player is released before passive effects are cleaned up.
  useLayoutEffect(() => {
    if (!isPlaying) return;
    configurePlayer(player, { timeUpdateEventInterval: TIME_UPDATE_INTERVAL_SEC });
    return () => configurePlayer(player, { timeUpdateEventInterval: 0 });
  }, [player, isPlaying]);
  useEffect(() => {
    const wasPlaying = player.playing;
    configurePlayer(player, { playbackRate });
    // On iOS, setting the rate starts a paused video.
    if (!wasPlaying) player.pause();
  }, [player, playbackRate]);
  useEffect(() => {
    player.pause();
    configurePlayer(player, { currentTime: seekRequest.timeMs / 1000 });
    setTimeMs(seekRequest.timeMs);
  }, [player, seekRequest, setTimeMs]);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [player, isFocused]);

  const { logger } = useServices();
  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ error }) => {
      if (error) logger.logError('playVideo', error);
    });
    return () => subscription.remove();
  }, [player, logger]);

  function togglePlaying(): void {
    if (isPlaying) return player.pause();
    // The iOS and Android players do not restart when play is called at the end.
    const remainingMs = player.duration * 1000 - timeStore.getTimeMs();
    if (player.duration > 0 && remainingMs < END_TOLERANCE_MS) seek(0);
    player.play();
  }

  return { ...timeStore, player, isPlaying, hasFailed: status === 'error', seek, togglePlaying };
}
