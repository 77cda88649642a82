export async function readBlobChunk(
  blob: Blob,
  offset: number,
  byteCount: number,
): Promise<Uint8Array> {
  return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
}
