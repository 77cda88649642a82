import { type } from 'arktype';
import { readFile } from 'node:fs/promises';

import { KEYPOINT_NAMES, type PoseSequence } from '@/pose/poseSequence';
import { assertReadableFile } from '../video/assertReadableFile';
import { InputError } from '../video/inputError';

const keypointSchema = type({ x: 'number', y: 'number', z: 'number', confidence: 'number' });
const jointsSchema = type.Record(type.enumerated(...KEYPOINT_NAMES), keypointSchema);
const sequenceSchema = type({
  width: 'number > 0',
  height: 'number > 0',
  frames: type({ t: 'number', joints: jointsSchema.or('null') }).array(),
});
const parseSequence = type('string.json.parse').to(sequenceSchema);

export async function readKeypointFile(filePath: string): Promise<PoseSequence> {
  assertReadableFile(filePath);
  const sequence = parseSequence(await readFile(filePath, 'utf8'));
  if (sequence instanceof type.errors) {
    const [firstError] = sequence.summary.split('\n');
    throw new InputError(`${filePath} is not a keypoint file: ${firstError}`);
  }
  const { frames } = sequence;
  const unorderedIndex = frames.findIndex(({ t }, index) => t < (frames[index - 1]?.t ?? t));
  if (unorderedIndex >= 0) {
    throw new InputError(
      `${filePath} is not a keypoint file: frames[${unorderedIndex}].t is ${frames[unorderedIndex]?.t}; expected at least ${frames[unorderedIndex - 1]?.t}.`,
    );
  }
  return sequence;
}
