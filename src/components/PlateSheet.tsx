import type { ReactNode } from 'react';

import { BAR_OPTIONS, getBarbell, PLATE_OPTIONS } from '@/domain/log/plates';
import type { Exercise } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { Chip } from '@/ui/controls/Chip';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useChangeSettings } from './hooks/useChangeSettings';
import { useSettings } from './hooks/useSettings';

const CHIP_STYLE = { minWidth: 52, paddingHorizontal: SPACING.sm };

function ChipGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={SPACING.sm}>
      <Text preset="overline">{title}</Text>
      <Row canWrap role="group" aria-label={title} gap={6}>
        {children}
      </Row>
    </Column>
  );
}

interface PlateSheetProps {
  /** Adds the choice of this exercise's bar. */
  exercise?: Exercise;
  onClose(): void;
}

export function PlateSheet({ exercise, onClose }: PlateSheetProps): ReactNode {
  const settings = useSettings();
  const changeSettings = useChangeSettings();
  const { unit, barWeights, plateWeights } = settings;

  function togglePlate(plateWeight: number): void {
    const weights = PLATE_OPTIONS[unit].filter(
      (weight) => plateWeights[unit].includes(weight) !== (weight === plateWeight),
    );
    changeSettings({ plateWeights: { ...plateWeights, [unit]: weights } });
  }

  function selectBar(exerciseId: string, barWeight: number): void {
    const weights = { ...barWeights[unit], [exerciseId]: barWeight };
    changeSettings({ barWeights: { ...barWeights, [unit]: weights } });
  }

  return (
    <BottomSheet
      title={exercise ? 'Bar and plates' : 'Plates'}
      message={
        exercise ? undefined : 'The number pad shows which of these to load on each side of a bar.'
      }
      onClose={onClose}
      actions={<Button label="Done" onPress={onClose} />}
    >
      {exercise && (
        <ChipGroup title={`Bar for ${exercise.name} · ${unit}`}>
          {BAR_OPTIONS[unit].map((weight) => (
            <Chip
              key={weight}
              label={String(weight)}
              isSelected={weight === getBarbell(settings, exercise.id).barWeight}
              onPress={() => selectBar(exercise.id, weight)}
              style={CHIP_STYLE}
            />
          ))}
        </ChipGroup>
      )}
      <ChipGroup title={`Plates you have · ${unit}`}>
        {PLATE_OPTIONS[unit].map((weight) => (
          <Chip
            key={weight}
            role="checkbox"
            label={String(weight)}
            isSelected={plateWeights[unit].includes(weight)}
            onPress={() => togglePlate(weight)}
            style={CHIP_STYLE}
          />
        ))}
      </ChipGroup>
    </BottomSheet>
  );
}
