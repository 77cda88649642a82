import type { ReactNode } from 'react';

import { BLANK_SET_VALUES, type SetValues } from '@/domain/log/setValues';
import type { LoggingMode } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { formatSetValues } from '@/ui/format/formatSet';
import { useSettings } from './hooks/useSettings';

const MAX_UNIT_SCALE = 1.6;
/** Captures the units and the multiplication sign, so that split keeps them. */
const NON_NUMERAL_PATTERN = /( [a-z]+(?: in )?| × )/;

interface SetLoadProps {
  values: Partial<SetValues>;
  loggingMode?: LoggingMode;
}

/** Renders the text of formatSetValues in the lifter's unit, with large numerals. */
export function SetLoad({ values, loggingMode = 'weightReps' }: SetLoadProps): ReactNode {
  const { unit } = useSettings();
  const parts = formatSetValues({ ...BLANK_SET_VALUES, ...values }, loggingMode, unit).split(
    NON_NUMERAL_PATTERN,
  );
  return (
    <Text preset="numeralS">
      {parts.map((part, index) => {
        if (index % 2 === 0) return part;
        return part === ' × ' ? (
          <Text key={index} preset="numeralS" color="textSecondary">
            {part}
          </Text>
        ) : (
          <Text key={index} preset="caption" maxFontScale={MAX_UNIT_SCALE}>
            {part}
          </Text>
        );
      })}
    </Text>
  );
}
