import { parseAnalyzeArguments } from './parseAnalyzeArguments';

const parseLine = (line) => parseAnalyzeArguments(line.split(' '));

test('returns the file, the setup and the output format', () => {
  expect(parseLine('set.mov --exercise dips --angle side --json')).toEqual({
    filePath: 'set.mov',
    setup: { exerciseId: 'dips', profileId: 'dips', cameraAngle: 'side' },
    isJson: true,
  });
});

test('--help needs no other argument', () => {
  expect(parseLine('--help')).toBe('help');
});

test.each([
  ['--exercise dips --angle side', 'Expected 1 file; received 0.'],
  ['a.mov b.mov --exercise dips --angle side', 'Expected 1 file; received 2.'],
  ['a.mov --angle side', '--exercise is missing; expected one of '],
  ['a.mov --exercise plank --angle side', '--exercise is "plank"; expected one of '],
  ['a.mov --exercise curl --angle side', '--exercise is "curl"; expected one of '],
  [
    'a.mov --exercise dips --angle foot',
    '--angle is "foot"; expected one of side, oblique, front.',
  ],
  ['a.mov --fast', "Unknown option '--fast'. Usage: "],
])('rejects %s', (line, message) => {
  expect(() => parseLine(line)).toThrow(message);
});
