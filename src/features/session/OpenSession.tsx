import { router } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { useAction } from '@/components/hooks/useAction';
import { InterruptedRecordingCard } from '@/components/InterruptedRecordingCard';
import { findWorkoutRow, type WorkoutView } from '@/domain/log/workoutView';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { StillFigure } from '@/ui/figure/StillFigure';
import { useStableCallback } from '@/ui/hooks/useStableCallback';
import { Screen } from '@/ui/layout/Screen';
import { navigateBack } from '@/ui/navigation';
import { removeSet, unlogSet } from '@/useCases/log/plannedSets';
import { filmExercise } from './filmExercise';
import { NumberPad } from './pad/NumberPad';
import { useSetEditor } from './pad/useSetEditor';
import { SessionBar } from './SessionBar';
import { SessionPanel } from './SessionPanel';
import { countUnloggedRows } from './sheets/FinishSheet';
import { SessionSheet, type SheetRequest } from './sheets/SessionSheet';
import type { RowEvent } from './table/SetRow';
import { WorkoutTable } from './table/WorkoutTable';

function EmptySession({ header }: { header: ReactNode }): ReactNode {
  return (
    <Screen
      header={header}
      footer={<Button label="Add exercise" icon={Plus} onPress={() => router.push('/exercises')} />}
    >
      <InterruptedRecordingCard />
      <MessageView
        icon={Dumbbell}
        renderIllustration={(size) => (
          <StillFigure {...size} profileId="back-squat" padding={size.height / 10} />
        )}
        title="Ready when you are"
        message="Add today’s exercises, then log each set with a tap or film it. A session without sets is not kept."
      />
    </Screen>
  );
}

interface OpenSessionProps {
  workout: WorkoutView;
  onFinish(): void;
}

export function OpenSession({ workout, onFinish }: OpenSessionProps): ReactNode {
  const editor = useSetEditor(workout);
  const { editedSet } = editor;
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const sessionId = workout.session.id;
  const rowAction = useAction(
    (services, command: typeof removeSet, setId: string) => command(services, { sessionId, setId }),
    'The set could not be changed. Try again.',
  );

  const handleRowEvent = useStableCallback((event: RowEvent) => {
    const { setId } = event;
    const set = findWorkoutRow(workout, setId)?.row.set;
    if (event.kind === 'edit') editor.open(setId, event.valueName);
    else if (event.kind === 'delete') {
      if (set) setSheet({ kind: 'deleteSet', setId });
      else void rowAction.run(removeSet, setId);
    } else if (!set) editor.log(setId);
    else if (set.status === 'logged') void rowAction.run(unlogSet, setId);
    else setSheet({ kind: 'unlogSet', setId });
  });

  function requestFinish(): void {
    editor.closeThen(() => {
      if (countUnloggedRows(workout) > 0) setSheet({ kind: 'finish' });
      else onFinish();
    });
  }

  const header = (
    <SessionBar
      workout={workout}
      isRestShown={editedSet !== null}
      onMinimize={() => editor.closeThen(navigateBack)}
      onFinish={requestFinish}
    />
  );
  if (workout.exercises.length === 0) return <EmptySession header={header} />;
  const panel = editedSet ? (
    <NumberPad
      editor={editor}
      editedSet={editedSet}
      onOpenPlates={() => setSheet({ kind: 'plates', setId: editedSet.row.id })}
      onOpenNote={() => setSheet({ kind: 'setNote', setId: editedSet.row.id })}
    />
  ) : (
    <SessionPanel
      workout={workout}
      onLog={editor.log}
      onOpenRest={(exerciseId) => setSheet({ kind: 'exercise', exerciseId, page: 'rest' })}
      onFinish={requestFinish}
    />
  );
  return (
    <Screen header={header} panel={panel} isScrollable={false}>
      <WorkoutTable
        workout={workout}
        pad={editedSet?.pad ?? null}
        onRowEvent={handleRowEvent}
        onFilm={(entry) => editor.closeThen(() => filmExercise(entry))}
        onOpenMenu={({ exerciseId }) =>
          editor.closeThen(() => setSheet({ kind: 'exercise', exerciseId, page: 'menu' }))
        }
      />
      {sheet && (
        <SessionSheet
          request={sheet}
          workout={workout}
          onClose={() => setSheet(null)}
          onFinish={onFinish}
        />
      )}
    </Screen>
  );
}
