import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ProfileId } from '@/exercises/identifiers';
import type { Exercise } from '@/exercises/library/exercise';
import { clamp } from '@/math/clamp';
import type { Size } from '@/math/size';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { IconButton } from '@/ui/controls/Button';
import { AreaFigure } from '@/ui/figure/AreaFigure';
import { Demonstration } from '@/ui/figure/Demonstration';
import { Column, Row } from '@/ui/layout/Stack';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const SUMMARY_WIDTH = 132;
/** The demonstration keeps a margin of its own, which may lie under the summary. */
const SUMMARY_OVERLAP = 22;
const MIN_FIGURE_HEIGHT = 170;
const MAX_FIGURE_HEIGHT = 300;

interface DemonstrationStageProps extends Size {
  profileId: ProfileId;
  faultIndex: number | null;
}

function DemonstrationStage(props: DemonstrationStageProps): ReactNode {
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  return (
    <View>
      <Demonstration {...props} isPaused={isPaused} />
      <IconButton
        label={isPaused ? 'Play demonstration' : 'Pause demonstration'}
        icon={isPaused ? Play : Pause}
        onPress={() => setIsPaused(!isPaused)}
        style={styles.pauseButton}
      />
    </View>
  );
}

interface ExerciseHeroProps {
  exercise: Exercise;
  faultIndex: number | null;
  /** Shown beside the figure, or above it under large text. */
  summary: ReactNode;
}

/** The demonstration of a filmable exercise, or the still of a log-only one. */
export function ExerciseHero({ exercise, faultIndex, summary }: ExerciseHeroProps): ReactNode {
  const window = useWindowDimensions();
  const { isLargeText } = useTheme();
  const { profileId, area } = exercise;
  const isBeside = Boolean(summary) && !isLargeText;
  const width = window.width - (isBeside ? GUTTER + SUMMARY_WIDTH - SUMMARY_OVERLAP : 0);
  const heightFraction = profileId === null || isLargeText ? 0.22 : isBeside ? 0.28 : 0.34;
  const height = Math.round(
    clamp(window.height * heightFraction, MIN_FIGURE_HEIGHT, MAX_FIGURE_HEIGHT),
  );
  return (
    <View>
      {!isBeside && summary}
      <Column align="flex-end" style={styles.stage}>
        {profileId === null ? (
          <AreaFigure area={area} width={width} height={height} />
        ) : (
          <DemonstrationStage
            profileId={profileId}
            faultIndex={faultIndex}
            width={width}
            height={height}
          />
        )}
        {isBeside && (
          <Column justify="center" style={styles.summary}>
            {summary}
          </Column>
        )}
        {profileId !== null && (
          <Row aria-hidden gap={5} style={styles.hint}>
            <Icon icon={Rotate3d} size={16} color="textSecondary" />
            <Text preset="caption" maxFontScale={1.2}>
              Drag to rotate
            </Text>
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: -GUTTER, marginBottom: SPACING.sm },
  summary: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: GUTTER,
    width: SUMMARY_WIDTH,
    pointerEvents: 'none',
  },
  hint: { position: 'absolute', left: GUTTER, top: 0, pointerEvents: 'none' },
  pauseButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.xs },
});
