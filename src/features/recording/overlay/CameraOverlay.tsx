import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useExercise } from '@/components/hooks/useExercise';
import { useSettings } from '@/components/hooks/useSettings';
import type { FilmingSetup } from '@/domain/filmingSetup';
import { clamp } from '@/math/clamp';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import type { ColorName } from '@/ui/theme/colors';
import { GUTTER, MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { isRecording } from '../controller/recordingState';
import { getBannerContent } from './bannerContent';
import { CameraBanner, FULL_BANNER_HEIGHT } from './CameraBanner';
import { CameraControls, type CameraControlsProps } from './CameraControls';
import { getCaption } from './caption';
import { ControlScrim } from './ControlScrim';
import { FadeView } from './FadeView';
import { GuideArea, isGuideNeeded } from './GuideArea';
import { ModeSelector } from './ModeSelector';
import { RecordingPanel } from './RecordingPanel';
import { useTextHiding } from './useTextHiding';

const MIN_BANNER_HEIGHT = 76;
const BANNER_HEIGHT_RATIO = 0.17;
const MAX_BANNER_WIDTH = 420;
/** The panel overflows the banner's box, so that the guide figure keeps its size. */
const PANEL_HEIGHT_RATIO = 1.25;
const CONTROL_COLUMN_WIDTH = 116;
const ROUNDED_SCREEN_RADIUS = 46;
/** Dims the camera preview, so that the guide figure has contrast against a white background. */
const GUIDE_BACKDROP_COLOR = '#00000059';

interface CameraOverlayProps extends CameraControlsProps {
  setup: FilmingSetup;
  canTrack: boolean;
  isUnsteady: boolean;
}

function ScreenBorder({ isVisible, color }: { isVisible: boolean; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  // Phones with a home bar have deeply rounded corners.
  const borderRadius = useSafeAreaInsets().bottom > 0 ? ROUNDED_SCREEN_RADIUS : RADII.tile;
  return (
    <FadeView
      isVisible={isVisible}
      style={[
        StyleSheet.absoluteFill,
        { zIndex: 2, borderRadius, borderWidth: 7, borderColor: colors[color] },
      ]}
    />
  );
}

/** Draws the banner, guide figure, caption and controls over the camera preview. */
export function CameraOverlay({
  setup,
  canTrack,
  isUnsteady,
  ...controls
}: CameraOverlayProps): ReactNode {
  const { state } = controls;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isHandsFree = useSettings().isHandsFreeEnabled && canTrack;
  const { isTextHidden, hideText } = useTextHiding();

  const isLandscape = width > height;
  const columnWidth = isLandscape ? CONTROL_COLUMN_WIDTH + insets.right : 0;
  const stageWidth = width - insets.left - columnWidth - 2 * GUTTER;
  const bannerHeight = clamp(height * BANNER_HEIGHT_RATIO, MIN_BANNER_HEIGHT, FULL_BANNER_HEIGHT);
  const bottomPadding = Math.max(insets.bottom, SPACING.md);
  const exerciseName = useExercise(setup.exerciseId).name;
  const banner = getBannerContent(state, { setup, canTrack, isUnsteady });
  const bannerWidth = Math.min(stageWidth, MAX_BANNER_WIDTH);
  const isPanelVisible = banner === null && state.phase === 'lifting';

  const isGuideVisible = isGuideNeeded(state);
  const canSelectMode = state.phase === 'idle' && canTrack;

  const caption = (
    <Text
      preset="caption"
      color="textPrimary"
      align="center"
      maxFontScale={isLandscape ? 1.15 : 1.3}
      style={styles.caption}
    >
      {getCaption(state, { setup, exerciseName, isHandsFree, isLandscape })}
    </Text>
  );

  return (
    <View style={[StyleSheet.absoluteFill, isLandscape && styles.row]}>
      <FadeView
        isVisible={isGuideVisible}
        style={[StyleSheet.absoluteFill, { backgroundColor: GUIDE_BACKDROP_COLOR }]}
      />
      <Pressable aria-label="Hide text" onPress={hideText} style={StyleSheet.absoluteFill} />
      <View
        style={[
          styles.stage,
          { paddingTop: Math.max(insets.top + 6, SPACING.lg), marginLeft: insets.left },
        ]}
      >
        <FadeView
          isVisible={
            banner?.kind === 'cue' || (!isTextHidden && (banner !== null || isPanelVisible))
          }
          style={{ height: bannerHeight }}
        >
          {banner && <CameraBanner content={banner} width={bannerWidth} height={bannerHeight} />}
          {isPanelVisible && (
            <RecordingPanel
              repCount={state.framing === null ? null : state.repCount}
              elapsedSec={state.elapsedSec}
              width={bannerWidth}
              height={bannerHeight * PANEL_HEIGHT_RATIO}
            />
          )}
        </FadeView>
        <GuideArea setup={setup} state={state} isGuideVisible={isGuideVisible} />
        {isLandscape ? (
          <FadeView
            isInteractive
            isVisible={!isTextHidden}
            style={[
              styles.captionBar,
              { backgroundColor: colors.background, marginBottom: bottomPadding },
            ]}
          >
            {caption}
            {canSelectMode && <ModeSelector />}
          </FadeView>
        ) : (
          <FadeView
            isInteractive
            isVisible={canSelectMode && !isTextHidden}
            style={styles.modeSlot}
          >
            <ModeSelector />
          </FadeView>
        )}
      </View>
      <View
        style={[
          styles.controls,
          isLandscape
            ? { width: columnWidth, paddingRight: insets.right, paddingVertical: bottomPadding }
            : { paddingHorizontal: SPACING.sm, paddingBottom: bottomPadding + SPACING.xs },
        ]}
      >
        <FadeView isVisible={!isTextHidden} style={StyleSheet.absoluteFill}>
          <ControlScrim fadingEdge={isLandscape ? 'left' : 'top'} />
        </FadeView>
        {!isLandscape && (
          <FadeView isVisible={!isTextHidden} style={styles.captionLine}>
            {caption}
          </FadeView>
        )}
        <CameraControls
          {...controls}
          isLandscape={isLandscape}
          isTextHidden={isTextHidden}
          hasTime={!isPanelVisible}
        />
      </View>
      <ScreenBorder color="accent" isVisible={banner?.kind === 'inFrame' && !isRecording(state)} />
      <ScreenBorder color="danger" isVisible={isRecording(state)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stage: {
    flex: 1,
    zIndex: 1,
    alignItems: 'center',
    paddingHorizontal: GUTTER,
    pointerEvents: 'box-none',
  },
  controls: { pointerEvents: 'box-none' },
  modeSlot: { marginTop: -SPACING.sm },
  captionLine: { marginBottom: SPACING.sm },
  captionBar: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
  },
  caption: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
