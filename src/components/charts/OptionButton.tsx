import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import type { Option } from '@/ui/controls/Chip';
import { ListRow } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { DividedList } from '@/ui/layout/Card';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

export const DEFAULT_MONTH_COUNT = 3;

const PERIODS = [
  { value: 1, label: '1 month' },
  { value: DEFAULT_MONTH_COUNT, label: '3 months' },
  { value: 12, label: '1 year' },
  { value: null, label: 'All time' },
];

interface OptionButtonProps<Value> {
  /** Titles the sheet, and names the button for screen readers. */
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Draws the button as the card's overline. */
  isOverline?: boolean;
}

/** Shows the selected option, and opens a sheet of all options. */
export function OptionButton<Value>({
  title,
  options,
  value,
  onChange,
  isOverline = false,
}: OptionButtonProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Pressable
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={[
          styles.button,
          !isOverline && [styles.pill, { backgroundColor: colors.surfaceRaised }],
        ]}
      >
        <Text preset={isOverline ? 'overline' : 'label'} maxFontScale={isOverline ? 1.6 : 1.3}>
          {label}
        </Text>
        <Icon
          icon={ChevronDown}
          size={isOverline ? 14 : 16}
          color={isOverline ? 'textSecondary' : 'textPrimary'}
        />
      </Pressable>
      <BottomSheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View>
          <DividedList>
            {options.map((option) => (
              <ListRow
                key={option.label}
                title={option.label}
                trailing={option.value === value && <Icon icon={Check} color="accent" />}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </DividedList>
        </View>
      </BottomSheet>
    </>
  );
}

export interface PeriodProps {
  /** Length of the period in months, or null for the whole history. */
  monthCount: number | null;
  onChangePeriod(monthCount: number | null): void;
}

export function PeriodButton({ monthCount, onChangePeriod }: PeriodProps): ReactNode {
  return (
    <OptionButton title="Period" options={PERIODS} value={monthCount} onChange={onChangePeriod} />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  pill: { flexShrink: 0, paddingLeft: 14, paddingRight: 10, borderRadius: RADII.round },
});
