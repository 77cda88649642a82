import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useToday } from '@/components/hooks/useToday';
import { InterruptedRecordingCard } from '@/components/InterruptedRecordingCard';
import { formatBytes } from '@/domain/storage';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { ChipSelector } from '@/ui/controls/Chip';
import { MessageView } from '@/ui/feedback/MessageView';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { formatCount } from '@/ui/format/formatCount';
import { Card } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Column } from '@/ui/layout/Stack';
import { navigateBack } from '@/ui/navigation';
import { CARD_GAP, GUTTER, SPACING } from '@/ui/theme/tokens';
import {
  getStorageStatus,
  getVideoUsage,
  listSetVideos,
  type VideoUsage,
  sumVideoUsage,
  type SetVideo,
  type StorageStatus,
} from '@/useCases/filming/storage';
import { DeleteVideosSheet } from './DeleteVideosSheet';
import { UsageCard } from './UsageCard';
import { getInitialAge, selectOlderVideos, VIDEO_AGES, type VideoAge } from './videoAges';
import { VideoRow } from './VideoRow';

const AGE_OPTIONS = VIDEO_AGES.map((age) => ({ value: age, label: age.label }));
const HEADER = <NavigationBar title="Free up space" />;

function NoVideosView({ status }: { status: StorageStatus }): ReactNode {
  const advice = status.level === 'ok' ? '' : ' To make room, remove other apps or photos.';
  return (
    <Screen header={HEADER} footer={<Button label="Done" variant="tonal" onPress={navigateBack} />}>
      <MessageView
        icon={HardDrive}
        iconColor="accent"
        title="No videos to delete"
        message={`Your sets and reports take very little space. This phone has ${formatBytes(status.freeBytes)} free.${advice}`}
      />
    </Screen>
  );
}

interface VideoListProps {
  videos: SetVideo[];
  /** Also counts the recordings that are not saved as sets, as Settings does. */
  usage: VideoUsage;
  status: StorageStatus;
}

function VideoList({ videos, usage, status }: VideoListProps): ReactNode {
  const today = useToday();
  const [age, setAge] = useState<VideoAge>(() => getInitialAge(videos, today));
  const [videosToDelete, setVideosToDelete] = useState<SetVideo[] | null>(null);
  const olderVideos = selectOlderVideos(videos, age, today);
  const { videoCount, byteCount } = sumVideoUsage(olderVideos);

  return (
    <Screen
      header={HEADER}
      isScrollable={false}
      footer={
        <Button
          label={
            videoCount > 0
              ? `Delete ${formatCount(videoCount, 'video')} · ${formatBytes(byteCount)}`
              : 'Delete videos'
          }
          icon={Trash}
          isDisabled={videoCount === 0}
          onPress={() => setVideosToDelete(olderVideos)}
        />
      }
    >
      <FlatList
        data={olderVideos}
        keyExtractor={({ set }) => set.id}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <Column gap={CARD_GAP}>
              <UsageCard
                usage={usage}
                unsavedCount={usage.videoCount - videos.length}
                status={status}
              />
              <InterruptedRecordingCard />
            </Column>
            <SectionHeader title="Videos older than" detail="Reports are kept" />
            <ChipSelector
              label="Videos older than"
              options={AGE_OPTIONS}
              value={age}
              onChange={setAge}
              style={styles.ages}
            />
          </>
        }
        ListEmptyComponent={
          <Card>
            <Text preset="label">
              {videos.length > 0
                ? `No video is older than ${age.label}`
                : 'No saved set has a video'}
            </Text>
            <Text preset="caption">
              {videos.length > 0
                ? 'Choose Any age to see them all.'
                : 'Save or discard the recording above.'}
            </Text>
          </Card>
        }
        renderItem={({ item, index }) => (
          <VideoRow
            video={item}
            today={today}
            isFirst={index === 0}
            isLast={index === videoCount - 1}
            onDelete={() => setVideosToDelete([item])}
          />
        )}
      />
      {videosToDelete && (
        <DeleteVideosSheet videos={videosToDelete} onClose={() => setVideosToDelete(null)} />
      )}
    </Screen>
  );
}

export function StorageScreen(): ReactNode {
  const query = useAppQuery(['setVideos'], async (services) => ({
    videos: await listSetVideos(services),
    usage: await getVideoUsage(services),
    status: await getStorageStatus(services),
  }));
  if (!query.data) return <QueryFallback query={query} header={HEADER} />;
  const { usage, status } = query.data;
  if (usage.videoCount === 0) return <NoVideosView status={status} />;
  return <VideoList {...query.data} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  ages: { marginBottom: SPACING.md },
});
