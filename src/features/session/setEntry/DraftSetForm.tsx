import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAllowance } from '@/components/hooks/useAllowance';
import { DiscardSheet } from '@/components/leaveGuard/DiscardSheet';
import { useLeaveGuard } from '@/components/leaveGuard/useLeaveGuard';
import { Button } from '@/ui/controls/Button';
import { discardDraft } from '@/useCases/filming/drafts';
import { DraftActions } from './DraftActions';
import { DraftVideoCard } from './DraftVideoCard';
import { getDraftFields } from './getInitialFields';
import type { DraftSetEntry } from './loadSetEntry';
import { SetFormScreen } from './SetFormScreen';
import { useSaveSet } from './useSaveSet';
import { useSetForm } from './useSetForm';
import { useSetSubtitle } from './useSetSubtitle';

export function DraftSetForm({
  exercise,
  details,
  date,
  defaults,
  initialAllowance,
}: DraftSetEntry): ReactNode {
  const { draft, detectedRepCount } = details;
  // The lifter can subscribe from this screen and come back to it.
  const allowance = useAllowance().data ?? initialAllowance;
  const form = useSetForm(getDraftFields(defaults, details), exercise);
  const guard = useLeaveGuard(true);
  const saveAction = useSaveSet(guard);
  const { result } = form;
  const subtitle = useSetSubtitle(defaults, form.details.type, date);

  function saveDraft(isAnalysisRequested: boolean): void {
    if (result) void saveAction.run({ ...result, draftId: draft.id }, { isAnalysisRequested });
  }

  function openCamera(): void {
    router.replace(`/camera?exerciseId=${draft.exerciseId}&cameraAngle=${draft.cameraAngle}`);
  }

  const isImported = draft.source === 'library';
  return (
    <SetFormScreen
      exercise={exercise}
      subtitle={subtitle}
      form={form}
      lastTimeValues={defaults.lastTimeSet}
      detectedRepCount={detectedRepCount}
      footer={
        details.canAnalyze ? (
          <DraftActions
            allowance={allowance}
            isDisabled={!result}
            isMeasurable={details.failureReason === null}
            onSave={saveDraft}
          />
        ) : (
          <Button label="Save set" isDisabled={!result} onPress={() => saveDraft(false)} />
        )
      }
    >
      <DraftVideoCard details={details} onRetake={() => guard.requestLeave(openCamera)} />
      <DiscardSheet
        guard={guard}
        title={isImported ? 'Discard this set?' : 'Discard this recording?'}
        message={
          isImported
            ? 'The set is not logged. The video stays in your library.'
            : 'The recording is deleted from this phone and the set is not logged.'
        }
        discard={(services) => discardDraft(services, { draftId: draft.id })}
      />
    </SetFormScreen>
  );
}
