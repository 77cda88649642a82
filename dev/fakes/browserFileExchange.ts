import type { FileExchange } from '@/services/fileExchange';
import { pickBrowserFile } from './pickBrowserFile';
import { readBlobChunk } from './readBlobChunk';

/** Replaces the share sheet with a download, and the document picker with a file input. */
export const browserFileExchange: FileExchange = {
  async shareFile({ fileName, mimeType, writeContent }) {
    const chunks: BlobPart[] = [];
    await writeContent(async (chunk) => void chunks.push(chunk.slice()));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    link.download = fileName;
    link.click();
  },

  async pickFile() {
    const file = await pickBrowserFile('');
    if (!file) return null;
    return {
      fileName: file.name,
      byteCount: file.size,
      readChunk: (offset, byteCount) => readBlobChunk(file, offset, byteCount),
      discard: async () => undefined,
    };
  },

  deleteTemporaryFiles: async () => undefined,
};
