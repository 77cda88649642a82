import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { DeleteSetSheet } from '@/components/DeleteSetSheet';
import { useAction } from '@/components/hooks/useAction';
import { useToday } from '@/components/hooks/useToday';
import { DiscardSheet } from '@/components/leaveGuard/DiscardSheet';
import { useLeaveGuard } from '@/components/leaveGuard/useLeaveGuard';
import type { SetValues } from '@/domain/setEntry';
import type { ProfileId } from '@/exercises/identifiers';
import { getProfile } from '@/exercises/profiles/catalog';
import { Button, IconButton } from '@/ui/controls/Button';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { navigateBack } from '@/ui/navigation';
import { updateSet } from '@/useCases/log/sets';
import type { EditedSetEntry } from './loadSetEntry';
import { SetFormScreen } from './SetFormScreen';
import { SAVE_FAILURE_MESSAGE } from './useSaveSet';
import { useSetForm } from './useSetForm';

export function EditSetForm({ set, setNumber }: EditedSetEntry): ReactNode {
  const exercise = getProfile(set.profileId ?? (set.exerciseId as ProfileId));
  const today = useToday();
  const haptics = useHaptics();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useSetForm(set, exercise.loadKind);
  const guard = useLeaveGuard(form.isChanged);
  const saveAction = useAction(async (services, values: SetValues) => {
    if (guard.isLeaving) return;
    await updateSet(services, { setId: set.id, ...values });
    haptics.playSuccess();
    guard.leave(navigateBack);
  }, SAVE_FAILURE_MESSAGE);
  const { values } = form;

  function requestDeletion(): void {
    Keyboard.dismiss();
    setIsDeleting(true);
  }

  // A filmed set is edited from its report, which deletes it and would be left empty by this.
  const canDelete = set.status === 'logged';
  return (
    <SetFormScreen
      exercise={exercise}
      subtitle={`Edit set ${setNumber} · ${formatRelativeDate(set.localDate, today)}`}
      form={form}
      trailing={canDelete && <IconButton label="Delete" icon={Trash} onPress={requestDeletion} />}
      footer={
        <Button
          label="Save changes"
          isDisabled={!values}
          onPress={() => values && saveAction.run(values)}
        />
      }
    >
      <DiscardSheet
        guard={guard}
        title="Discard your changes?"
        message="The set keeps the weight and reps it had."
      />
      {isDeleting && !guard.isLeaving && (
        <DeleteSetSheet
          set={set}
          setNumber={setNumber}
          onClose={() => setIsDeleting(false)}
          onDeleted={() => guard.leave(navigateBack)}
        />
      )}
    </SetFormScreen>
  );
}
