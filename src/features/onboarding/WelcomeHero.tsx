import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo } from '../../ui/components/Logo';
import { Row } from '../../ui/components/Stack';
import { Text } from '../../ui/components/Text';
import { ExampleOverlay } from '../../ui/overlay/ExampleOverlay';
import { SPACING } from '../../ui/theme/tokens';

const FIGURE_ASPECT_RATIO = 230 / 290;

export function WelcomeHero(): ReactNode {
  const { width, height } = useWindowDimensions();
  const figureHeight = Math.round(Math.min((width - 165) / FIGURE_ASPECT_RATIO, height * 0.34));
  return (
    <View style={[styles.hero, { minHeight: figureHeight + SPACING.md }]}>
      <View style={styles.figure}>
        <ExampleOverlay width={figureHeight * FIGURE_ASPECT_RATIO} height={figureHeight} />
      </View>
      <Row gap={6}>
        <Logo size={24} />
        <Text preset="numeralS" maxFontScale={1}>
          Formline
        </Text>
      </Row>
      <Text preset="title1" role="heading" maxFontScale={1.1}>
        {'Lift like\nyour best\nrep.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'space-between', paddingTop: 10, paddingBottom: SPACING.xl },
  figure: { position: 'absolute', right: -SPACING.lg, bottom: SPACING.sm },
});
