import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BODY_AREAS, type BodyArea } from '@/exercises/library/exercise';
import { BODY_AREA_LABELS } from '@/exercises/library/labels';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useMeasuredWidth } from '@/ui/hooks/useMeasuredWidth';
import { Row } from '@/ui/layout/Stack';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { SelectableTile } from './SelectableTile';
import { SelectionMark } from './SelectionMark';

/** The width of "Hamstrings" at the default text size. */
const MIN_TILE_WIDTH = 58;
const MAX_COLUMN_COUNT = 5;

interface AreaTilesProps {
  value: BodyArea | null;
  onChange(area: BodyArea): void;
}

export function AreaTiles({ value, onChange }: AreaTilesProps): ReactNode {
  const { fontScale } = useTheme();
  const haptics = useHaptics();
  const [width, onLayout] = useMeasuredWidth(useWindowDimensions().width - 2 * GUTTER);
  const minPitch = MIN_TILE_WIDTH * Math.min(fontScale, 1.6) + SPACING.sm;
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor((width + SPACING.sm) / minPitch));
  const tileWidth = Math.floor((width + SPACING.sm) / columnCount - SPACING.sm);
  return (
    <Row
      canWrap
      gap={SPACING.sm}
      align="flex-start"
      role="radiogroup"
      aria-label="Area"
      onLayout={onLayout}
      style={styles.tiles}
    >
      {BODY_AREAS.map((area) => (
        <SelectableTile
          key={area}
          role="radio"
          aria-checked={area === value}
          figure={{ area, profileId: null }}
          caption={BODY_AREA_LABELS[area]}
          width={tileWidth}
          badge={area === value && <SelectionMark size={22} />}
          onPress={() => {
            haptics.playSelection();
            onChange(area);
          }}
        />
      ))}
    </Row>
  );
}

// The padding keeps a first-row badge inside a sheet's scroll view.
const styles = StyleSheet.create({ tiles: { paddingTop: SPACING.sm } });
