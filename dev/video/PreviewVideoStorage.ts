import type { ContentWriter } from '@/services/fileExchange';
import type { StoredVideo, VideoStorage } from '@/services/video';
import { getControls } from '../controls/previewControls';
import { readBlobChunk } from '../fakes/readBlobChunk';

async function openDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('videos', { create: true });
}

function ignoreMissingFile(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Keeps videos in the browser's origin private file system, so that they survive a reload. */
export class PreviewVideoStorage implements VideoStorage {
  /** A player restarts when its URI changes, so each file keeps one object URL. */
  private readonly urisByFileName = new Map<string, string>();

  async writeVideo(fileName: string, content: Blob): Promise<void> {
    const handle = await (await openDirectory()).getFileHandle(fileName, { create: true });
    await content.stream().pipeTo(await handle.createWritable());
    this.revokeUri(fileName);
  }

  async getUri(fileName: string): Promise<string | null> {
    const handle = await (await openDirectory()).getFileHandle(fileName).catch(ignoreMissingFile);
    if (!handle) return null;
    const file = await handle.getFile();
    const uri = this.urisByFileName.get(fileName) ?? URL.createObjectURL(file);
    this.urisByFileName.set(fileName, uri);
    return uri;
  }

  async listVideos(): Promise<StoredVideo[]> {
    const videos: StoredVideo[] = [];
    for await (const handle of (await openDirectory()).values()) {
      if (!(handle instanceof FileSystemFileHandle)) continue;
      const file = await handle.getFile().catch(ignoreMissingFile);
      if (file) videos.push({ fileName: handle.name, byteCount: file.size });
    }
    return videos;
  }

  async importVideo(sourceUri: string, fileName: string): Promise<void> {
    await this.writeVideo(fileName, await (await fetch(sourceUri)).blob());
  }

  async readVideoChunk(fileName: string, offset: number, byteCount: number): Promise<Uint8Array> {
    const file = await (await (await openDirectory()).getFileHandle(fileName)).getFile();
    return readBlobChunk(file, offset, byteCount);
  }

  async createVideo(fileName: string, writeContent: ContentWriter): Promise<void> {
    const chunks: BlobPart[] = [];
    await writeContent(async (chunk) => void chunks.push(chunk.slice()));
    await this.writeVideo(fileName, new Blob(chunks));
  }

  async deleteVideo(fileName: string): Promise<void> {
    await (await openDirectory()).removeEntry(fileName).catch(ignoreMissingFile);
    this.revokeUri(fileName);
  }

  async getFreeBytes(): Promise<number> {
    return getControls().freeBytes;
  }

  private revokeUri(fileName: string): void {
    const uri = this.urisByFileName.get(fileName);
    if (uri) URL.revokeObjectURL(uri);
    this.urisByFileName.delete(fileName);
  }
}
