import { type } from 'arktype';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { analyzeSequence } from '@/analysis/analyzeSequence';
import { METRICS } from '@/exercises/identifiers';
import type { PoseSequence } from '@/pose/poseSequence';
import { readKeypointFile } from '../analyze/readKeypointFile';
import { assertReadableFile } from '../video/assertReadableFile';
import { InputError } from '../video/inputError';
import { trackVideoFile } from '../video/trackVideoFile';
import type { Clip, Source } from './clip';
import { hashSources, loadCachedKeypoints, TRACKER_DIRECTORIES } from './keypointCache';
import { getEntrySetup, readManifest } from './readManifest';
import { trackReencodedVideo } from './trackReencodedVideo';

const parsePairs = type('string.json.parse').to(
  type({
    referenceFile: 'string',
    file: 'string',
    expectedMetrics: type.enumerated(...METRICS).array(),
  }).array(),
);

export async function loadManifestClips(manifestPath: string, namePattern = /./): Promise<Clip[]> {
  const entries = readManifest(manifestPath);
  const trackerHash = hashSources(TRACKER_DIRECTORIES);
  const clips: Clip[] = [];
  for (const { file, reencodedFile, exerciseId, cameraAngle, ...labels } of entries) {
    const filePath = path.resolve(path.dirname(manifestPath), file);
    const { name, ext } = path.parse(file);
    if (!namePattern.test(name)) continue;
    assertReadableFile(filePath);
    const isKeypointFile = ext === '.json';
    const setup = getEntrySetup({ exerciseId, cameraAngle });
    const trackCached = (cacheName: string, track: typeof trackVideoFile): Promise<PoseSequence> =>
      loadCachedKeypoints(
        cacheName,
        [trackerHash, JSON.stringify(setup), readFileSync(filePath)],
        () => track(filePath, setup),
      );
    const sequence = await (isKeypointFile
      ? readKeypointFile(filePath)
      : trackCached(name, trackVideoFile));
    const reencodedSequence = isKeypointFile
      ? await readOptionalKeypoints(manifestPath, reencodedFile)
      : await trackCached(`${name} re-encoded`, trackReencodedVideo);
    clips.push({
      ...labels,
      name,
      source: getSource(name, isKeypointFile && Boolean(labels.referenceReps)),
      setup,
      sequence,
      reencodedSequence,
      report: analyzeSequence(sequence, setup),
    });
  }
  return addPairs(clips, path.join(path.dirname(manifestPath), 'pairs.json'));
}

/** A pair names two clips of the manifest by their files. Without the file there are no pairs. */
function addPairs(clips: readonly Clip[], pairsPath: string): Clip[] {
  const pairs = existsSync(pairsPath) ? parsePairs(readFileSync(pairsPath, 'utf8')) : [];
  if (pairs instanceof type.errors) {
    throw new InputError(`${pairsPath} is not a list of pairs: ${pairs.summary.split('\n')[0]}`);
  }
  const findClip = (file: string): Clip | undefined =>
    clips.find(({ name }) => name === path.parse(file).name);
  return clips.map((clip) => ({
    ...clip,
    pairs: pairs.flatMap(({ referenceFile, file, expectedMetrics }) => {
      const referenceSequence = findClip(referenceFile)?.sequence;
      return referenceSequence && findClip(file) === clip
        ? { referenceSequence, expectedMetrics }
        : [];
    }),
  }));
}

async function readOptionalKeypoints(
  manifestPath: string,
  file: string | undefined,
): Promise<PoseSequence | undefined> {
  return file ? readKeypointFile(path.resolve(path.dirname(manifestPath), file)) : undefined;
}

/** The stereo sets come from another tracker, and their reps were recorded one by one. */
function getSource(name: string, isMotionCapture: boolean): Source {
  if (isMotionCapture) return 'motion capture';
  return name.includes('_stereo') ? 'stereo' : 'real footage';
}
