import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAllowance } from '@/components/hooks/useAllowance';
import { DiscardSheet } from '@/components/leaveGuard/DiscardSheet';
import { useLeaveGuard } from '@/components/leaveGuard/useLeaveGuard';
import { getProfile } from '@/exercises/profiles/catalog';
import { Button } from '@/ui/controls/Button';
import { discardDraft } from '@/useCases/filming/drafts';
import { DraftActions } from './DraftActions';
import { DraftVideoCard } from './DraftVideoCard';
import { getInitialValues } from './getInitialValues';
import type { DraftSetEntry } from './loadSetEntry';
import { SetFormScreen } from './SetFormScreen';
import { useSaveSet } from './useSaveSet';
import { useSetForm } from './useSetForm';
import { useSetSubtitle } from './useSetSubtitle';

export function DraftSetForm({
  details,
  date,
  defaults,
  initialAllowance,
}: DraftSetEntry): ReactNode {
  const { draft, detectedRepCount } = details;
  const exercise = getProfile(draft.profileId);
  // The lifter can subscribe from this screen and come back to it.
  const allowance = useAllowance().data ?? initialAllowance;
  const initialValues = getInitialValues(defaults.previousSet, detectedRepCount);
  const form = useSetForm(initialValues, exercise.loadKind);
  const guard = useLeaveGuard(true);
  const saveAction = useSaveSet(guard);
  const { values } = form;
  const subtitle = useSetSubtitle(defaults.setNumber, date);

  function saveDraft(isAnalysisRequested: boolean): void {
    if (values) void saveAction.run({ ...values, draftId: draft.id }, { isAnalysisRequested });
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
      isRepCountDetected={form.repCount.text === String(detectedRepCount)}
      footer={
        details.canAnalyze ? (
          <DraftActions allowance={allowance} isDisabled={!values} onSave={saveDraft} />
        ) : (
          <Button label="Save set" isDisabled={!values} onPress={() => saveDraft(false)} />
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
