import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo } from '@/ui/content/Logo';
import { Text } from '@/ui/content/Text';
import { Row } from '@/ui/layout/Stack';
import { ExampleOverlay } from '@/ui/overlay/ExampleOverlay';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { SPACING } from '@/ui/theme/tokens';

const FIGURE_ASPECT_RATIO = 230 / 290;
/** The height of the insets, the rest of the screen and its button. */
const RESERVED_HEIGHT = 612;

export function WelcomeHero(): ReactNode {
  const { width, height } = useWindowDimensions();
  // A compact hero keeps the controls below it in view.
  const isCompact = useBreakpoints().isCompactHeight;
  const maxHeight = isCompact ? Math.max(104, height - 510) : height - RESERVED_HEIGHT;
  const figureHeight = Math.round(Math.min((width - 165) / FIGURE_ASPECT_RATIO, maxHeight));
  return (
    <View style={[styles.hero, { minHeight: figureHeight }, isCompact && styles.compactHero]}>
      <View aria-hidden style={styles.figure}>
        <ExampleOverlay width={figureHeight * FIGURE_ASPECT_RATIO} height={figureHeight} />
        {!isCompact && (
          <>
            <Text preset="footnote" color="accent" maxFontScale={1} style={styles.bestLabel}>
              Best rep
            </Text>
            <Text preset="footnote" color="flagged" maxFontScale={1} style={styles.worstLabel}>
              Worst rep
            </Text>
          </>
        )}
      </View>
      <Row gap={6}>
        <Logo size={24} />
        <Text preset="numeralS" maxFontScale={1}>
          Formline
        </Text>
      </Row>
      <Text preset={isCompact ? 'title2' : 'title1'} role="heading" maxFontScale={1.1}>
        {isCompact ? 'Lift like your\nbest rep.' : 'Lift like\nyour best\nrep.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'space-between', paddingTop: 10, paddingBottom: SPACING.md },
  compactHero: { gap: SPACING.sm, paddingTop: 0, paddingBottom: SPACING.md },
  figure: { position: 'absolute', right: 0, bottom: 0 },
  bestLabel: { position: 'absolute', top: '14%', left: '4%' },
  worstLabel: { position: 'absolute', top: '47%', right: SPACING.sm },
});
