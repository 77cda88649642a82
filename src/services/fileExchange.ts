export type ChunkWriter = (chunk: Uint8Array) => Promise<void>;

/** Produces a file's content in chunks, so that it is never in memory whole. */
export type ContentWriter = (writeChunk: ChunkWriter) => Promise<void>;

export interface SharedFile {
  fileName: string;
  mimeType: string;
  writeContent: ContentWriter;
}

export interface PickedFile {
  fileName: string;
  byteCount: number;
  /** Returns at most byteCount bytes from offset. */
  readChunk(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Deletes the picker's temporary copy. */
  discard(): Promise<void>;
}

export interface FileExchange {
  /** Writes a temporary file and opens the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the system picker. Resolves to null when it is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking left in the cache. */
  deleteTemporaryFiles(): Promise<void>;
}
