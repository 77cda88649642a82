import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/content/Text';
import { StepIconButton } from '@/ui/controls/StepButton';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Column, Row } from '@/ui/layout/Stack';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

/** A longer value does not fit between the buttons in numerals. */
const MAX_NUMERAL_LENGTH = 5;

interface PlanStepperProps {
  label: string;
  valueText: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep(direction: 1 | -1): void;
}

export function PlanStepper(props: PlanStepperProps): ReactNode {
  const { label, valueText, canDecrease, canIncrease, onStep } = props;
  const { colors, isLargeText } = useTheme();
  const haptics = useHaptics();

  function stepValue(direction: 1 | -1): void {
    haptics.playSelection();
    onStep(direction);
  }

  return (
    <Column gap={6} style={[styles.stepper, isLargeText && styles.fullWidth]}>
      <Text aria-hidden preset="overline" style={styles.label}>
        {label}
      </Text>
      <Row style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
        <StepIconButton
          label={`Decrease ${label.toLowerCase()}`}
          icon={Minus}
          variant="plain"
          isDisabled={!canDecrease}
          onPress={() => stepValue(-1)}
        />
        <Text
          preset={valueText.length > MAX_NUMERAL_LENGTH ? 'captionStrong' : 'numeralS'}
          align="center"
          aria-label={`${label}: ${valueText}`}
          aria-live="polite"
          style={styles.value}
        >
          {valueText}
        </Text>
        <StepIconButton
          label={`Increase ${label.toLowerCase()}`}
          icon={Plus}
          variant="plain"
          isDisabled={!canIncrease}
          onPress={() => stepValue(1)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: { flexBasis: '40%', flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
  label: { marginLeft: 14 },
  track: { borderRadius: RADII.round },
  // The value may use the padding around the buttons' icons.
  value: { flex: 1, marginHorizontal: -SPACING.md, pointerEvents: 'none' },
});
