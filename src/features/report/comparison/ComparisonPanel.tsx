import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RepComparison } from '@/figure/overlay/comparison';
import { createOverlayScene } from '@/figure/overlay/overlayScene';
import type { OverlaySource } from '@/figure/overlay/overlaySource';
import { findSetFinding } from '@/reportText/setFinding';
import { RepOverlay } from '@/ui/overlay/RepOverlay';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { CHECK_LEGEND_SIZE, CheckLegend } from './CheckLegend';
import { describeComparison } from './describeComparison';
import { FrameBlend } from './FrameBlend';
import { Legend } from './Legend';
import { PlaybackControls } from './PlaybackControls';
import { usePhaseControl } from './usePhaseControl';
import { useStageLayout } from './useStageLayout';

/** The stage takes the height that the rest of the answer leaves, but at least this. */
const MIN_STAGE_HEIGHT = 220;
const LEGEND_SIZE = { width: GUTTER + 60, height: 116 };
const CHECK_LEGEND_AREA = {
  width: GUTTER + CHECK_LEGEND_SIZE.width,
  height: SPACING.md + CHECK_LEGEND_SIZE.height,
};

interface ComparisonPanelProps {
  source: OverlaySource;
  comparison: RepComparison;
  videoUri: string | null;
}

/** Shows the two reps as figures or as video frames, controlled by one scrubber. */
export function ComparisonPanel({ source, comparison, videoUri }: ComparisonPanelProps): ReactNode {
  const { isLargeText, isWide } = useStageLayout();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(MIN_STAGE_HEIGHT);
  const { profile, report } = source;
  const scene = useMemo(() => createOverlayScene(source, comparison), [source, comparison]);
  const control = usePhaseControl(comparison, scene.keyIndex);
  const { phase, focus } = control;
  const [isVideoSelected, setIsVideoSelected] = useState(false);
  const isVideoShown = isVideoSelected && videoUri !== null;

  // Any other figure needs the whole width.
  const isFigureNarrow = profile.posture === 'upright' && source.cameraAngle !== 'front';
  const hasLegend = comparison.result.repValues.length > 1;
  const hasCornerLegend = hasLegend && !isLargeText;
  const hasCheckLegend =
    hasCornerLegend &&
    isWide &&
    isFigureNarrow &&
    !findSetFinding(report) &&
    comparison.result.state === 'ok' &&
    height >= CHECK_LEGEND_SIZE.height + SPACING.md;
  const legendSize = hasCheckLegend ? CHECK_LEGEND_AREA : LEGEND_SIZE;

  return (
    <>
      {hasLegend && isLargeText && (
        <Legend isInline comparison={comparison} style={styles.inlineLegend} />
      )}
      <View
        onLayout={({ nativeEvent }) => setHeight(Math.floor(nativeEvent.layout.height))}
        style={styles.stage}
      >
        <View style={styles.stageContent}>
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
                legendSize={hasCornerLegend ? legendSize : undefined}
                phase={phase}
                focus={focus}
              />
              {hasCheckLegend && (
                <CheckLegend profile={profile} report={report} style={styles.cornerLegend} />
              )}
              {hasCornerLegend && !hasCheckLegend && (
                <Legend isInline={false} comparison={comparison} style={styles.cornerLegend} />
              )}
            </View>
          )}
        </View>
      </View>
      <PlaybackControls
        profile={profile}
        control={control}
        isVideoShown={isVideoShown}
        onSwitch={videoUri === null ? undefined : () => setIsVideoSelected(!isVideoShown)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: MIN_STAGE_HEIGHT, marginHorizontal: -GUTTER },
  // Out of the flow, so that the size of the drawing never feeds back into the stage's height.
  stageContent: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  inlineLegend: { marginTop: SPACING.sm },
  cornerLegend: { position: 'absolute', left: GUTTER, top: SPACING.md },
});
