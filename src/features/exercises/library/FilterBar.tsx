import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { EQUIPMENT_TYPES } from '@/exercises/library/exercise';
import { BODY_AREA_LABELS, EQUIPMENT_LABELS } from '@/exercises/library/labels';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { Pressable, type PressableProps } from '@/ui/controls/Pressable';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { GUTTER, MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { AreaTiles } from '../AreaTiles';
import { FORM_CHECK_LABEL } from '../FormCheckBadge';
import { OptionChips } from '../OptionChips';
import type { LibraryFilters } from './libraryResults';

interface FilterChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  isActive: boolean;
  /** False for a chip that switches its filter on and off instead of opening a sheet. */
  hasOptions?: boolean;
}

function FilterChip({ label, isActive, hasOptions = true, ...props }: FilterChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isActive ? 'onPrimary' : 'textPrimary';
  const backgroundColor = isActive ? colors.primary : colors.surfaceRaised;
  return (
    <Pressable style={[styles.chip, { backgroundColor }]} {...props}>
      {!hasOptions && <Icon icon={ScanLine} size={16} color={isActive ? color : 'accent'} />}
      <Text preset="label" color={color} maxFontScale={1.4}>
        {label}
      </Text>
      {hasOptions && <Icon icon={ChevronDown} size={16} color={color} />}
    </Pressable>
  );
}

interface FilterBarProps {
  filters: LibraryFilters;
  onChange(filters: LibraryFilters): void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const [openFilter, setOpenFilter] = useState<'area' | 'equipment' | null>(null);
  const { area, equipment, isFilmableOnly } = filters;

  function openSheet(filter: typeof openFilter): void {
    Keyboard.dismiss();
    setOpenFilter(filter);
  }

  function changeFilters(changes: Partial<LibraryFilters>): void {
    setOpenFilter(null);
    onChange({ ...filters, ...changes });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          label={area ? BODY_AREA_LABELS[area] : 'Area'}
          aria-label={`Area: ${area ? BODY_AREA_LABELS[area] : 'any'}`}
          isActive={area !== null}
          onPress={() => openSheet('area')}
        />
        <FilterChip
          label={equipment ? EQUIPMENT_LABELS[equipment] : 'Equipment'}
          aria-label={`Equipment: ${equipment ? EQUIPMENT_LABELS[equipment] : 'any'}`}
          isActive={equipment !== null}
          onPress={() => openSheet('equipment')}
        />
        <FilterChip
          role="checkbox"
          aria-checked={isFilmableOnly}
          label={FORM_CHECK_LABEL}
          hasOptions={false}
          isActive={isFilmableOnly}
          onPress={() => changeFilters({ isFilmableOnly: !isFilmableOnly })}
        />
      </ScrollView>
      <BottomSheet
        isVisible={openFilter === 'area'}
        title="Area"
        onClose={() => setOpenFilter(null)}
        actions={
          <Button label="Any area" variant="tonal" onPress={() => changeFilters({ area: null })} />
        }
      >
        <AreaTiles value={area} onChange={(value) => changeFilters({ area: value })} />
      </BottomSheet>
      <BottomSheet
        isVisible={openFilter === 'equipment'}
        title="Equipment"
        onClose={() => setOpenFilter(null)}
        actions={
          <Button
            label="Any equipment"
            variant="tonal"
            onPress={() => changeFilters({ equipment: null })}
          />
        }
      >
        <OptionChips
          label="Equipment"
          values={EQUIPMENT_TYPES}
          labels={EQUIPMENT_LABELS}
          value={equipment}
          onChange={(value) => changeFilters({ equipment: value })}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { flexGrow: 1, gap: 6, paddingHorizontal: GUTTER },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
  },
});
