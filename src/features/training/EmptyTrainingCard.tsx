import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { StillFigure } from '@/ui/figure/StillFigure';
import { Card } from '@/ui/layout/Card';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { LogSetButton } from './LogSetButton';

const FIGURE_WIDTH = 240;
const MAX_FIGURE_HEIGHT = 206;
const MIN_FIGURE_HEIGHT = 96;
/** Height of the tab's other content. The figure gets the remaining window height. */
const RESERVED_HEIGHT = 670;

export function EmptyTrainingCard(): ReactNode {
  const figureHeight = Math.min(MAX_FIGURE_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT);
  return (
    <Card style={styles.card}>
      {figureHeight >= MIN_FIGURE_HEIGHT && (
        <StillFigure
          width={FIGURE_WIDTH}
          height={figureHeight}
          view={{ yawDeg: 24, pitchDeg: 10 }}
          floor="ring"
        />
      )}
      <Text preset="title2" role="heading" align="center">
        No sessions yet
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        Start one or log a set.
      </Text>
      <Row canWrap gap={SPACING.sm} style={styles.buttons}>
        <LogSetButton variant="tonal" style={styles.button} />
        <Button
          isSmall
          label="Plan a routine"
          icon={ListPlus}
          variant="tonal"
          onPress={() => router.push('/routine')}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  buttons: { alignSelf: 'stretch' },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
  message: { marginTop: 2, marginBottom: SPACING.md },
});
