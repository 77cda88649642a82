import type { PixelFrame } from '@/pose/pixelFrame';
import type { ContentWriter } from './fileExchange';

export interface StoredVideo {
  fileName: string;
  byteCount: number;
}

/** Videos are addressed by file name because iOS moves the app's directory on an update. */
export interface VideoStorage {
  /** Resolves to null when the file does not exist. */
  getUri(fileName: string): Promise<string | null>;
  listVideos(): Promise<StoredVideo[]>;
  /** Moves the picked video from sourceUri to fileName. */
  importVideo(sourceUri: string, fileName: string): Promise<void>;
  /** Returns at most byteCount bytes from offset. */
  readVideoChunk(fileName: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates the file only when writeContent resolves. It must not exist yet. */
  createVideo(fileName: string, writeContent: ContentWriter): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteVideo(fileName: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface VideoInfo {
  durationMs: number;
}

export interface DecodeRequest {
  uri: string;
  /** Sample times in ascending order, each below the video's duration. */
  timesMs: readonly number[];
  /** Upper bound of the longer side, in pixels. */
  maxSize: number;
  signal?: AbortSignal;
}

export interface VideoDecoder {
  /** Rejects when uri is not a playable video. */
  probeVideo(uri: string): Promise<VideoInfo>;
  /** Awaits onFrame for each time in order. Resolves early when request.signal aborts. */
  decodeFrames(
    request: DecodeRequest,
    onFrame: (frame: PixelFrame) => Promise<void>,
  ): Promise<void>;
}

export interface PickedVideo {
  uri: string;
  byteCount: number;
  /** Returns at most byteCount bytes from offset. */
  readChunk(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy, unless importVideo moved it. */
  discard(): Promise<void>;
}

export interface VideoPicker {
  /** Opens the system picker. Resolves to null when it is cancelled. */
  pickVideo(): Promise<PickedVideo | null>;
}
