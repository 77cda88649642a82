import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ProfileId } from '@/exercises/identifiers';
import { clamp } from '@/math/clamp';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { TickGauge } from '@/ui/content/TickGauge';
import { StillFigure } from '@/ui/figure/StillFigure';
import { useKeepAwake } from '@/ui/hooks/useKeepAwake';
import { Column, Row } from '@/ui/layout/Stack';
import { CARD_GAP, GUTTER, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const MIN_GAUGE_WIDTH = 180;
const MAX_GAUGE_WIDTH = 350;
/** Height of the bars, numeral and steps around the gauge. */
const RESERVED_HEIGHT = 400;
const ILLUSTRATION_ASPECT_RATIO = 350 / 290;

const STEP_STYLES = {
  done: { icon: CircleCheck, color: 'accent' },
  active: { icon: LoaderCircle, color: 'textPrimary' },
  waiting: { icon: CircleDashed, color: 'textSecondary' },
} as const;

interface AnalysisProgressProps {
  exerciseId: ProfileId;
  percent: number;
  steps: readonly { text: string; state: keyof typeof STEP_STYLES }[];
}

/**
 * Screen content while a video is decoded. Keeps the display awake, since sleep pauses decoding.
 */
export function AnalysisProgress({ exerciseId, percent, steps }: AnalysisProgressProps): ReactNode {
  useKeepAwake();

  const window = useWindowDimensions();
  const freeHeight = window.height - RESERVED_HEIGHT * Math.max(1, useTheme().fontScale);
  const width = Math.min(
    window.width - 2 * GUTTER,
    clamp(freeHeight * ILLUSTRATION_ASPECT_RATIO, MIN_GAUGE_WIDTH, MAX_GAUGE_WIDTH),
  );
  const height = width / ILLUSTRATION_ASPECT_RATIO;
  return (
    <Column align="center" justify="space-evenly" gap={SPACING.md} style={styles.container}>
      <View style={{ width, height }}>
        <TickGauge width={width} sectorCount={1} filledCount={percent / 100} />
        <View style={styles.figure}>
          <StillFigure profileId={exerciseId} width={width * 0.64} height={height * 0.8} />
        </View>
      </View>
      <Column
        accessible
        role="progressbar"
        aria-label="Analysing on this phone"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        align="center"
      >
        <Row align="baseline">
          <Text preset="numeralXL">{percent}</Text>
          <Text preset="numeralM" color="textSecondary">
            %
          </Text>
        </Row>
        <Text color="textSecondary" align="center">
          Analysing on this phone
        </Text>
      </Column>
      <Column gap={CARD_GAP}>
        {steps.map(({ text, state }) => (
          <Row key={text} gap={CARD_GAP}>
            <Icon {...STEP_STYLES[state]} size={18} />
            <Text color={state === 'waiting' ? 'textSecondary' : 'textPrimary'}>{text}</Text>
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingTop: SPACING.sm },
  figure: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
