import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useSetKeypoints } from '@/components/hooks/useSetQueries';
import type { WorkoutSet } from '@/domain/log/workoutSet';
import { Card } from '@/ui/layout/Card';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { ThemeProvider } from '@/ui/theme/ThemeProvider';
import { GUTTER } from '@/ui/theme/tokens';
import type { FilmedSet } from '../filmedSet';
import { FullScreenPlayer } from './FullScreenPlayer';
import type { PlayerContent, PlayerOptions } from './playerContent';
import { SetPlayer } from './SetPlayer';
import { usePlayback, type SeekRequest } from './usePlayback';
import { VideoNotice } from './VideoNotice';

/** Maximum stage height, as a fraction of its width. A taller video is pillarboxed. */
const MAX_STAGE_ASPECT_RATIO = 0.96;

interface VideoCardProps {
  content: PlayerContent;
  /** Overrides the opening position, which is the first rep. */
  seekRequest?: SeekRequest;
}

function VideoCard({ content, seekRequest }: VideoCardProps): ReactNode {
  const stageWidth = useWindowDimensions().width - 2 * GUTTER;
  const [options, setOptions] = useState<PlayerOptions>({ playbackRate: 1, hasSkeleton: false });
  const [openingRequest] = useState({ timeMs: content.reps[0]?.startMs ?? 0 });
  const playback = usePlayback(content.uri, seekRequest ?? openingRequest, options.playbackRate);
  const [fullScreenRequest, setFullScreenRequest] = useState<SeekRequest | null>(null);

  function enterFullScreen(): void {
    playback.player.pause();
    setFullScreenRequest({ timeMs: playback.getTimeMs() });
  }

  function exitFullScreen(timeMs: number): void {
    setFullScreenRequest(null);
    playback.seek(timeMs);
  }

  if (playback.hasFailed) {
    return (
      <VideoNotice
        title="This video will not play"
        message="Its file may be damaged. The set itself is safe."
      />
    );
  }

  const { sequence } = content;

  const pictureHeight = sequence ? (stageWidth * sequence.height) / sequence.width : Infinity;
  const sharedProps = { content, options, onOptionsChange: setOptions };
  return (
    <ThemeProvider isAlwaysDark>
      <Card style={styles.card}>
        <SetPlayer
          {...sharedProps}
          playback={playback}
          stageHeight={Math.round(Math.min(pictureHeight, stageWidth * MAX_STAGE_ASPECT_RATIO))}
          onToggleFullScreen={enterFullScreen}
        />
      </Card>
      {fullScreenRequest && (
        <FullScreenPlayer
          {...sharedProps}
          seekRequest={fullScreenRequest}
          onClose={exitFullScreen}
        />
      )}
    </ThemeProvider>
  );
}

function describeMissingVideo(set: WorkoutSet): { title: string; message: string } {
  const reassurance = 'Everything else about the set is kept.';
  if (set.videoFileName !== null) {
    return {
      title: 'Video file not found',
      message: `It is no longer in Formline’s storage. ${reassurance}`,
    };
  }
  const cause = set.isRecordingCutShort
    ? 'The recording was cut short, and its video was not kept.'
    : 'It was deleted, or left out of a backup.';
  return { title: 'No video on this phone', message: `${cause} ${reassurance}` };
}

interface VideoSectionProps {
  filmedSet: FilmedSet;
  /** The reps that are marked on the timeline. */
  flaggedRepIndices?: readonly number[];
  seekRequest?: SeekRequest;
}

export function VideoSection({
  filmedSet,
  flaggedRepIndices = [],
  seekRequest,
}: VideoSectionProps): ReactNode {
  const { set, report, videoUri } = filmedSet;
  const sequence = useSetKeypoints(set).data;

  if (videoUri === null) {
    return (
      <>
        <SectionHeader title="Video" />
        <VideoNotice {...describeMissingVideo(set)} />
      </>
    );
  }

  const content = {
    uri: videoUri,
    durationMs: set.videoDurationMs ?? 0,
    reps: report?.reps ?? [],
    flaggedRepIndices,
    sequence: sequence?.frames.some(({ joints }) => joints) ? sequence : null,
  };
  return (
    <>
      <SectionHeader title="Video" detail="Stored on this phone" />
      <VideoCard key={videoUri} content={content} seekRequest={seekRequest} />
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
