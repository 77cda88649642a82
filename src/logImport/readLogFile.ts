import { MAX_LOG_FILE_BYTES } from './limits';
import { LogFileError } from './logFileError';
import { LogParser } from './parsing/LogParser';
import type { SourceLog } from './sourceLog';

/** Hermes parses a chunk within a few frames, so progress is drawn and Cancel is heard. */
const CHUNK_BYTES = 64 * 1024;

/** Rejects with a LogFileError, or with the error of readChunk. */
export async function readLogFile(
  byteCount: number,
  readChunk: (offset: number, byteCount: number) => Promise<Uint8Array>,
): Promise<SourceLog> {
  if (byteCount > MAX_LOG_FILE_BYTES) {
    const message = `The file has ${byteCount} bytes; the limit is ${MAX_LOG_FILE_BYTES}.`;
    throw new LogFileError({ cause: 'tooLarge', byteCount }, message);
  }
  const parser = new LogParser();
  const decoder = new TextDecoder('utf-8', { fatal: true });

  function decodeChunk(chunk: Uint8Array, isLast: boolean): string {
    try {
      return decoder.decode(chunk, { stream: !isLast });
    } catch {
      const message = 'The file is not UTF-8 text. Save it as "CSV UTF-8".';
      throw new LogFileError({ cause: 'notUtf8' }, message);
    }
  }

  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
    const chunk = await readChunk(offset, Math.min(CHUNK_BYTES, byteCount - offset));
    parser.write(decodeChunk(chunk, offset + CHUNK_BYTES >= byteCount));
  }
  return parser.end();
}
