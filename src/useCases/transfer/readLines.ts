import { MAX_RECORD_BYTES } from './backupFormat';
import { forEachChunk, type ByteSource } from './byteSource';
import { TransferError, type TransferOptions } from './transferError';

const CHUNK_BYTES = 256 * 1024;

/** Awaits onLine for each line that is not blank, without its line end or a byte order mark. */
export async function readLines(
  source: ByteSource,
  onLine: (line: string) => Promise<void>,
  options: TransferOptions,
): Promise<void> {
  const decoder = new TextDecoder();
  let pendingText = '';

  async function endLine(): Promise<void> {
    const line = pendingText.trim();
    pendingText = '';
    if (line !== '') await onLine(line);
  }

  async function readText(chunk: Uint8Array): Promise<void> {
    const parts = decoder.decode(chunk, { stream: true }).split(/[\r\n]/);
    for (const [index, part] of parts.entries()) {
      if (index > 0) await endLine();
      pendingText += part;
      if (pendingText.length <= MAX_RECORD_BYTES) continue;
      const message = `A line has length ${pendingText.length}; expected at most ${MAX_RECORD_BYTES}.`;
      throw new TransferError({ cause: 'recordTooLarge' }, message);
    }
  }

  await forEachChunk(source, CHUNK_BYTES, readText, options);
  await endLine();
}
