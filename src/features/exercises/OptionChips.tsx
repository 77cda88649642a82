import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/ui/controls/Chip';
import { Row } from '@/ui/layout/Stack';

interface OptionChipsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  value: Value | null;
  onChange(value: Value): void;
}

/** Every option at once, on as many lines as they need. */
export function OptionChips<Value extends string>({
  label,
  values,
  labels,
  value,
  onChange,
}: OptionChipsProps<Value>): ReactNode {
  return (
    <Row canWrap gap={6} role="radiogroup" aria-label={label}>
      {values.map((option) => (
        <Chip
          key={option}
          label={labels[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: 10 } });
