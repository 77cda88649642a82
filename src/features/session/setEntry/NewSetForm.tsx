import type { ReactNode } from 'react';

import { DiscardSheet } from '@/components/leaveGuard/DiscardSheet';
import { useLeaveGuard } from '@/components/leaveGuard/useLeaveGuard';
import { Button } from '@/ui/controls/Button';
import { getNewSetFields } from './getInitialFields';
import type { NewSetEntry } from './loadSetEntry';
import { SetFormScreen } from './SetFormScreen';
import { useSaveSet } from './useSaveSet';
import { useSetForm } from './useSetForm';
import { useSetSubtitle } from './useSetSubtitle';

export function NewSetForm({ exercise, date, defaults }: NewSetEntry): ReactNode {
  const form = useSetForm(getNewSetFields(defaults, exercise), exercise);
  const guard = useLeaveGuard(form.isChanged);
  const saveAction = useSaveSet(guard);
  const { result } = form;
  const subtitle = useSetSubtitle(defaults, form.details.type, date);
  const options = { isFromHistory: date !== undefined };
  return (
    <SetFormScreen
      exercise={exercise}
      subtitle={subtitle}
      form={form}
      lastTimeValues={defaults.lastTimeSet}
      footer={
        <Button
          label="Save set"
          isDisabled={!result}
          onPress={() =>
            result && saveAction.run({ ...result, exerciseId: exercise.id, date }, options)
          }
        />
      }
    >
      <DiscardSheet
        guard={guard}
        title="Discard this set?"
        message="What you entered has not been saved."
      />
    </SetFormScreen>
  );
}
