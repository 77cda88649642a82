import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSettings } from '@/components/hooks/useSettings';
import { VALUE_NAMES_BY_MODE } from '@/domain/log/setEntry';
import type { Exercise, LoggingMode } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { getValueLabel, getValueUnit } from '../valueLabels';
import { CELL_PADDING, useColumns } from './useColumns';

const WEIGHT_SIGNS: Partial<Record<LoggingMode, string>> = { bodyweight: '+', assisted: '−' };

export function SetTableHeader({ exercise }: { exercise: Exercise }): ReactNode {
  const { unit } = useSettings();
  const { numberWidth, lastTimeWidth, minValueWidths, valueScale } = useColumns();
  const { loggingMode } = exercise;
  const textProps = { preset: 'overline', maxFontScale: Math.min(valueScale, 1.3) } as const;
  return (
    <Row aria-hidden style={styles.header}>
      <Text {...textProps} style={{ width: numberWidth }}>
        Set
      </Text>
      {lastTimeWidth > 0 && (
        <Text {...textProps} style={{ width: lastTimeWidth }}>
          Last
        </Text>
      )}
      {VALUE_NAMES_BY_MODE[loggingMode].map((name) => (
        <Text {...textProps} key={name} style={[styles.value, { minWidth: minValueWidths[name] }]}>
          {name === 'weight' && WEIGHT_SIGNS[loggingMode]}
          {getValueUnit(name, { exercise, unit }) ?? getValueLabel(name, loggingMode)}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.md, marginBottom: SPACING.xs, paddingHorizontal: SPACING.sm },
  value: { paddingLeft: CELL_PADDING },
});
