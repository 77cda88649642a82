import type { ReactNode } from 'react';

import type { SetValues } from '@/domain/setEntry';
import { formatWeightValue } from '@/domain/weight';
import { Text } from '@/ui/content/Text';
import { selectPlural } from '@/ui/format/formatCount';
import { useSettings } from './hooks/useSettings';

const MAX_UNIT_SCALE = 1.6;

/** Renders "80 kg × 5" in the lifter's unit, or "12 reps" for bodyweight. */
export function SetLoad({ values: { weight, repCount } }: { values: SetValues }): ReactNode {
  const { unit } = useSettings();
  return (
    <Text preset="numeralS">
      {weight ? formatWeightValue(weight, unit) : repCount}
      <Text preset="caption" maxFontScale={MAX_UNIT_SCALE}>
        {` ${weight ? unit : selectPlural(repCount, 'rep')}`}
      </Text>
      {weight && (
        <>
          <Text preset="numeralS" color="textSecondary">
            {' × '}
          </Text>
          {repCount}
        </>
      )}
    </Text>
  );
}
