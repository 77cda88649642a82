import { Directory, File, Paths } from 'expo-file-system';

/** Writes to the in-memory file system that expo-file-system ships for Jest. */
export function writeMockFile(directory: Directory, relativePath: string, content) {
  const file = new File(directory, relativePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

export function clearMockFiles() {
  for (const directory of [Paths.document, Paths.cache]) {
    directory.list().forEach((entry) => entry.delete());
  }
}
