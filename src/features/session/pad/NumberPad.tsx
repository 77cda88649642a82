import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { hasPlatesPerSide } from '@/domain/log/plates';
import { formatValueText, VALUE_NAMES_BY_MODE, type EntryContext } from '@/domain/log/setEntry';
import { BLANK_SET_VALUES, isLoggable } from '@/domain/log/setValues';
import { getWeightQualifier } from '@/exercises/library/labels';
import { Text } from '@/ui/content/Text';
import { IconButton } from '@/ui/controls/Button';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { formatSetName, formatSetValues } from '@/ui/format/formatSet';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { SPACING } from '@/ui/theme/tokens';
import { Panel } from '../Panel';
import { RpeRuler } from '../RpeRuler';
import { getStepSize } from '../stepValues';
import { getValueLabel, SET_TYPE_OPTIONS } from '../valueLabels';
import { Keypad, type SubmitKey } from './Keypad';
import { acceptsDecimals, type PadState } from './padState';
import { PlateSummary } from './PlateSummary';
import type { EditedSet, SetEditor } from './useSetEditor';

function formatStep({ valueName }: PadState, context: EntryContext): string {
  const stepSize = getStepSize(valueName, context);
  if (valueName !== 'durationSec') return String(stepSize);
  return formatValueText(valueName, { ...BLANK_SET_VALUES, durationSec: stepSize }, context);
}

function ValueHeading({ editedSet: { exercise, row, pad } }: { editedSet: EditedSet }): ReactNode {
  const { unit } = useSettings();
  const { loggingMode } = exercise;
  const qualifier = loggingMode === 'assisted' ? null : getWeightQualifier(exercise);
  const hint = pad.valueName === 'durationSec' ? 'Type 130 for 1:30' : formatSetName(row);
  return (
    <Column isFlexible>
      <Text preset="headline" maxFontScale={1.15} numberOfLines={1}>
        {[getValueLabel(pad.valueName, loggingMode), pad.valueName === 'weight' && qualifier]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Text preset="caption" maxFontScale={1.15} numberOfLines={1}>
        {row.lastTime ? `Last time ${formatSetValues(row.lastTime, loggingMode, unit)}` : hint}
      </Text>
    </Column>
  );
}

function PadError({ message }: { message: string }): ReactNode {
  return (
    <Column isFlexible>
      <Text role="alert" preset="captionStrong" color="danger" maxFontScale={1.15}>
        {message}
      </Text>
    </Column>
  );
}

interface NumberPadProps {
  editor: SetEditor;
  editedSet: EditedSet;
  onOpenPlates(): void;
  onOpenNote(): void;
}

export function NumberPad({
  editor,
  editedSet,
  onOpenPlates,
  onOpenNote,
}: NumberPadProps): ReactNode {
  const { unit } = useSettings();
  const { isCompactHeight } = useBreakpoints();
  const { exercise, row, pad, values } = editedSet;
  const valueNames = VALUE_NAMES_BY_MODE[exercise.loggingMode];
  const nextValueName = valueNames[valueNames.indexOf(pad.valueName) + 1];
  const submitKey: SubmitKey = nextValueName
    ? { label: 'Next', isDisabled: false, onPress: () => editor.open(row.id, nextValueName) }
    : {
        label: row.set ? 'Done' : 'Log',
        isDisabled: row.set !== null && !isLoggable(values, exercise.loggingMode),
        onPress: row.set ? editor.close : () => editor.log(row.id),
      };

  const valueText =
    pad.texts[pad.valueName] ?? formatValueText(pad.valueName, row, { exercise, unit });
  // A screen reader's focus is on the keys, away from the cell that changes.
  const announcement =
    pad.error ?? `${getValueLabel(pad.valueName, exercise.loggingMode)} ${valueText || 'blank'}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  function renderHeading(): ReactNode {
    if (pad.error !== null) return <PadError message={pad.error} />;
    if (!hasPlatesPerSide(exercise)) return <ValueHeading editedSet={editedSet} />;
    return <PlateSummary exerciseId={exercise.id} weight={values.weight} onPress={onOpenPlates} />;
  }

  return (
    <Panel
      role="group"
      aria-label="Number pad"
      onAccessibilityEscape={editor.close}
      gap={isCompactHeight ? SPACING.xs : 10}
    >
      <Row gap={6}>
        {renderHeading()}
        <IconButton label="Note for this set" icon={StickyNote} onPress={onOpenNote} />
        <IconButton label="Close number pad" icon={KeyboardOff} onPress={editor.close} />
      </Row>
      <SegmentedControl
        label="Set type"
        options={SET_TYPE_OPTIONS}
        value={row.type}
        onChange={(type) => editor.changeFields({ type })}
      />
      <RpeRuler rpe={row.rpe} onChange={(rpe) => editor.changeFields({ rpe })} />
      <Keypad
        hasDecimalKey={acceptsDecimals(pad.valueName)}
        stepText={formatStep(pad, { exercise, unit })}
        submitKey={submitKey}
        onKey={editor.pressKey}
      />
    </Panel>
  );
}
