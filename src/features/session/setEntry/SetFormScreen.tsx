import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { formatValueText, type ValueName } from '@/domain/log/setEntry';
import { MAX_NOTE_LENGTH, type SetValues } from '@/domain/log/setValues';
import type { Exercise } from '@/exercises/library/exercise';
import { getWeightQualifier } from '@/exercises/library/labels';
import { Chip } from '@/ui/controls/Chip';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { TextField } from '@/ui/controls/TextField';
import { Card } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { acceptsDecimals } from '../pad/padState';
import { RpeRuler } from '../RpeRuler';
import { getPlaceholder, getValueLabel, getValueUnit, SET_TYPE_OPTIONS } from '../valueLabels';
import { Stepper } from './Stepper';
import { useScrollToCard } from './useScrollToCard';
import type { SetForm, SetFormField } from './useSetForm';

interface SetFormScreenProps {
  exercise: Exercise;
  subtitle: string;
  form: SetForm;
  lastTimeValues?: SetValues | null;
  /** The reps that were counted in the video. */
  detectedRepCount?: number | null;
  trailing?: ReactNode;
  footer: ReactNode;
  /** Content rendered above the fields. */
  children?: ReactNode;
}

function getHeading(name: ValueName, exercise: Exercise): string {
  const label = getValueLabel(name, exercise.loggingMode);
  const qualifier = name === 'weight' ? getWeightQualifier(exercise) : null;
  if (qualifier === null) return label;
  return exercise.loggingMode === 'weightReps' ? `${label} · ${qualifier}` : qualifier;
}

/** The layout that a new set, a filmed set and an edit share. */
export function SetFormScreen({
  exercise,
  subtitle,
  form,
  lastTimeValues = null,
  detectedRepCount = null,
  trailing,
  footer,
  children,
}: SetFormScreenProps): ReactNode {
  const context = { exercise, unit: useSettings().unit };
  const { loggingMode } = exercise;
  // Compact controls keep both fields in view.
  const isCompact = useBreakpoints().isCompactHeight;
  const [focusedField, setFocusedField] = useState<ValueName | 'note' | null>(null);
  // The system reveals only the caret's line, which would leave the error under the keyboard.
  const { screenProps, getCardLayoutHandler } = useScrollToCard(focusedField);

  function describeField({ name, text, isMissing }: SetFormField): string {
    const isDetected = name === 'repCount' && text === String(detectedRepCount);
    const lastText = lastTimeValues && formatValueText(name, lastTimeValues, context);
    const lastValue = lastText && `${lastText} ${getValueUnit(name, context) ?? ''}`.trim();
    if (isDetected) return `Counted from video${lastValue ? ` · last time ${lastValue}` : ''}`;
    if (isMissing) return 'Enter it to save';
    return lastValue ? `Last time ${lastValue}` : 'Tap to type';
  }

  const addedWeight = form.valueFields.find(
    ({ name, text }) => loggingMode === 'bodyweight' && name === 'weight' && text !== '',
  );
  return (
    <Screen
      {...screenProps}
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
      {form.valueFields.map((field) => (
        <Stepper
          key={field.name}
          label={getValueLabel(field.name, loggingMode)}
          heading={getHeading(field.name, exercise)}
          note={describeField(field)}
          field={field}
          unit={field.text === '' ? undefined : getValueUnit(field.name, context)}
          placeholder={getPlaceholder(field.name, loggingMode)}
          keyboardType={acceptsDecimals(field.name) ? 'decimal-pad' : 'number-pad'}
          isCompact={isCompact}
          onFocus={() => setFocusedField(field.name)}
          onLayout={getCardLayoutHandler(field.name)}
        />
      ))}
      {(lastTimeValues || addedWeight) && (
        <Row canWrap gap={SPACING.sm}>
          {lastTimeValues && (
            <Chip label="Same as last time" onPress={() => form.setValues(lastTimeValues)} />
          )}
          {addedWeight && <Chip label="Bodyweight" onPress={() => addedWeight.setText('')} />}
        </Row>
      )}
      <Card onLayout={getCardLayoutHandler('note')} style={styles.details}>
        <SegmentedControl
          label="Set type"
          options={SET_TYPE_OPTIONS}
          value={form.details.type}
          onChange={(type) => form.setDetails({ type })}
        />
        <RpeRuler rpe={form.details.rpe} onChange={(rpe) => form.setDetails({ rpe })} />
        <TextField
          multiline
          label="Note"
          maxLength={MAX_NOTE_LENGTH}
          value={form.details.note}
          onChangeText={(note) => form.setDetails({ note })}
          onFocus={() => setFocusedField('note')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP },
  regularContent: { paddingTop: SPACING.lg },
  details: { gap: SPACING.md, padding: SPACING.md },
});
