import { EventEmitter } from 'node:events';
import { useEffect, useMemo } from 'react';

/** The players of the mounted screens, oldest first. */
export const videoPlayers: FakeVideoPlayer[] = [];

export const VideoView = 'VideoView';

/** Like the native shared object, it throws when a method is called after its release. */
export class FakeVideoPlayer {
  currentTime = 0;
  duration = 0;
  rate = 1;
  playing = false;
  muted = false;
  audioMixingMode = 'auto';
  status = 'loading';
  isReleased = false;
  private readonly emitter = new EventEmitter();

  constructor(readonly uri: string) {}

  /** As on iOS, setting the rate starts playback. */
  set playbackRate(rate: number) {
    this.rate = rate;
    this.setPlaying(true);
  }

  set timeUpdateEventInterval(_seconds: number) {
    this.assertNotReleased();
  }

  addListener(eventName: string, listener: (event: unknown) => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  setStatus(status: 'readyToPlay' | 'error') {
    this.status = status;
    this.emitter.emit('statusChange', { status });
  }

  /** Advances playback to currentTime, in seconds. */
  advanceTo(currentTime: number) {
    this.currentTime = currentTime;
    this.emitter.emit('timeUpdate', { currentTime });
  }

  private setPlaying(isPlaying: boolean) {
    this.assertNotReleased();
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.emitter.emit('playingChange', { isPlaying });
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error('The VideoPlayer was used after its release');
  }
}

export function useVideoPlayer(uri: string, setUp?: (player: FakeVideoPlayer) => void) {
  const player = useMemo(() => {
    const newPlayer = new FakeVideoPlayer(uri);
    setUp?.(newPlayer);
    return newPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- expo-video also runs setUp once per source.
  }, [uri]);
  useEffect(() => {
    videoPlayers.push(player);
    return () => {
      player.isReleased = true;
      videoPlayers.splice(videoPlayers.indexOf(player), 1);
    };
  }, [player]);
  return player;
}
