import type { ReactNode } from 'react';

import { formatBytes } from '../../../domain/storage';
import { BottomSheet } from '../../../ui/components/BottomSheet';
import { DeletionActions } from '../../../ui/components/DeletionActions';
import { SetSummary } from '../../../ui/components/SetSummary';
import { useShowToast } from '../../../ui/components/Toast';
import { formatCount } from '../../../ui/format/formatCount';
import { useAction } from '../../../ui/hooks/useAction';
import { useToday } from '../../../ui/hooks/useToday';
import { deleteSetVideos, sumVideoUsage, type SetVideo } from '../../../useCases/storage';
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
