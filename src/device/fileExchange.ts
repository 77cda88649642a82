import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '@/services/fileExchange';
import {
  deleteIfExists,
  deleteTemporaryFiles,
  getShareDirectory,
  streamFileChunk,
  writeFile,
} from './files';

export const fileExchange: FileExchange = {
  async shareFile({ fileName, mimeType, writeContent }) {
    const directory = getShareDirectory();
    // Android's receiver may read a file after the sheet closes, so it is kept until the next share.
    deleteIfExists(directory);
    const file = new File(directory, fileName);
    await writeFile(file, writeContent);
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
      readChunk: (offset, byteCount) => streamFileChunk(copy, offset, byteCount),
      discard: async () => deleteIfExists(copy),
    };
  },

  deleteTemporaryFiles,
};
