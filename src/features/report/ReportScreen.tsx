import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { useSetDetails } from '@/components/hooks/useSetQueries';
import { METRICS } from '@/exercises/identifiers';
import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { QueryFallback } from '@/ui/feedback/QueryFallback';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { navigateBack } from '@/ui/navigation';
import { FilmedReport } from './FilmedReport';

export function ReportScreen(): ReactNode {
  const params = useLocalSearchParams<{ setId: string; analyze?: string; metric?: string }>();
  const { setId } = params;
  const query = useSetDetails(setId);
  const details = query.data;
  const header = <NavigationBar leading="close" />;
  if (details === undefined) return <QueryFallback query={query} header={header} />;

  if (details === null) {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigateBack} />}>
        <MessageView
          icon={FileX}
          title="This set is gone"
          message="It was deleted, along with its video and report. The rest of your log is unchanged."
        />
      </Screen>
    );
  }

  const { exerciseId, profileId, cameraAngle, status } = details.set;
  if (profileId === null || cameraAngle === null || status === 'logged') {
    const editSet = (): void => router.replace({ pathname: '/set-entry', params: { setId } });
    return (
      <Screen header={header} footer={<Button label="Edit set" onPress={editSet} />}>
        <MessageView
          icon={NotebookPen}
          title="Logged without video"
          message="This set is in your log with its weight and reps. Film a set to get a report."
        />
      </Screen>
    );
  }

  const filmedSet = { ...details, setup: { exerciseId, profileId, cameraAngle } };
  return (
    <FilmedReport
      key={setId}
      filmedSet={filmedSet}
      initialMetric={METRICS.find((metric) => metric === params.metric)}
      isStartedAtMount={params.analyze === '1'}
      refreshSet={query.refetch}
    />
  );
}
