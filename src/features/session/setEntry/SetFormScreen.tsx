import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ScrollView } from 'react-native';

import type { SetValues } from '../../../domain/setEntry';
import { formatWeight } from '../../../domain/weight';
import type { Exercise } from '../../../exercises/exercise';
import { LOAD_QUALIFIERS } from '../../../exercises/labels';
import { Chip } from '../../../ui/components/Chip';
import { NavigationBar } from '../../../ui/components/NavigationBar';
import { Screen } from '../../../ui/components/Screen';
import { Row } from '../../../ui/components/Stack';
import { useIsKeyboardVisible } from '../../../ui/hooks/useIsKeyboardVisible';
import { useSettings } from '../../../ui/hooks/useSettings';
import { CARD_GAP, SPACING } from '../../../ui/theme/tokens';
import { Stepper } from './Stepper';
import type { SetForm } from './useSetForm';

/** A shorter window gets smaller controls, so that both fields stay in view. */
export const MIN_REGULAR_HEIGHT = 760;

type FieldName = 'weight' | 'repCount';

interface SetFormScreenProps {
  exercise: Exercise;
  subtitle: string;
  form: SetForm;
  lastTimeValues?: SetValues | null;
  /** True while the reps field shows the count that was detected in the video. */
  isRepCountDetected?: boolean;
  trailing?: ReactNode;
  footer: ReactNode;
  /** Shown above the fields. */
  children?: ReactNode;
}

function describeRepCount(isDetected: boolean, lastTimeValues: SetValues | null): string | null {
  if (!lastTimeValues) return isDetected ? 'Counted from video' : null;
  return `${isDetected ? 'Counted from video · last time' : 'Last time'} ${lastTimeValues.repCount}`;
}

/** The layout that a new set, a filmed set and an edit share. */
export function SetFormScreen({
  exercise,
  subtitle,
  form,
  lastTimeValues = null,
  isRepCountDetected = false,
  trailing,
  footer,
  children,
}: SetFormScreenProps): ReactNode {
  const { unit } = useSettings();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const scrollRef = useRef<ScrollView>(null);
  const fieldOffsets = useRef<Record<FieldName, number>>({ weight: 0, repCount: 0 });
  const [focusedField, setFocusedField] = useState<FieldName | null>(null);

  // The system reveals only the caret's line, which would leave the label and the error covered.
  useEffect(() => {
    if (!isKeyboardVisible || !focusedField) return;
    const frame = requestAnimationFrame(() =>
      scrollRef.current?.scrollTo({ y: fieldOffsets.current[focusedField] - SPACING.xs }),
    );
    return () => cancelAnimationFrame(frame);
  }, [isKeyboardVisible, focusedField]);

  const lastWeightText = lastTimeValues?.weight
    ? formatWeight(lastTimeValues.weight, unit)
    : 'bodyweight';
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <NavigationBar
          leading="close"
          title={exercise.name}
          subtitle={subtitle}
          trailing={trailing}
        />
      }
      footer={footer}
      contentStyle={[styles.content, !isCompact && styles.regularContent]}
    >
      {children}
      <Stepper
        label="Weight"
        qualifier={LOAD_QUALIFIERS[exercise.loadKind]}
        note={lastTimeValues && `Last time ${lastWeightText}`}
        field={form.weight}
        error={form.weightError}
        unit={unit}
        placeholder="BW"
        keyboardType="decimal-pad"
        isCompact={isCompact}
        onFocus={() => setFocusedField('weight')}
        onLayout={({ nativeEvent }) => (fieldOffsets.current.weight = nativeEvent.layout.y)}
      />
      <Stepper
        label="Reps"
        note={describeRepCount(isRepCountDetected, lastTimeValues)}
        field={form.repCount}
        error={form.repCountError}
        keyboardType="number-pad"
        isCompact={isCompact}
        onFocus={() => setFocusedField('repCount')}
        onLayout={({ nativeEvent }) => (fieldOffsets.current.repCount = nativeEvent.layout.y)}
      />
      <Row canWrap gap={SPACING.sm}>
        {lastTimeValues && (
          <Chip label="Same as last time" onPress={() => form.setValues(lastTimeValues)} />
        )}
        <Chip label="Bodyweight" onPress={() => form.weight.setText('')} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
  regularContent: { paddingTop: SPACING.lg },
});
