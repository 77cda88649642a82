import type { ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { useToday } from '@/components/hooks/useToday';
import { SetSummary } from '@/components/SetSummary';
import { formatBytes } from '@/domain/storage';
import { DeletionActions } from '@/ui/controls/DeletionActions';
import { useShowToast } from '@/ui/feedback/Toast';
import { formatCount } from '@/ui/format/formatCount';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { deleteSetVideos, sumVideoUsage, type SetVideo } from '@/useCases/filming/storage';
import { describeVideo } from './VideoRow';

interface DeleteVideosSheetProps {
  videos: SetVideo[];
  onClose(): void;
}

export function DeleteVideosSheet({ videos, onClose }: DeleteVideosSheetProps): ReactNode {
  const today = useToday();
  const showToast = useShowToast();
  const freedSpace = formatBytes(sumVideoUsage(videos).byteCount);
  const deletion = useAction(async (services) => {
    await deleteSetVideos(services, { setIds: videos.map(({ set }) => set.id) });
    onClose();
    showToast({ message: `${freedSpace} freed.`, tone: 'success' });
  }, 'The videos could not be deleted. Try again.');

  const singleVideo = videos.length === 1 ? videos[0] : undefined;
  const hasUnanalyzedSets = videos.some(({ set }) => set.status !== 'analysed');
  const sentences = [
    `This frees ${freedSpace} and cannot be undone.`,
    singleVideo
      ? 'The set stays in your log, with any report.'
      : 'The sets and their reports stay in your log.',
    hasUnanalyzedSets && 'A later analysis can use only the movement that was already tracked.',
  ];

  return (
    <BottomSheet
      title={singleVideo ? 'Delete this video?' : `Delete ${formatCount(videos.length, 'video')}?`}
      message={sentences.filter(Boolean).join(' ')}
      onClose={onClose}
      actions={
        <DeletionActions
          label={singleVideo ? 'Delete video' : 'Delete videos'}
          keepLabel={singleVideo ? 'Keep it' : 'Keep them'}
          isPending={deletion.isPending}
          onDelete={deletion.run}
          onKeep={onClose}
        />
      }
    >
      {singleVideo && (
        <SetSummary set={singleVideo.set} caption={describeVideo(singleVideo, today)} />
      )}
    </BottomSheet>
  );
}
