import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import type { SetValues } from '@/domain/setEntry';
import { formatWeight } from '@/domain/weight';
import { LOAD_QUALIFIERS } from '@/exercises/labels';
import { getProfileExercise } from '@/exercises/library/builtInExercises';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { Chip } from '@/ui/controls/Chip';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { useScrollToCard } from '../useScrollToCard';
import { Stepper } from './Stepper';
import type { SetForm } from './useSetForm';

type FieldName = 'weight' | 'repCount';

interface SetFormScreenProps {
  exercise: AnalysisProfile;
  subtitle: string;
  form: SetForm;
  lastTimeValues?: SetValues | null;
  /** True while the reps field shows the count that was detected in the video. */
  isRepCountDetected?: boolean;
  trailing?: ReactNode;
  footer: ReactNode;
  /** Content rendered above the fields. */
  children?: ReactNode;
}

function getWeightHeading({ loadKind }: AnalysisProfile): string {
  const qualifier = LOAD_QUALIFIERS[loadKind];
  if (!qualifier) return 'Weight';
  return loadKind === 'bodyweight' ? qualifier : `Weight · ${qualifier}`;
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
  // Compact controls keep both fields in view.
  const isCompact = useBreakpoints().isCompactHeight;
  const [focusedField, setFocusedField] = useState<FieldName | null>(null);
  // The system reveals only the caret's line, which would leave the error under the keyboard.
  const { screenProps, getCardLayoutHandler } = useScrollToCard(focusedField);

  const isBodyweightLift = exercise.loadKind === 'bodyweight';
  const lastWeightText = lastTimeValues?.weight
    ? formatWeight(lastTimeValues.weight, unit)
    : 'bodyweight';
  return (
    <Screen
      {...screenProps}
      header={
        <NavigationBar
          leading="close"
          title={getProfileExercise(exercise.id).name}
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
        heading={getWeightHeading(exercise)}
        note={lastTimeValues ? `Last time ${lastWeightText}` : 'Tap to type'}
        field={form.weight}
        error={form.weightError}
        unit={isBodyweightLift && form.weight.text === '' ? undefined : unit}
        placeholder={isBodyweightLift ? 'BW' : '0'}
        keyboardType="decimal-pad"
        isCompact={isCompact}
        onFocus={() => setFocusedField('weight')}
        onLayout={getCardLayoutHandler('weight')}
      />
      <Stepper
        label="Reps"
        note={describeRepCount(isRepCountDetected, lastTimeValues)}
        field={form.repCount}
        error={form.repCountError}
        keyboardType="number-pad"
        isCompact={isCompact}
        onFocus={() => setFocusedField('repCount')}
        onLayout={getCardLayoutHandler('repCount')}
      />
      <Row canWrap gap={SPACING.sm}>
        {lastTimeValues && (
          <Chip label="Same as last time" onPress={() => form.setValues(lastTimeValues)} />
        )}
        {form.weight.text !== '' && (
          <Chip label="Bodyweight" onPress={() => form.weight.setText('')} />
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
  regularContent: { paddingTop: SPACING.lg },
});
