import {
  formatClockDigits,
  formatValueText,
  parseSetEntry,
  type EntryContext,
  type ValueName,
  type ValueTexts,
} from '@/domain/log/setEntry';
import type { SetValues } from '@/domain/log/setValues';
import { stepValueText } from '../stepValues';

export interface PadState {
  setId: string;
  valueName: ValueName;
  /** Holds the edits of this set, which may not be stored yet. */
  texts: ValueTexts;
  /** While it is true, the next digit replaces the value. */
  isSelected: boolean;
  /** Explains why the last key was refused. */
  error: string | null;
}

export type PadKey =
  | { kind: 'character'; character: string }
  | { kind: 'backspace' }
  | { kind: 'step'; stepCount: number };

export function createPadState(setId: string, valueName: ValueName, texts = {}): PadState {
  return { setId, valueName, texts, isSelected: true, error: null };
}

export function acceptsDecimals(valueName: ValueName): boolean {
  return valueName === 'weight' || valueName === 'distanceM';
}

function appendCharacter(text: string, character: string): string {
  if (character !== '.') return text === '0' ? character : text + character;
  return text.includes('.') ? text : `${text || '0'}.`;
}

/** Returns state after key. A digit that would take the value out of its range is refused. */
export function applyPadKey(
  state: PadState,
  key: PadKey,
  storedValues: SetValues,
  context: EntryContext,
): PadState {
  const { valueName, texts, isSelected } = state;
  const withText = (text: string): PadState => ({
    ...state,
    texts: { ...texts, [valueName]: text },
    isSelected: key.kind === 'step',
    error: null,
  });
  if (key.kind === 'step') {
    const { values } = parseSetEntry(texts, storedValues, context);
    return withText(stepValueText(valueName, values, key.stepCount, context));
  }
  const shownText = texts[valueName] ?? formatValueText(valueName, storedValues, context);
  const baseText = isSelected ? '' : shownText;
  const typedText =
    key.kind === 'backspace' ? baseText.slice(0, -1) : appendCharacter(baseText, key.character);
  const text = valueName === 'durationSec' ? formatClockDigits(typedText) : typedText;
  const error = parseSetEntry({ [valueName]: text }, storedValues, context).errors[valueName];
  // "0", "0." and "0.0" are below the range of a distance, but they start a valid one.
  const isPrefix = /^0\.?0?$/.test(text);
  return error === undefined || isPrefix ? withText(text) : { ...state, error };
}
