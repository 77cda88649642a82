import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ValueName } from '@/domain/log/setEntry';
import { Text } from '@/ui/content/Text';
import { Pressable, type PressableProps } from '@/ui/controls/Pressable';
import { Row } from '@/ui/layout/Stack';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { CELL_PADDING, useColumns } from './useColumns';

const BORDER_WIDTH = 1.5;

interface ValueCellProps extends PressableProps {
  name: ValueName;
  text: string;
  placeholder: string;
  /** Follows the value in small type. */
  suffix: string | null;
  isEmphasized: boolean;
  /** 'selected' means that the next digit replaces text. */
  editState: 'selected' | 'typing' | null;
}

export function ValueCell({
  name,
  text,
  placeholder,
  suffix,
  isEmphasized,
  editState,
  ...props
}: ValueCellProps): ReactNode {
  const { colors } = useTheme();
  const { minValueWidths, valueScale } = useColumns();
  const isSelected = editState === 'selected' && text !== '';
  return (
    <Pressable
      {...props}
      aria-selected={editState !== null}
      style={[
        styles.cell,
        { minWidth: minValueWidths[name] },
        editState && { borderColor: colors.primary, backgroundColor: colors.background },
      ]}
    >
      <Row align="baseline" gap={2}>
        <Text
          preset="numeralS"
          color={text !== '' && (isEmphasized || editState) ? 'textPrimary' : 'textSecondary'}
          maxFontScale={valueScale}
          style={[styles.text, isSelected && { backgroundColor: `${colors.accent}40` }]}
        >
          {text || (editState ? '' : placeholder)}
        </Text>
        {editState && !isSelected && (
          <View style={[styles.caret, { backgroundColor: colors.accent }]} />
        )}
        {suffix !== null && (
          <Text preset="footnote" color="textSecondary" maxFontScale={valueScale}>
            {suffix}
          </Text>
        )}
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: 'transparent',
    borderRadius: 12,
  },
  text: { flexShrink: 0, borderRadius: 3 },
  caret: { width: 2, height: 22, alignSelf: 'center', borderRadius: 1 },
});
