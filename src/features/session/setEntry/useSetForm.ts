import { useState } from 'react';

import { useSettings } from '@/components/hooks/useSettings';
import {
  findMissingValue,
  formatClockDigits,
  formatValueText,
  parseSetEntry,
  VALUE_NAMES_BY_MODE,
  type ValueName,
  type ValueTexts,
} from '@/domain/log/setEntry';
import {
  hasResult,
  isLoggable,
  pickSetFields,
  pickSetValues,
  type SetFields,
  type SetValues,
} from '@/domain/log/setValues';
import type { Exercise } from '@/exercises/library/exercise';
import { stepValueText } from '../stepValues';

export interface SetFormField {
  name: ValueName;
  text: string;
  error: string | null;
  /** True when the set cannot be saved until this field has a value. */
  isMissing: boolean;
  setText(text: string): void;
  /** Returns the text that is stepCount steps from fromText. */
  getSteppedText(fromText: string, stepCount: number): string;
}

export interface SetForm {
  valueFields: SetFormField[];
  details: Omit<SetFields, ValueName>;
  /** Is null while a value is invalid or missing. */
  result: SetFields | null;
  isChanged: boolean;
  setValues(values: SetValues): void;
  setDetails(changes: Partial<SetForm['details']>): void;
}

/** With isEdit, a stored set that lacks a value, as an imported one can, may stay without it. */
export function useSetForm(initialFields: SetFields, exercise: Exercise, isEdit = false): SetForm {
  const context = { exercise, unit: useSettings().unit };
  const { loggingMode } = exercise;
  const [source, setSource] = useState(pickSetFields(initialFields));
  const [texts, setTexts] = useState<ValueTexts>({});
  const { values, errors } = parseSetEntry(texts, source, context);
  const canStayIncomplete = isEdit && !isLoggable(initialFields, loggingMode) && hasResult(values);
  const missingName = canStayIncomplete ? null : findMissingValue(values, loggingMode);

  const valueFields = VALUE_NAMES_BY_MODE[loggingMode].map((name): SetFormField => ({
    name,
    text: texts[name] ?? formatValueText(name, source, context),
    error: errors[name] ?? null,
    isMissing: name === missingName,
    setText(text) {
      const shownText = name === 'durationSec' ? formatClockDigits(text) : text;
      setTexts((previous) => ({ ...previous, [name]: shownText }));
    },
    getSteppedText(fromText, stepCount) {
      const from = parseSetEntry({ [name]: fromText }, source, context);
      return stepValueText(name, from.errors[name] ? source : from.values, stepCount, context);
    },
  }));
  const isValid = missingName === null && Object.keys(errors).length === 0;
  return {
    valueFields,
    details: source,
    result: isValid ? { ...source, ...values, note: source.note.trim() } : null,
    isChanged:
      valueFields.some(
        ({ name, text }) => text !== formatValueText(name, initialFields, context),
      ) || (['type', 'rpe', 'note'] as const).some((name) => source[name] !== initialFields[name]),
    setValues(newValues) {
      setSource({ ...source, ...pickSetValues(newValues) });
      setTexts({});
    },
    setDetails: (changes) => setSource({ ...source, ...changes }),
  };
}
