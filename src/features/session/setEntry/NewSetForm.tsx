import type { ReactNode } from 'react';

import { DiscardSheet } from '@/components/leaveGuard/DiscardSheet';
import { useLeaveGuard } from '@/components/leaveGuard/useLeaveGuard';
import { getProfile } from '@/exercises/profiles/catalog';
import { Button } from '@/ui/controls/Button';
import { getInitialValues } from './getInitialValues';
import type { NewSetEntry } from './loadSetEntry';
import { SetFormScreen } from './SetFormScreen';
import { useSaveSet } from './useSaveSet';
import { useSetForm } from './useSetForm';
import { useSetSubtitle } from './useSetSubtitle';

export function NewSetForm({ exerciseId, date, defaults }: NewSetEntry): ReactNode {
  const exercise = getProfile(exerciseId);
  const form = useSetForm(getInitialValues(defaults.previousSet), exercise.loadKind);
  const guard = useLeaveGuard(form.isChanged);
  const saveAction = useSaveSet(guard);
  const { values } = form;
  const subtitle = useSetSubtitle(defaults.setNumber, date);
  return (
    <SetFormScreen
      exercise={exercise}
      subtitle={subtitle}
      form={form}
      lastTimeValues={defaults.lastTimeSet}
      footer={
        <Button
          label="Save set"
          isDisabled={!values}
          onPress={() =>
            values &&
            saveAction.run({ ...values, exerciseId, date }, { isFromHistory: date !== undefined })
          }
        />
      }
    >
      <DiscardSheet
        guard={guard}
        title="Discard this set?"
        message="The weight and reps you entered have not been saved."
      />
    </SetFormScreen>
  );
}
