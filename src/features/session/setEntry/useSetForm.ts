import { useState } from 'react';

import { useSettings } from '@/components/hooks/useSettings';
import { parseSetEntry, type ParsedSetEntry, type SetValues } from '@/domain/setEntry';
import { convertWeight, formatWeightValue, type Weight } from '@/domain/weight';
import type { LoadKind } from '@/exercises/profiles/profile';
import { stepRepCount, stepWeight } from './stepValues';

export interface SetFormField {
  text: string;
  setText(text: string): void;
  /** Returns the text that is stepCount steps from fromText. */
  getSteppedText(fromText: string, stepCount: number): string;
}

export interface SetForm extends ParsedSetEntry {
  weight: SetFormField;
  repCount: SetFormField;
  isChanged: boolean;
  setValues(values: SetValues): void;
}

export function useSetForm(initialValues: SetValues, loadKind: LoadKind): SetForm {
  const { unit } = useSettings();
  const toText = (weight: Weight | null): string => (weight ? formatWeightValue(weight, unit) : '');
  const [sourceWeight, setSourceWeight] = useState(initialValues.weight);
  const [weightText, setWeightText] = useState(toText(initialValues.weight));
  const [repCountText, setRepCountText] = useState(String(initialValues.repCount));

  /** Invalid text steps from the initial value. */
  function parseField(texts: { weightText?: string; repCountText?: string }): SetValues {
    const input = { weightText: '', repCountText: '1', unit, ...texts };
    return parseSetEntry(input).values ?? initialValues;
  }

  return {
    ...parseSetEntry({ weightText, repCountText, unit }, sourceWeight),
    isChanged:
      weightText !== toText(initialValues.weight) ||
      repCountText !== String(initialValues.repCount),
    weight: {
      text: weightText,
      setText: setWeightText,
      getSteppedText(fromText, stepCount) {
        const { weight } = parseField({ weightText: fromText });
        const value = weight && convertWeight(weight, unit);
        return String(stepWeight(value, stepCount, { loadKind, unit }) ?? '');
      },
    },
    repCount: {
      text: repCountText,
      setText: setRepCountText,
      getSteppedText: (fromText, stepCount) =>
        String(stepRepCount(parseField({ repCountText: fromText }).repCount ?? 1, stepCount)),
    },
    setValues({ weight, repCount }) {
      setSourceWeight(weight);
      setWeightText(toText(weight));
      setRepCountText(String(repCount));
    },
  };
}
