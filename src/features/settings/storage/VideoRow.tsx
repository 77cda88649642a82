import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SetSummary } from '@/components/SetSummary';
import type { LocalDate } from '@/domain/localDate';
import { formatBytes } from '@/domain/storage';
import { IconButton } from '@/ui/controls/Button';
import { Pressable } from '@/ui/controls/Pressable';
import { formatCalendarDate } from '@/ui/format/formatDate';
import { Row } from '@/ui/layout/Stack';
import { RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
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

/** Draws one section of a card, since a virtualized list cannot wrap its rows in a Card. */
export function VideoRow({ video, today, isFirst, isLast, onDelete }: VideoRowProps): ReactNode {
  const { colors } = useTheme();
  const caption = describeVideo(video, today);
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: colors.surface },
        isFirst && styles.top,
        isLast && styles.bottom,
      ]}
    >
      <Row
        gap={SPACING.sm}
        style={[styles.row, !isFirst && { borderTopWidth: 1, borderTopColor: colors.divider }]}
      >
        <Pressable style={styles.summary} onPress={() => router.push(`/report/${video.set.id}`)}>
          <SetSummary set={video.set} caption={caption} />
        </Pressable>
        <IconButton label={`Delete video: ${caption}`} icon={Trash} onPress={onDelete} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: SPACING.lg },
  top: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  bottom: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  row: { paddingVertical: SPACING.md },
  summary: { flex: 1 },
});
