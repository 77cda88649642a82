import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { clamp } from '@/math/clamp';
import { Text } from '../content/Text';
import { useHaptics } from '../hooks/useHaptics';
import { Row } from '../layout/Stack';
import { ListRow } from './ListRow';
import { StepIconButton } from './StepButton';

interface StepperRowProps {
  title: string;
  subtitle?: string;
  value: number;
  range: { min: number; max: number; step: number };
  formatValue(value: number): string;
  onChange(value: number): void;
}

export function StepperRow({
  title,
  subtitle,
  value,
  range: { min, max, step },
  formatValue,
  onChange,
}: StepperRowProps): ReactNode {
  const haptics = useHaptics();

  function changeValueBy(difference: number): void {
    haptics.playSelection();
    onChange(clamp(value + difference, min, max));
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Row>
          <StepIconButton
            label={`Decrease ${title.toLowerCase()}`}
            icon={Minus}
            isDisabled={value <= min}
            onPress={() => changeValueBy(-step)}
          />
          <Text
            preset="numeralS"
            align="center"
            aria-live="polite"
            maxFontScale={1.2}
            style={{ minWidth: 48 }}
          >
            {formatValue(value)}
          </Text>
          <StepIconButton
            label={`Increase ${title.toLowerCase()}`}
            icon={Plus}
            isDisabled={value >= max}
            onPress={() => changeValueBy(step)}
          />
        </Row>
      }
    />
  );
}
