import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange, SharedFile } from '@/services/fileExchange';
import { deleteIfExists, getShareDirectory, readFileChunk } from './files';

async function writeFile(file: File, writeContent: SharedFile['writeContent']): Promise<void> {
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeContent(async (chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

export const fileExchange: FileExchange = {
  async shareFile({ fileName, mimeType, writeContent }) {
    const directory = getShareDirectory();
    // Android's receiver may read a file after the sheet closes, so it is kept until the next share.
    deleteIfExists(directory);
    const file = new File(directory, fileName);
    try {
      await writeFile(file, writeContent);
    } catch (error) {
      deleteIfExists(file);
      throw error;
    }
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // Providers disagree on a backup's MIME type, so a filter would hide valid files. The copy is
    // seekable, which a provider's stream need not be.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return {
      fileName: asset.name,
      byteCount: copy.size,
      async readChunk(offset, byteCount) {
        // The read is synchronous, so a loop of them would block progress updates and cancellation.
        await new Promise((resolve) => setTimeout(resolve));
        return readFileChunk(copy, offset, byteCount);
      },
      discard: async () => deleteIfExists(copy),
    };
  },
};
