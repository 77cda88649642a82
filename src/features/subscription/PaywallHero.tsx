import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { StillFigure } from '@/ui/figure/StillFigure';
import { Card } from '@/ui/layout/Card';
import { Row } from '@/ui/layout/Stack';
import { GUTTER, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const DESIGN_WIDTH = 350;
const TILES = [
  { exerciseId: 'barbell-bench-press', yawDeg: 55, label: 'Range', width: 92, height: 116 },
  {
    exerciseId: 'back-squat',
    yawDeg: 132,
    label: 'Trunk angle',
    width: 150,
    height: 172,
    faultIndex: 0,
  },
  { exerciseId: 'pull-up', yawDeg: 160, label: 'Tempo', width: 92, height: 116 },
] as const;

export function PaywallHero(): ReactNode {
  const { colors, isLargeText } = useTheme();
  const window = useWindowDimensions();
  const widthScale = Math.min(
    1.1,
    (window.width - 2 * GUTTER - 2 * SPACING.sm) / (DESIGN_WIDTH - 2 * SPACING.sm),
  );
  const heightScale = Math.min(1, (window.height - 280) / 560);
  return (
    <Row aria-hidden gap={SPACING.sm} justify="center" style={styles.hero}>
      {TILES.map((tile) => {
        const faultIndex = 'faultIndex' in tile ? tile.faultIndex : undefined;
        const isFlagged = faultIndex !== undefined;
        return (
          <Card
            key={tile.exerciseId}
            style={[styles.tile, isFlagged && { backgroundColor: colors.surfaceRaised }]}
          >
            <StillFigure
              profileId={tile.exerciseId}
              faultIndex={faultIndex}
              view={{ yawDeg: tile.yawDeg, pitchDeg: 10 }}
              floor="none"
              padding={6}
              width={Math.floor(tile.width * widthScale)}
              height={Math.floor(tile.height * heightScale)}
            />
            {!isLargeText && (
              <StatusBadge status={isFlagged ? 'flagged' : 'ok'} label={tile.label} />
            )}
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingBottom: SPACING.xl },
  tile: {
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingTop: SPACING.sm,
    paddingBottom: 14,
    borderRadius: RADII.tile,
  },
});
