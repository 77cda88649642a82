import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createStrongCsv } from '@/test/fixtures/logExports';
import { InputError } from '../video/inputError';
import { formatInspection } from './formatInspection';
import { inspectLogFile } from './inspectLogFile';
import { parseInspectArguments } from './parseInspectArguments';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'formline-inspect-'));
afterAll(() => fs.rmSync(directory, { recursive: true }));

function inspectText(text, ...options) {
  const filePath = path.join(directory, 'export.csv');
  fs.writeFileSync(filePath, text);
  return inspectLogFile(filePath, parseInspectArguments([filePath, ...options]).answers);
}

const EXPORT = createStrongCsv(
  {},
  { Reps: 0 },
  { Date: '2027-01-06 18:00:00', 'Exercise Name': 'Odd lift ', Reps: 3 },
);

test('inspectLogFile returns the documented fields', async () => {
  expect(await inspectText(EXPORT, '--unit', 'lb')).toEqual({
    source: 'strong',
    unit: 'lb',
    workoutCount: 2,
    setCount: 2,
    totalRepCount: 8,
    firstDate: '2027-01-04',
    lastDate: '2027-01-06',
    exercises: [
      { name: 'Squat (Barbell)', exerciseId: 'back-squat', setCount: 1 },
      { name: 'Odd lift', exerciseId: null, setCount: 1 },
    ],
    skippedLines: [{ lineNumber: 3, reason: 'noRepsTimeOrDistance' }],
  });
});

test('formatInspection names each skipped line and its reason', async () => {
  expect(formatInspection(await inspectText(EXPORT, '--unit', 'kg'))).toContain(
    'Line 3: No reps, time or distance',
  );
});

test('--date-order settles a date that has two readings', async () => {
  const text = createStrongCsv({ Date: '01/02/2026' });
  const { firstDate } = await inspectText(text, '--unit', 'kg', '--date-order', 'month-first');
  expect(firstDate).toBe('2026-01-02');
});

test.each([
  ['--unit', EXPORT],
  ['--date-order', createStrongCsv({ Date: '01/02/2026', Weight: 0 })],
  ['no set', createStrongCsv()],
  ['header', 'Name,Amount'],
])('an InputError that names "%s" is the result of an unusable file', async (cause, text) => {
  const error = await inspectText(text).catch((reason) => reason);
  expect([error instanceof InputError, error.message]).toEqual([
    true,
    expect.stringContaining(cause),
  ]);
});
