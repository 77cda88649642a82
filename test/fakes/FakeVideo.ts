import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { PixelFrame } from '@/pose/pixelFrame';
import type { ContentWriter } from '@/services/fileExchange';
import type {
  DecodeRequest,
  PickedVideo,
  VideoDecoder,
  VideoPicker,
  VideoStorage,
} from '@/services/video';
import { createMovieBox } from '../fixtures/movieBoxes';

/** Content of a fake video file. Null is a file that cannot be played. */
type FakeVideoContent = { durationMs: number; byteCount?: number; createdAtMs?: number } | null;

const BLANK_FRAME_SIZE = 16;

function writeVideoFile(filePath: string, content: FakeVideoContent) {
  const text = content ? JSON.stringify(content).padEnd(content.byteCount ?? 0) : 'truncated';
  fs.writeFileSync(filePath, text);
}

/** Keeps real files in directory. */
export class FakeVideoStorage implements VideoStorage {
  freeBytes = 20e9;

  constructor(private readonly directory: string) {
    fs.mkdirSync(directory, { recursive: true });
  }

  /** Writes the file that the camera's recorder would write. */
  writeVideo(fileName: string, content: FakeVideoContent) {
    writeVideoFile(this.getPath(fileName), content);
  }

  async getUri(fileName: string) {
    const filePath = this.getPath(fileName);
    return fs.existsSync(filePath) ? pathToFileURL(filePath).href : null;
  }

  async listVideos() {
    return fs
      .readdirSync(this.directory)
      .map((fileName) => ({ fileName, byteCount: fs.statSync(this.getPath(fileName)).size }));
  }

  async importVideo(sourceUri: string, fileName: string) {
    fs.renameSync(fileURLToPath(sourceUri), this.getPath(fileName));
  }

  async readVideoChunk(fileName: string, offset: number, byteCount: number) {
    return fs.readFileSync(this.getPath(fileName)).subarray(offset, offset + byteCount);
  }

  async createVideo(fileName: string, writeContent: ContentWriter) {
    const chunks: Uint8Array[] = [];
    await writeContent(async (chunk) => void chunks.push(chunk));
    fs.writeFileSync(this.getPath(fileName), Buffer.concat(chunks), { flag: 'wx' });
  }

  async deleteVideo(fileName: string) {
    fs.rmSync(this.getPath(fileName), { force: true });
  }

  async getFreeBytes() {
    return this.freeBytes;
  }

  private getPath(fileName: string) {
    return path.join(this.directory, fileName);
  }
}

export class FakeVideoDecoder implements VideoDecoder {
  requests: DecodeRequest[] = [];
  /** Renders the frames of every video. The default has no person in it. */
  renderFrame = (timestampMs: number): PixelFrame => ({
    timestampMs,
    width: BLANK_FRAME_SIZE,
    height: BLANK_FRAME_SIZE,
    channelCount: 4,
    data: new Uint8Array(BLANK_FRAME_SIZE ** 2 * 4),
  });

  async probeVideo(uri: string) {
    const { durationMs } = JSON.parse(fs.readFileSync(fileURLToPath(uri), 'utf8'));
    return { durationMs };
  }

  async decodeFrames(request: DecodeRequest, onFrame: (frame: PixelFrame) => Promise<void>) {
    await this.probeVideo(request.uri);
    this.requests.push(request);
    for (const timeMs of request.timesMs) {
      if (request.signal?.aborted) return;
      await onFrame(this.renderFrame(timeMs));
    }
  }
}

export class FakeVideoPicker implements VideoPicker {
  private selection: { content: FakeVideoContent } | null = null;

  /** temporaryPath is where the picker's copy is written. */
  constructor(readonly temporaryPath: string) {}

  /** Sets what the next pick returns. With no selection, the picker is cancelled. */
  selectVideo(content: FakeVideoContent) {
    this.selection = { content };
  }

  async pickVideo(): Promise<PickedVideo | null> {
    if (!this.selection) return null;
    const { content } = this.selection;
    writeVideoFile(this.temporaryPath, content);
    this.selection = null;
    // The file holds JSON for FakeVideoDecoder, so the container's header is kept beside it.
    const header = content?.createdAtMs ? createMovieBox(content.createdAtMs) : Buffer.alloc(0);
    return {
      uri: pathToFileURL(this.temporaryPath).href,
      byteCount: fs.statSync(this.temporaryPath).size,
      readChunk: async (offset, byteCount) => header.subarray(offset, offset + byteCount),
      discard: async () => fs.rmSync(this.temporaryPath, { force: true }),
    };
  }
}
