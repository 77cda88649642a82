import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FailureReason } from '@/analysis/setReport';
import { CAMERA_ANGLE_LABELS } from '@/exercises/labels';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { VideoThumbnail } from '@/ui/content/VideoThumbnail';
import { Button } from '@/ui/controls/Button';
import { formatClockDuration } from '@/ui/format/formatDuration';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { DraftDetails } from '@/useCases/filming/drafts';

const FAILURE_TEXTS: Record<FailureReason, { title: string; caption: string }> = {
  noPerson: { title: 'Nobody was seen', caption: 'Keep head and feet in frame, about 3 m away.' },
  noReps: { title: 'No reps were seen', caption: 'Check the exercise, and film whole reps.' },
  noVisibleMetric: {
    title: 'Too little was seen',
    caption: 'Keep your whole body in view, with nothing in front.',
  },
};

function describeDraft(
  details: DraftDetails,
  isCompact: boolean,
): { title: string; caption: string } {
  const { draft, videoUri, durationMs, canAnalyze, failureReason } = details;
  if (failureReason !== null) return FAILURE_TEXTS[failureReason];
  if (videoUri === null) {
    const caption = canAnalyze
      ? 'The video was lost, but your movement was kept.'
      : 'The video was lost. You can still log the set.';
    return { title: 'Recording cut short', caption };
  }
  const summaryText = `${formatClockDuration(durationMs)} · ${CAMERA_ANGLE_LABELS[draft.cameraAngle]}`;
  const caption = isCompact ? summaryText : `${summaryText} · on this phone`;
  if (draft.isInterrupted) return { title: 'Recording cut short', caption };
  return { title: draft.source === 'library' ? 'Video imported' : 'Video saved', caption };
}

interface DraftVideoCardProps {
  details: DraftDetails;
  onRetake(): void;
}

export function DraftVideoCard({ details, onRetake }: DraftVideoCardProps): ReactNode {
  const { colors, isLargeText } = useTheme();
  const isCompact = useBreakpoints().isCompactHeight;
  const { title, caption } = describeDraft(details, isCompact || isLargeText);
  const isFailure = details.failureReason !== null;
  const retakeButton = details.draft.source === 'camera' && (
    <Button isSmall label="Retake" variant={isFailure ? 'primary' : 'tonal'} onPress={onRetake} />
  );
  return (
    <Row gap={SPACING.md} style={!isCompact && styles.regularCard}>
      <View
        aria-hidden
        style={[
          styles.thumbnail,
          isCompact && styles.compactThumbnail,
          { backgroundColor: colors.surfaceRaised },
        ]}
      >
        {details.videoUri === null ? (
          <Icon icon={VideoOff} size={24} color="textSecondary" />
        ) : (
          <VideoThumbnail uri={details.videoUri} timeMs={details.durationMs / 2} />
        )}
      </View>
      <Column isFlexible align="flex-start" gap={isLargeText ? SPACING.xs : 0}>
        <Text
          preset={isCompact ? 'labelStrong' : 'headline'}
          color={isFailure ? 'flagged' : undefined}
          role={isFailure ? 'alert' : undefined}
          maxFontScale={1.5}
        >
          {title}
        </Text>
        <Text preset="caption">{caption}</Text>
        {isLargeText && retakeButton}
      </Column>
      {!isLargeText && retakeButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  regularCard: { marginBottom: SPACING.sm },
  thumbnail: {
    width: 64,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  compactThumbnail: { width: 44, height: 52 },
});
