import Pause from 'lucide-react-native/icons/pause';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RepComparison } from '@/figure/overlay/comparison';
import { createOverlayScene } from '@/figure/overlay/overlayScene';
import type { OverlaySource } from '@/figure/overlay/overlaySource';
import { clamp } from '@/math/clamp';
import { Text } from '@/ui/content/Text';
import { IconButton } from '@/ui/controls/Button';
import { Column, Row } from '@/ui/layout/Stack';
import { RepOverlay } from '@/ui/overlay/RepOverlay';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { describeComparison } from '../reportText';
import { FrameBlend } from './FrameBlend';
import { Legend } from './Legend';
import { PhaseScrubber } from './PhaseScrubber';
import { usePhaseControl } from './usePhaseControl';

const STAGE_HEIGHT_RANGE = { min: 250, max: 400 };
/** Height of the bars, headline, scrubber and rep strip in the initial viewport. */
const RESERVED_HEIGHT = 474;
/** Stage height for a lying exercise, as a fraction of that for an upright one. */
const LYING_HEIGHT_RATIO = 0.86;
const MAX_CORNER_LEGEND_FONT_SCALE = 1.1;
const LEGEND_SIZE = { width: GUTTER + 60, height: 124 };

interface ComparisonPanelProps {
  source: OverlaySource;
  comparison: RepComparison;
  videoUri: string | null;
}

/** Shows the two reps as figures or as video frames, controlled by one scrubber. */
export function ComparisonPanel({ source, comparison, videoUri }: ComparisonPanelProps): ReactNode {
  const isLargeText = useTheme().fontScale > MAX_CORNER_LEGEND_FONT_SCALE;
  const { width, height: windowHeight } = useWindowDimensions();
  const { profile } = source;
  const scene = useMemo(() => createOverlayScene(source, comparison), [source, comparison]);
  const control = usePhaseControl(comparison, scene.keyIndex);
  const { phase, focus, isPlaying } = control;
  const [isVideoSelected, setIsVideoSelected] = useState(false);
  const isVideoShown = isVideoSelected && videoUri !== null;

  const isLying = profile.isLying || profile.posture === 'prone';
  const { min, max } = STAGE_HEIGHT_RANGE;
  const height = Math.round(
    clamp((windowHeight - RESERVED_HEIGHT) * (isLying ? LYING_HEIGHT_RATIO : 1), min, max),
  );
  const hasLegend = comparison.result.repValues.length > 1;
  const hasCornerLegend = hasLegend && !isLargeText;

  return (
    <>
      {hasLegend && isLargeText && (
        <Legend isInline comparison={comparison} style={styles.inlineLegend} />
      )}
      <View style={[styles.stage, { height }]}>
        {isVideoShown ? (
          <ThemeProvider isAlwaysDark>
            <FrameBlend
              width={width - 2 * GUTTER}
              height={height - 2 * SPACING.sm}
              uri={videoUri}
              source={source}
              comparison={comparison}
              phase={phase}
              focus={focus}
              hasLegend={hasCornerLegend}
            />
          </ThemeProvider>
        ) : (
          <View accessible role="img" aria-label={describeComparison(profile, comparison)}>
            <RepOverlay
              width={width}
              height={height}
              scene={scene}
              comparison={comparison}
              legendSize={hasCornerLegend ? LEGEND_SIZE : undefined}
              phase={phase}
              focus={focus}
            />
            {hasCornerLegend && (
              <Legend isInline={false} comparison={comparison} style={styles.cornerLegend} />
            )}
          </View>
        )}
      </View>
      <Row align="flex-start" gap={14}>
        <IconButton
          label={isPlaying ? 'Pause the rep' : 'Play the rep'}
          icon={isPlaying ? Pause : Play}
          onPress={isPlaying ? control.pause : control.play}
        />
        <PhaseScrubber profile={profile} control={control} />
        {videoUri !== null && (
          <Column align="center" style={styles.switch}>
            <IconButton
              label={isVideoShown ? 'Show the figure' : 'Show both reps on video'}
              icon={isVideoShown ? PersonStanding : Video}
              onPress={() => setIsVideoSelected(!isVideoShown)}
            />
            <Text aria-hidden preset="caption" maxFontScale={1}>
              {isVideoShown ? 'Figure' : 'Video'}
            </Text>
          </Column>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', marginHorizontal: -GUTTER },
  inlineLegend: { marginTop: SPACING.sm },
  cornerLegend: { position: 'absolute', left: GUTTER, top: SPACING.xl },
  switch: { width: MIN_TOUCH_SIZE },
});
