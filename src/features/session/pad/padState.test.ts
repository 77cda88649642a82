import { BLANK_SET_VALUES } from '@/domain/log/setValues';
import { applyPadKey, createPadState } from './padState';

const STORED_VALUES = { ...BLANK_SET_VALUES, weight: { value: 80, unit: 'kg' }, repCount: 5 };
const LOGGING_MODES = { durationSec: 'time', distanceM: 'distance' };
const COMMAND_KEYS = {
  '<': { kind: 'backspace' },
  '+': { kind: 'step', stepCount: 1 },
};

/** In keys, "<" is Backspace and "+" is the increment key. */
function pressKeys(valueName, keys) {
  const loggingMode = LOGGING_MODES[valueName] ?? 'weightReps';
  const context = { exercise: { loggingMode, equipment: 'machine' }, unit: 'kg' };
  const state = [...keys]
    .map((character) => COMMAND_KEYS[character] ?? { kind: 'character', character })
    .reduce(
      (previous, key) => applyPadKey(previous, key, STORED_VALUES, context),
      createPadState('set', valueName),
    );
  return { text: state.texts[valueName], error: state.error };
}

test.each([
  ['typing replaces the value', 'weight', '102.5', '102.5'],
  ['Backspace clears a selected value', 'weight', '<', ''],
  ['Backspace removes the last typed character', 'weight', '105<', '10'],
  ['a leading point gets a zero', 'weight', '.5', '0.5'],
  ['a second point is ignored', 'weight', '2..5', '2.5'],
  ['a leading zero is dropped', 'repCount', '08', '8'],
  ['a step starts from the stored value', 'weight', '++', '85'],
  ['a step starts from typed text', 'weight', '60+', '62.5'],
  ['typing after a step replaces the value', 'weight', '+90', '90'],
  ['a time fills from the right', 'durationSec', '130', '1:30'],
  ['Backspace shifts a time to the right', 'durationSec', '130<', '0:13'],
  ['a distance can be below 0.1', 'distanceM', '0.05', '0.05'],
])('%s', (_title, valueName, keys, text) => {
  expect(pressKeys(valueName, keys)).toEqual({ text, error: null });
});

test('a digit that exceeds the range is refused with the range', () => {
  expect(pressKeys('repCount', '101')).toEqual({
    text: '10',
    error: 'Enter a whole number from 1 to 100.',
  });
});
