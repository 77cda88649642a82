import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SetSummary } from '@/components/SetSummary';
import type { LocalDate } from '@/domain/localDate';
import { formatBytes } from '@/domain/storage';
import { IconButton } from '@/ui/controls/Button';
import { Pressable } from '@/ui/controls/Pressable';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { CardSlice } from '@/ui/layout/CardSlice';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import type { SetVideo } from '@/useCases/filming/storage';

export function describeVideo(
  { set, exerciseName, byteCount }: SetVideo,
  today: LocalDate,
): string {
  const date = formatCalendarDate(set.localDate, today);
  return `${exerciseName} · ${formatBytes(byteCount)}\n${date}`;
}

interface VideoRowProps {
  video: SetVideo;
  today: LocalDate;
  isFirst: boolean;
  isLast: boolean;
  onDelete(): void;
}

export function VideoRow({ video, today, isFirst, isLast, onDelete }: VideoRowProps): ReactNode {
  const caption = describeVideo(video, today);
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <Row gap={SPACING.sm} style={styles.row}>
        <Pressable style={styles.summary} onPress={() => router.push(`/report/${video.set.id}`)}>
          <SetSummary set={video.set} caption={caption} />
        </Pressable>
        <IconButton label={`Delete video: ${caption}`} icon={Trash} onPress={onDelete} />
      </Row>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  summary: { flex: 1 },
});
