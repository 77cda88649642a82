import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ComparedRep } from '@/figure/overlay/comparison';
import { getKeyStep } from '@/figure/overlay/phaseMap';
import { clamp } from '@/math/clamp';
import { formatValue } from '@/reportText/formatValue';
import { Text } from '@/ui/content/Text';
import { Column, Row } from '@/ui/layout/Stack';
import { getSubjectColor } from '@/ui/overlay/overlayStyle';
import { RepOverlay } from '@/ui/overlay/RepOverlay';
import type { ColorName } from '@/ui/theme/colors';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import type { SetPair } from '@/useCases/filming/getSetPair';
import { FrameBlend } from '../comparison/FrameBlend';
import { LegendLine } from '../comparison/Legend';
import { PlaybackControls } from '../comparison/PlaybackControls';
import { usePhaseControl } from '../comparison/usePhaseControl';
import { useStageLayout } from '../comparison/useStageLayout';
import type { DifferenceRow } from './differenceRows';
import type { PairNames } from './pairNames';
import { createPairScene, type PairSource } from './pairScene';
import { StageNotice } from './StageNotice';

const STAGE_HEIGHT = { windowFraction: 0.35, min: 220, max: 340 };
const LEGEND_SIZE = { width: GUTTER + 96, height: 116 };
const VIDEO_CAPTION_HEIGHT = 56;
const ROLES = ['reference', 'current'] as const;

type Role = (typeof ROLES)[number];

interface PairStageProps {
  pair: SetPair;
  sources: Record<Role, PairSource>;
  names: PairNames;
  /** Undefined when the sets have no row in common. */
  row?: DifferenceRow;
}

/** Shows the best rep of each set in step, as overlaid figures or as two videos. */
export function PairStage({ pair, sources, names, row }: PairStageProps): ReactNode {
  const window = useWindowDimensions();
  const { isLargeText } = useStageLayout();
  const { comparison, overlay } = useMemo(
    () => createPairScene(sources, row?.measure ?? 'lifting', row?.isFlagged ?? false),
    [sources, row],
  );
  const control = usePhaseControl(comparison, getKeyStep(sources.current, comparison.subject));
  const { phase, focus } = control;
  const [isVideoSelected, setIsVideoSelected] = useState(false);
  const videoComparisons = useMemo(
    () => ({
      reference: { ...comparison, subject: comparison.reference, reference: null },
      current: { ...comparison, reference: null },
    }),
    [comparison],
  );

  const hasVideo = ROLES.some((role) => pair[role].videoUri !== null);
  if (!overlay && !hasVideo) {
    return (
      <StageNotice
        icon={SwitchCamera}
        message="Sets from different angles cannot be overlaid, and neither has its video. Choose a set from the same angle to see the figures."
        style={styles.notice}
      />
    );
  }

  const height = Math.round(
    clamp(window.height * STAGE_HEIGHT.windowFraction, STAGE_HEIGHT.min, STAGE_HEIGHT.max),
  );
  const paneSize = {
    width: (window.width - 2 * GUTTER - SPACING.sm) / 2,
    height: height - VIDEO_CAPTION_HEIGHT,
  };
  const isVideoShown = !overlay || (isVideoSelected && hasVideo);
  const reps: Record<Role, ComparedRep> = {
    reference: comparison.reference,
    current: comparison.subject,
  };
  const colors: Record<Role, ColorName> = {
    reference: 'accent',
    current: getSubjectColor(comparison),
  };
  const formatRepName = (role: Role): string =>
    `${names[role].label}, rep ${reps[role].rep.index + 1}`;
  const formatRepValue = (role: Role): string | null => {
    const { value } = reps[role];
    return row && value !== null ? formatValue(value, comparison.result.unit) : null;
  };
  const describeRep = (role: Role): string =>
    [formatRepName(role), formatRepValue(role)].filter(Boolean).join(', ');
  const renderName = (role: Role): ReactNode => (
    <>
      <Text preset="captionStrong" color={colors[role]}>
        {names[role].load}
      </Text>
      <Text preset="caption">{formatRepName(role)}</Text>
    </>
  );

  function renderVideo(role: Role): ReactNode {
    const uri = pair[role].videoUri;
    return (
      <Column key={role} isFlexible gap={SPACING.xs}>
        {uri === null ? (
          <StageNotice
            icon={VideoOff}
            message="This set’s video is not on this phone."
            style={{ minHeight: paneSize.height }}
          />
        ) : (
          <ThemeProvider isAlwaysDark>
            <FrameBlend
              {...paneSize}
              uri={uri}
              source={sources[role]}
              comparison={videoComparisons[role]}
              subjectColor={colors[role]}
              description={describeRep(role)}
              failureMessage="This video could not be read."
              phase={phase}
              focus={focus}
              hasLegend={false}
            />
          </ThemeProvider>
        )}
        <Row aria-hidden canWrap justify="space-between" style={styles.videoCaption}>
          <Column>{renderName(role)}</Column>
          <Text preset="numeralS" color={colors[role]}>
            {formatRepValue(role)}
          </Text>
        </Row>
      </Column>
    );
  }

  const legend = ROLES.map((role) => (
    <Column key={role}>
      <LegendLine color={colors[role]} isDashed={role === 'reference'} />
      {renderName(role)}
    </Column>
  ));
  return (
    <>
      {isVideoShown ? (
        <Row align="flex-start" gap={SPACING.sm} style={[styles.videos, { minHeight: height }]}>
          {ROLES.map(renderVideo)}
        </Row>
      ) : (
        <View
          accessible
          role="img"
          aria-label={`${row?.title ?? 'Both sets'}, best reps overlaid. ${ROLES.map(describeRep).join('. ')}.`}
          style={styles.figure}
        >
          {isLargeText && (
            <Row canWrap style={styles.inlineLegend}>
              {legend}
            </Row>
          )}
          <RepOverlay
            width={window.width}
            height={height}
            scene={overlay}
            comparison={comparison}
            legendSize={isLargeText ? undefined : LEGEND_SIZE}
            phase={phase}
            focus={focus}
          />
          {!isLargeText && (
            <Column gap={SPACING.md} style={styles.cornerLegend}>
              {legend}
            </Column>
          )}
        </View>
      )}
      <PlaybackControls
        profile={sources.current.profile}
        control={control}
        isVideoShown={isVideoShown}
        onSwitch={overlay && hasVideo ? () => setIsVideoSelected(!isVideoShown) : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.md },
  figure: { marginHorizontal: -GUTTER },
  cornerLegend: { position: 'absolute', left: GUTTER, top: SPACING.md },
  inlineLegend: { marginTop: SPACING.sm, paddingHorizontal: GUTTER, columnGap: SPACING.lg },
  videos: { paddingTop: 10, paddingBottom: 6 },
  videoCaption: { paddingHorizontal: SPACING.xs },
});
