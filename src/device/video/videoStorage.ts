import { Directory, File, Paths } from 'expo-file-system';

import type { VideoStorage } from '@/services/video';
import { deleteIfExists, streamFileChunk, writeFile } from '../files';

/** The system never purges the document directory, and the config plugin excludes it from backups. */
function getVideoDirectory(): Directory {
  return new Directory(Paths.document, 'videos');
}

export function getVideoFile(fileName: string): File {
  return new File(getVideoDirectory(), fileName);
}

export const videoStorage: VideoStorage = {
  async getUri(fileName) {
    const file = getVideoFile(fileName);
    return file.exists ? file.uri : null;
  },
  async listVideos() {
    const directory = getVideoDirectory();
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ fileName: file.name, byteCount: file.size }));
  },
  async importVideo(sourceUri, fileName) {
    getVideoDirectory().create({ idempotent: true });
    await new File(sourceUri).move(getVideoFile(fileName));
  },
  readVideoChunk: (fileName, offset, byteCount) =>
    streamFileChunk(getVideoFile(fileName), offset, byteCount),
  async createVideo(fileName, writeContent) {
    // No set refers to this name, so the next launch deletes what a crash leaves.
    const partialFile = getVideoFile(`${fileName}.partial`);
    await writeFile(partialFile, writeContent);
    await partialFile.move(getVideoFile(fileName));
  },
  async deleteVideo(fileName) {
    deleteIfExists(getVideoFile(fileName));
  },
  async getFreeBytes() {
    return Paths.availableDiskSpace;
  },
};
