import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactNode } from 'react';

import { useDeleteSetSheet } from '@/components/DeleteSetSheet';
import { useAction } from '@/components/hooks/useAction';
import { useExercise } from '@/components/hooks/useExercise';
import { useSettings } from '@/components/hooks/useSettings';
import type { FilmingSetup } from '@/domain/filmingSetup';
import { CAMERA_ANGLE_LABELS } from '@/exercises/labels';
import { Icon } from '@/ui/content/Icon';
import { IconButton } from '@/ui/controls/Button';
import { DeletionActions } from '@/ui/controls/DeletionActions';
import { ListRow } from '@/ui/controls/ListRow';
import { useShowToast } from '@/ui/feedback/Toast';
import { formatSet } from '@/ui/format/formatSet';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { DividedList } from '@/ui/layout/Card';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Column, Row } from '@/ui/layout/Stack';
import { navigateBack } from '@/ui/navigation';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { deleteSetVideo } from '@/useCases/filming/storage';
import type { FilmedSet } from './filmedSet';
import { RetrySheet } from './status/RetrySheet';

type MenuPage = 'actions' | 'correct' | 'deleteVideo' | 'deleteSet';

interface SetMenuProps {
  filmedSet: FilmedSet;
  /** Adds the correction of the exercise and angle to the menu. */
  onCorrect?(setup: FilmingSetup): void;
  onClose(): void;
}

function SetMenu({ filmedSet, onCorrect, onClose }: SetMenuProps): ReactNode {
  const { set, setNumber } = filmedSet;
  const [page, setPage] = useState<MenuPage>('actions');
  const showToast = useShowToast();
  const videoDeletion = useAction(async (services) => {
    await deleteSetVideo(services, { setId: set.id });
    onClose();
    showToast({ message: 'Video deleted', tone: 'success' });
  }, 'The video could not be deleted. It is still on this phone.');

  const leaveReport = (): void => {
    onClose();
    navigateBack();
  };
  const deleteSetSheet = useDeleteSetSheet({ set, setNumber, onClose, onDeleted: leaveReport });

  const exerciseName = useExercise(set.exerciseId).name;
  if (page === 'deleteSet') return <BottomSheet {...deleteSetSheet} />;

  if (page === 'deleteVideo') {
    const retainedPart = set.status === 'analysed' ? 'its report' : 'your tracked movement';
    return (
      <BottomSheet
        title="Delete this video?"
        message={`The set and ${retainedPart} stay in your log. This cannot be undone.`}
        onClose={onClose}
        actions={
          <DeletionActions
            label="Delete video"
            isPending={videoDeletion.isPending}
            onDelete={videoDeletion.run}
            onKeep={onClose}
          />
        }
      />
    );
  }

  if (page === 'correct' && onCorrect) {
    const correctSet = (setup: FilmingSetup): void => {
      onClose();
      onCorrect(setup);
    };
    return <RetrySheet initialSetup={filmedSet.setup} onClose={onClose} onRetry={correctSet} />;
  }

  const editSet = (): void => {
    onClose();
    router.push({ pathname: '/set-entry', params: { setId: set.id } });
  };
  return (
    <BottomSheet title={`${exerciseName}, set ${setNumber}`} onClose={onClose}>
      <Column>
        <DividedList>
          <ListRow
            title="Edit weight and reps"
            leading={<Icon icon={Pencil} />}
            onPress={editSet}
          />
          {onCorrect && (
            <ListRow
              title="Change exercise or angle"
              subtitle="Analyses this set again, free"
              leading={<Icon icon={RotateCw} />}
              onPress={() => setPage('correct')}
            />
          )}
          {set.videoFileName !== null && (
            <ListRow
              title="Delete video only"
              subtitle="Frees up space and keeps the set"
              leading={<Icon icon={VideoOff} />}
              onPress={() => setPage('deleteVideo')}
            />
          )}
          <ListRow
            title="Delete this set"
            titleColor="danger"
            leading={<Icon icon={Trash} color="danger" />}
            onPress={() => setPage('deleteSet')}
          />
        </DividedList>
      </Column>
    </BottomSheet>
  );
}

interface ReportHeaderProps extends Omit<SetMenuProps, 'onClose'> {
  hasMenu?: boolean;
  shareButton?: ReactNode;
}

export function ReportHeader({
  filmedSet,
  onCorrect,
  shareButton,
  hasMenu = true,
}: ReportHeaderProps): ReactNode {
  const { set, setup, setNumber } = filmedSet;
  const { unit } = useSettings();
  const exerciseName = useExercise(setup.exerciseId).name;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <NavigationBar
        leading="close"
        title={exerciseName}
        subtitle={`Set ${setNumber} · ${formatSet(set, unit)} · ${CAMERA_ANGLE_LABELS[setup.cameraAngle]}`}
        trailingWidth={shareButton ? 2 * MIN_TOUCH_SIZE + SPACING.xs : undefined}
        trailing={
          <Row gap={SPACING.xs}>
            {shareButton}
            {hasMenu && (
              <IconButton label="More" icon={Ellipsis} onPress={() => setIsMenuOpen(true)} />
            )}
          </Row>
        }
      />
      {isMenuOpen && (
        <SetMenu filmedSet={filmedSet} onCorrect={onCorrect} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
