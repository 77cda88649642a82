import type { LogEntry } from '@/services/logger';
import type { Services } from '@/services/services';

function formatLogEntry(entry: LogEntry): string {
  const time = new Date(entry.timeMs).toISOString();
  return `${time} count=${entry.occurrenceCount} (${entry.environment})\n${entry.operation}\n${entry.details}\n`;
}

export function shareErrorLog({ fileExchange, logger }: Services): Promise<void> {
  const text = logger.listEntries().map(formatLogEntry).join('\n');
  return fileExchange.shareFile({
    fileName: 'formline-error-log.txt',
    mimeType: 'text/plain',
    writeContent: (writeChunk) => writeChunk(new TextEncoder().encode(text)),
  });
}
