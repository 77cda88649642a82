import { Canvas, Picture, type SkCanvas } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/ui/content/Text';
import { getFigureRenderer } from '@/ui/figure/getFigureRenderer';
import { recordPicture } from '@/ui/figure/recordPicture';
import { DARK_COLORS } from '@/ui/theme/colors';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { CARD_SIZE } from './cardCanvas';

interface CardPreviewProps {
  width: number;
  /** Draws the card in CARD_SIZE units. Null while its fonts or its picture are loading. */
  drawCard: ((canvas: SkCanvas) => void) | null;
  /** Replaces the card when it is not null. */
  errorMessage: string | null;
  accessibilityLabel: string;
}

export function CardPreview({
  width,
  drawCard,
  errorMessage,
  accessibilityLabel,
}: CardPreviewProps): ReactNode {
  const scale = width / CARD_SIZE.width;
  const height = CARD_SIZE.height * scale;
  const picture = useMemo(
    () =>
      drawCard &&
      recordPicture(getFigureRenderer(), { width, height }, (canvas) => {
        canvas.scale(scale, scale);
        drawCard(canvas);
      }),
    [drawCard, width, height, scale],
  );

  return (
    <View style={[styles.card, { width, height }]}>
      {errorMessage !== null ? (
        <Text role="alert" align="center" maxFontScale={1.3} style={styles.error}>
          {errorMessage}
        </Text>
      ) : picture ? (
        <View accessible role="img" aria-label={accessibilityLabel}>
          <Canvas style={{ width, height }}>
            <Picture picture={picture} />
          </Canvas>
        </View>
      ) : (
        <ActivityIndicator aria-label="Preparing the card" color={DARK_COLORS.textSecondary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.background,
  },
  error: { padding: SPACING.lg, color: DARK_COLORS.textPrimary },
});
