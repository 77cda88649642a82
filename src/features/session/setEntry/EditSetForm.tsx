import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { DeleteSetSheet } from '@/components/DeleteSetSheet';
import { useAction } from '@/components/hooks/useAction';
import { useToday } from '@/components/hooks/useToday';
import { DiscardSheet } from '@/components/leaveGuard/DiscardSheet';
import { useLeaveGuard } from '@/components/leaveGuard/useLeaveGuard';
import type { SetFields } from '@/domain/log/setValues';
import { Button, IconButton } from '@/ui/controls/Button';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { formatSetName } from '@/ui/format/formatSet';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { navigateBack } from '@/ui/navigation';
import { updateSet } from '@/useCases/log/sets';
import { SAVE_FAILURE_MESSAGE } from '../useWorkoutAction';
import type { EditedSetEntry } from './loadSetEntry';
import { SetFormScreen } from './SetFormScreen';
import { useSetForm } from './useSetForm';

export function EditSetForm({ exercise, set, setNumber }: EditedSetEntry): ReactNode {
  const today = useToday();
  const haptics = useHaptics();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useSetForm(set, exercise, true);
  const guard = useLeaveGuard(form.isChanged);
  const saveAction = useAction(async (services, fields: SetFields) => {
    if (guard.isLeaving) return;
    await updateSet(services, { setId: set.id, ...fields });
    haptics.playSuccess();
    guard.leave(navigateBack);
  }, SAVE_FAILURE_MESSAGE);
  const { result } = form;

  function requestDeletion(): void {
    Keyboard.dismiss();
    setIsDeleting(true);
  }

  // A filmed set is edited from its report, which deletes it and would be left empty by this.
  const canDelete = set.status === 'logged';
  return (
    <SetFormScreen
      exercise={exercise}
      subtitle={`Edit ${formatSetName({ type: set.type, setNumber }).toLowerCase()} · ${formatRelativeDate(set.localDate, today)}`}
      form={form}
      trailing={canDelete && <IconButton label="Delete" icon={Trash} onPress={requestDeletion} />}
      footer={
        <Button
          label="Save changes"
          isDisabled={!result}
          onPress={() => result && saveAction.run(result)}
        />
      }
    >
      <DiscardSheet
        guard={guard}
        title="Discard your changes?"
        message="The set stays as it was."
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
