import fs from 'node:fs';
import path from 'node:path';

import type { FileExchange, PickedFile, SharedFile } from '@/services/fileExchange';

/** Shares into, and picks from, real files. */
export class FakeFileExchange implements FileExchange {
  sharedFiles: { fileName: string; mimeType: string; path: string; maxChunkBytes: number }[] = [];
  discardCount = 0;
  private selectedPath: string | null = null;

  constructor(private readonly directory: string) {}

  /** Sets what the next pick returns. With no selection, the picker is cancelled. */
  selectFile(filePath: string) {
    this.selectedPath = filePath;
  }

  async shareFile({ fileName, mimeType, writeContent }: SharedFile) {
    const filePath = path.join(this.directory, `${this.sharedFiles.length}-${fileName}`);
    let maxChunkBytes = 0;
    fs.writeFileSync(filePath, '');
    await writeContent(async (chunk) => {
      maxChunkBytes = Math.max(maxChunkBytes, chunk.length);
      fs.appendFileSync(filePath, chunk);
    });
    this.sharedFiles.push({ fileName, mimeType, path: filePath, maxChunkBytes });
  }

  async deleteTemporaryFiles() {
    for (const file of this.sharedFiles) fs.rmSync(file.path, { force: true });
  }

  async pickFile(): Promise<PickedFile | null> {
    const filePath = this.selectedPath;
    if (filePath === null) return null;
    this.selectedPath = null;
    return {
      fileName: path.basename(filePath),
      byteCount: fs.statSync(filePath).size,
      async readChunk(offset, byteCount) {
        const chunk = new Uint8Array(byteCount);
        const descriptor = fs.openSync(filePath, 'r');
        const readCount = fs.readSync(descriptor, chunk, 0, byteCount, offset);
        fs.closeSync(descriptor);
        return chunk.subarray(0, readCount);
      },
      discard: async () => void this.discardCount++,
    };
  }
}
