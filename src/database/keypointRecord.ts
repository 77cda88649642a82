import { strFromU8 } from 'fflate';

import {
  KEYPOINT_NAMES,
  type Joints,
  type PoseFrame,
  type PoseSequence,
} from '@/pose/poseSequence';

/*
 * A record is the text "<version>;<width>;<height>;<digits>". The digits are base-64 VLQ integers,
 * as in a source map. Each frame has its time step, doubled and plus 1 when it has joints, then the
 * change of x, y, z and confidence of each keypoint since the last frame with joints. It is text
 * because WatermelonDB has no binary column.
 */
const VERSION = 1;
const HEADER_PATTERN = /^(\d+);([\d.]+);([\d.]+);/;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const DIGIT_CODES = Uint8Array.from(ALPHABET, (digit) => digit.charCodeAt(0));
const DIGIT_VALUES = Int8Array.from({ length: 128 }, (_, code) => DIGIT_CODES.indexOf(code));
const DIGIT_BIT_COUNT = 5;
const CONTINUATION_BIT = 1 << DIGIT_BIT_COUNT;
const VALUE_MASK = CONTINUATION_BIT - 1;
const MAX_DIGITS_PER_INTEGER = 7;
const VALUES_PER_FRAME = KEYPOINT_NAMES.length * 4;

// One position step is 0.16 px of the tracker's largest frame, far below its noise.
const POSITION_STEPS = 4000;
const DEPTH_STEPS = 500;
const CONFIDENCE_STEPS = 100;

export function encodeKeypoints({ width, height, frames }: PoseSequence): string {
  const digits = new Uint8Array(frames.length * (VALUES_PER_FRAME + 1) * MAX_DIGITS_PER_INTEGER);
  const previousValues = new Int32Array(VALUES_PER_FRAME);
  let digitCount = 0;
  let previousTimeMs = 0;

  function writeInteger(integer: number): void {
    let bits = ((integer << 1) ^ (integer >> 31)) >>> 0;
    for (; bits > VALUE_MASK; bits >>>= DIGIT_BIT_COUNT) {
      digits[digitCount++] = DIGIT_CODES[(bits & VALUE_MASK) | CONTINUATION_BIT]!;
    }
    digits[digitCount++] = DIGIT_CODES[bits]!;
  }

  function writeValue(valueIndex: number, scaledValue: number): void {
    const value = Math.round(scaledValue) | 0;
    writeInteger(value - previousValues[valueIndex]!);
    previousValues[valueIndex] = value;
  }

  for (const { t, joints } of frames) {
    const timeMs = Math.round(t);
    writeInteger((timeMs - previousTimeMs) * 2 + (joints ? 1 : 0));
    previousTimeMs = timeMs;
    if (!joints) continue;
    for (let index = 0; index < KEYPOINT_NAMES.length; index++) {
      const { x, y, z, confidence } = joints[KEYPOINT_NAMES[index]!];
      writeValue(index * 4, x * POSITION_STEPS);
      writeValue(index * 4 + 1, y * POSITION_STEPS);
      writeValue(index * 4 + 2, z * DEPTH_STEPS);
      writeValue(index * 4 + 3, confidence * CONFIDENCE_STEPS);
    }
  }
  return `${VERSION};${width};${height};${strFromU8(digits.subarray(0, digitCount), true)}`;
}

export function isKeypointRecord(text: string): boolean {
  return Number(HEADER_PATTERN.exec(text)?.[1]) === VERSION;
}

export function decodeKeypoints(record: string): PoseSequence {
  const header = HEADER_PATTERN.exec(record);
  if (!header || !isKeypointRecord(record)) {
    throw new Error(`record starts with "${record.slice(0, 16)}"; expected version ${VERSION}.`);
  }
  const values = new Int32Array(VALUES_PER_FRAME);
  const frames: PoseFrame[] = [];
  let offset = header[0].length;
  let timeMs = 0;

  function readInteger(): number {
    let bits = 0;
    for (let shift = 0; ; shift += DIGIT_BIT_COUNT) {
      const digit = DIGIT_VALUES[record.charCodeAt(offset++)] ?? -1;
      if (digit < 0)
        throw new Error(
          `record[${offset - 1}] is "${record.charAt(offset - 1)}"; expected a base-64 digit.`,
        );
      bits |= (digit & VALUE_MASK) << shift;
      if (digit < CONTINUATION_BIT) return (bits >>> 1) ^ -(bits & 1);
    }
  }

  function readJoints(): Joints {
    const joints: Partial<Joints> = {};
    for (let index = 0; index < KEYPOINT_NAMES.length; index++) {
      joints[KEYPOINT_NAMES[index]!] = {
        x: (values[index * 4]! += readInteger()) / POSITION_STEPS,
        y: (values[index * 4 + 1]! += readInteger()) / POSITION_STEPS,
        z: (values[index * 4 + 2]! += readInteger()) / DEPTH_STEPS,
        confidence: (values[index * 4 + 3]! += readInteger()) / CONFIDENCE_STEPS,
      };
    }
    return joints as Joints;
  }

  while (offset < record.length) {
    const frameHeader = readInteger();
    timeMs += frameHeader >> 1;
    frames.push({ t: timeMs, joints: frameHeader & 1 ? readJoints() : null });
  }
  return { width: Number(header[2]), height: Number(header[3]), frames };
}
