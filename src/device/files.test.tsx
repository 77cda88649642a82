import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { clearMockFiles, writeMockFile } from '@/test/device/mockFiles';
import { fileExchange } from './fileExchange';
import { deleteTemporaryFiles, getFilePath, getShareDirectory } from './files';
import { videoPicker } from './video/videoPicker';
import { videoStorage } from './video/videoStorage';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null };

beforeEach(() => {
  jest.clearAllMocks();
  clearMockFiles();
});

function mockNextPick(picker, relativePath) {
  const copy = writeMockFile(Paths.cache, relativePath, Uint8Array.of(1, 2, 3, 4, 5));
  picker.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'Picked' }] });
  return copy;
}

test('getFilePath decodes the URL', () => {
  expect(getFilePath(new File('file:///Application%20Support/a.mp4'))).toBe(
    '/Application Support/a.mp4',
  );
});

test("deleteTemporaryFiles removes a picker's copy and keeps the cached model", async () => {
  const copy = writeMockFile(Paths.cache, 'ImagePicker/a.mov', 'video');
  const model = writeMockFile(Paths.cache, 'ExponentAsset-1.tflite', 'model');
  await deleteTemporaryFiles();
  expect([copy.exists, model.exists]).toEqual([false, true]);
});

describe('videoStorage', () => {
  test('lists nothing before the first video', async () => {
    expect(await videoStorage.listVideos()).toEqual([]);
  });

  test('has no URI for a missing video', async () => {
    expect(await videoStorage.getUri('a.mp4')).toBeNull();
  });

  test('ignores the deletion of a missing video', async () => {
    await expect(videoStorage.deleteVideo('a.mp4')).resolves.toBeUndefined();
  });

  test('reads back the chunks of a created video', async () => {
    await videoStorage.createVideo('a.mp4', async (writeChunk) => {
      await writeChunk(Uint8Array.of(1, 2));
      await writeChunk(Uint8Array.of(3));
    });
    expect([...(await videoStorage.readVideoChunk('a.mp4', 1, 10))]).toEqual([2, 3]);
    expect(await videoStorage.listVideos()).toEqual([{ fileName: 'a.mp4', byteCount: 3 }]);
  });

  test('keeps nothing of a video whose content fails', async () => {
    const writeContent = () => Promise.reject(new Error('Cancelled.'));
    await expect(videoStorage.createVideo('a.mp4', writeContent)).rejects.toThrow('Cancelled.');
    expect(await videoStorage.listVideos()).toEqual([]);
  });

  test('deletes only the named video', async () => {
    writeMockFile(Paths.document, 'videos/a.mp4', 'a');
    writeMockFile(Paths.document, 'videos/b.mp4', 'bb');
    await videoStorage.deleteVideo('a.mp4');
    expect(await videoStorage.listVideos()).toEqual([{ fileName: 'b.mp4', byteCount: 2 }]);
  });
});

describe('videoPicker', () => {
  test('returns null when cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue(CANCELLED);
    expect(await videoPicker.pickVideo()).toBeNull();
  });

  test("discard deletes the picker's copy", async () => {
    const copy = mockNextPick(launchImageLibraryAsync, 'ImagePicker/a.mov');
    await (await videoPicker.pickVideo()).discard();
    expect(copy.exists).toBe(false);
  });

  test('discard keeps an imported video', async () => {
    mockNextPick(launchImageLibraryAsync, 'ImagePicker/a.mov');
    const video = await videoPicker.pickVideo();
    await videoStorage.importVideo(video.uri, 'set.mp4');
    await video.discard();
    expect(await videoStorage.listVideos()).toEqual([{ fileName: 'set.mp4', byteCount: 5 }]);
  });
});

describe('shareFile', () => {
  const shareChunks = (...chunks) =>
    fileExchange.shareFile({
      fileName: 'sets.csv',
      mimeType: 'text/csv',
      async writeContent(writeChunk) {
        for (const chunk of chunks) {
          if (chunk instanceof Error) throw chunk;
          await writeChunk(Uint8Array.from(chunk));
        }
      },
    });
  const readSharedFile = () => [...new File(shareAsync.mock.lastCall[0]).bytesSync()];

  test('shares the chunks in order', async () => {
    await shareChunks([1, 2], [3]);
    expect(readSharedFile()).toEqual([1, 2, 3]);
  });

  test('replaces an earlier file of the same name', async () => {
    await shareChunks([1, 2, 3]);
    await shareChunks([4]);
    expect(readSharedFile()).toEqual([4]);
  });

  test('shares and keeps nothing when writing fails', async () => {
    await expect(shareChunks([1], new Error('Disk full.'))).rejects.toThrow('Disk full.');
    expect(shareAsync).not.toHaveBeenCalled();
    expect(getShareDirectory().list()).toEqual([]);
  });
});

describe('pickFile', () => {
  test('returns null when cancelled', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED);
    expect(await fileExchange.pickFile()).toBeNull();
  });

  test('reads from an offset up to the end', async () => {
    mockNextPick(getDocumentAsync, 'DocumentPicker/a');
    const file = await fileExchange.pickFile();
    expect([...(await file.readChunk(3, 10))]).toEqual([4, 5]);
  });

  test('lets other events run before a chunk is read', async () => {
    mockNextPick(getDocumentAsync, 'DocumentPicker/a');
    const file = await fileExchange.pickFile();
    const handleEvent = jest.fn();
    setTimeout(handleEvent);
    await file.readChunk(0, 1);
    expect(handleEvent).toHaveBeenCalled();
  });
});
