import { readFileSync } from 'node:fs';

import { decodeVideoFile } from '@/scripts/video/decodeVideoFile';
import { probeVideoFile } from '@/scripts/video/probeVideoFile';
import { renderFrames } from '../fixtures/renderedFrames';
import { encodeFrames, runFfmpeg, createTemporaryDirectory } from './support';

const { getPath, writeFile } = createTemporaryDirectory();
const MAX_SIZE = 320;
const SDR_TAGS = 'setparams=colorspace=smpte170m:color_primaries=bt709:color_trc=bt709';
const HEVC = '-c:v libx265 -preset ultrafast -crf 18 -tag:v hvc1';

const createHdrOptions = (transfer) =>
  `-vf ${SDR_TAGS},zscale=t=${transfer}:p=bt2020:m=bt2020nc:npl=203,format=yuv420p10le ${HEVC} ` +
  `-color_trc ${transfer} -color_primaries bt2020 -colorspace bt2020nc`;

let sourcePath;
let expectedFrames;

const convertSource = (fileName, outputOptions) =>
  runFfmpeg({ inputPath: sourcePath, outputOptions, outputPath: getPath(fileName) });

async function decodeFrames(filePath) {
  const frames = [];
  const video = await probeVideoFile(filePath);
  for await (const frame of decodeVideoFile(video, MAX_SIZE)) frames.push(frame);
  return frames;
}

const listTimestamps = (frames) => frames.map(({ timestampMs }) => timestampMs);

function expectSourcePicture(frames) {
  expect(listTimestamps(frames)).toEqual(listTimestamps(expectedFrames));
  const [actual, expected] = [frames.at(-1), expectedFrames.at(-1)];
  expect([actual.width, actual.height]).toEqual([180, 320]);
  const errorSum = actual.data.reduce(
    (sum, value, index) => sum + Math.abs(value - expected.data[index]),
    0,
  );
  expect(errorSum / actual.data.length).toBeLessThan(6);
}

beforeAll(async () => {
  const options = { profileId: 'bodyweight-squat', cameraAngle: 'side', leadInMs: 0 };
  const timesMs = Array.from({ length: 30 }, (_, index) => (index * 1000) / 30);
  sourcePath = encodeFrames(await renderFrames(options, timesMs), 30, getPath('source.mp4'));
  expectedFrames = await decodeFrames(sourcePath);
});

test('a 30 fps video is sampled at 15 fps', () => {
  expect(listTimestamps(expectedFrames)).toEqual(
    Array.from({ length: 15 }, (_, index) => Math.round((index * 1000) / 15)),
  );
});

test.each([
  ['HEVC in .mov', 'hevc.mov', HEVC],
  ['HLG', 'hlg.mov', createHdrOptions('arib-std-b67')],
  ['HDR10', 'pq.mp4', createHdrOptions('smpte2084')],
  ['1080p at 60 fps', 'large.mp4', '-vf scale=1080:1920,fps=60 -preset ultrafast'],
  ['a start time other than 0', 'late.mp4', '-c copy -output_ts_offset 5'],
  ['a name with a dash and a colon', '-a:b.mp4', '-c copy'],
])('%s decodes to the same frames', async (_, fileName, outputOptions) => {
  expectSourcePicture(await decodeFrames(convertSource(fileName, outputOptions)));
});

test('rotation metadata is applied', async () => {
  const inputPath = convertSource('sideways.mp4', '-vf transpose=clock');
  const outputPath = getPath('rotated.mov');
  try {
    runFfmpeg({
      inputOptions: '-display_rotation 90',
      inputPath,
      outputOptions: '-c copy',
      outputPath,
    });
  } catch {
    // ffmpeg 5 has no -display_rotation, and ffmpeg 7 ignores the rotate tag.
    runFfmpeg({ inputPath, outputOptions: '-c copy -metadata:s:v rotate=90', outputPath });
  }
  expectSourcePicture(await decodeFrames(outputPath));
});

test('frames of a variable frame rate keep their own timestamps', async () => {
  const selection = 'select=eq(n\\,0)+eq(n\\,3)+eq(n\\,15)+eq(n\\,18)+eq(n\\,29)';
  const frames = await decodeFrames(convertSource('vfr.mp4', `-vf ${selection} -fps_mode vfr`));
  expect(listTimestamps(frames)).toEqual([0, 100, 500, 600, 967]);
});

test('probeVideoFile returns the duration', async () => {
  expect((await probeVideoFile(sourcePath)).durationMs).toBe(1000);
});

test.each([
  ['an MP4 with its index first', 'first.mp4', '-c copy -movflags faststart'],
  ['an MP4 with its index last', 'last.mp4', '-c copy'],
  ['a Matroska file', 'whole.mkv', '-c copy'],
])('half of %s is refused as truncated', async (_, fileName, outputOptions) => {
  const bytes = readFileSync(convertSource(fileName, outputOptions));
  const filePath = writeFile(`half-${fileName}`, bytes.subarray(0, bytes.length / 2));
  await expect(probeVideoFile(filePath)).rejects.toThrow('is truncated');
});

test.each([
  ['text named .mp4', () => writeFile('text.mp4', 'hello\n'.repeat(500))],
  ['a text file', () => writeFile('notes.txt', 'hello\n'.repeat(500))],
  ['a still image', () => convertSource('still.png', '-frames:v 1')],
  [
    'audio',
    () =>
      runFfmpeg({
        inputOptions: '-f lavfi',
        inputPath: 'sine=duration=1',
        outputOptions: '',
        outputPath: getPath('audio.m4a'),
      }),
  ],
])('%s is refused as not a video', async (_, createFile) => {
  await expect(probeVideoFile(createFile())).rejects.toThrow('is not a video.');
});
