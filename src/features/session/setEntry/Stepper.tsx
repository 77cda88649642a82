import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type KeyboardTypeOptions,
  type ViewProps,
} from 'react-native';

import { Text } from '@/ui/content/Text';
import { StepIconButton } from '@/ui/controls/StepButton';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Card } from '@/ui/layout/Card';
import { Row } from '@/ui/layout/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { DraggableRuler } from './DraggableRuler';
import { NumeralInput } from './NumeralInput';
import type { SetFormField } from './useSetForm';

const REGULAR_SIZES = { button: 64, numeral: 88 };
const COMPACT_SIZES = { button: 52, numeral: 60 };

interface StepperProps {
  label: string;
  /** Replaces label on screen to say what the value means, as "Weight · per dumbbell" does. */
  heading?: string;
  note: string;
  field: SetFormField;
  unit?: string;
  placeholder?: string;
  keyboardType: KeyboardTypeOptions;
  isCompact: boolean;
  onFocus(): void;
  onLayout: ViewProps['onLayout'];
}

export function Stepper({
  label,
  heading = label,
  note,
  field,
  placeholder,
  isCompact,
  onFocus,
  onLayout,
  ...inputProps
}: StepperProps): ReactNode {
  const { colors } = useTheme();
  const { error } = field;
  const haptics = useHaptics();
  const [isFocused, setIsFocused] = useState(false);
  const dragStartText = useRef(field.text);
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const validBorderColor = isFocused ? colors.accent : colors.surface;

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  function applySteps(fromText: string, stepCount: number): void {
    const text = field.getSteppedText(fromText, stepCount);
    if (text !== field.text) haptics.playSelection();
    field.setText(text);
  }

  return (
    <Card
      onLayout={onLayout}
      style={[
        styles.card,
        isCompact && styles.compactCard,
        { borderColor: error ? colors.danger : validBorderColor },
      ]}
    >
      <Row canWrap justify="space-between" style={styles.heading}>
        <Text preset="overline">{heading}</Text>
        <Text preset="caption" color={field.isMissing ? 'flagged' : undefined}>
          {note}
        </Text>
      </Row>
      <Row gap={SPACING.xs}>
        <StepIconButton
          label={`Decrease ${label.toLowerCase()}`}
          icon={Minus}
          size={sizes.button}
          onPress={() => applySteps(field.text, -1)}
        />
        <NumeralInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error ?? inputProps.unit}
          value={field.text}
          placeholder={isFocused ? undefined : placeholder}
          height={sizes.numeral}
          isInvalid={error !== null}
          onChangeText={field.setText}
          onFocus={() => {
            setIsFocused(true);
            onFocus();
          }}
          onBlur={() => setIsFocused(false)}
        />
        <StepIconButton
          label={`Increase ${label.toLowerCase()}`}
          icon={Plus}
          size={sizes.button}
          onPress={() => applySteps(field.text, 1)}
        />
      </Row>
      {error ? (
        <View style={styles.error}>
          <Text role="alert" preset="captionStrong" color="danger" align="center">
            {error}
          </Text>
        </View>
      ) : (
        <DraggableRuler
          onDragStart={() => (dragStartText.current = field.text)}
          onDrag={(stepCount) => applySteps(dragStartText.current, stepCount)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, paddingBottom: 2, paddingHorizontal: 14, borderWidth: 1.5 },
  compactCard: { paddingTop: 10, paddingBottom: 0 },
  heading: { minHeight: 18, columnGap: SPACING.sm, marginBottom: SPACING.xs },
  error: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingBottom: SPACING.sm },
});
