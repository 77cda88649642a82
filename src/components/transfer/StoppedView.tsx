import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/controls/Button';
import { MessageView } from '@/ui/feedback/MessageView';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { SPACING } from '@/ui/theme/tokens';
import { useSettings } from '../hooks/useSettings';
import { describeProblem } from './describeProblem';
import { ExportGuide } from './ExportGuide';
import { TASK_TITLES, type StoppedStep } from './transferStep';
import type { TransferFlow } from './useTransferFlow';

interface NextAction {
  label: string;
  onPress(): void;
}

/** Other screens cannot be opened before the first run is complete. */
function listActions(
  { task, problem, reviewStep }: StoppedStep,
  flow: TransferFlow,
  isOnboarded: boolean,
): NextAction[] {
  const isSpaceProblem = problem?.cause === 'noSpace' || problem?.cause === 'storageFull';
  const actions: NextAction[] = [];
  if (isOnboarded && isSpaceProblem)
    actions.push({ label: 'Free up space', onPress: () => router.push('/storage') });
  if (reviewStep)
    actions.push({ label: 'Back to the review', onPress: () => flow.showStep(reviewStep) });
  else if (task === 'inspect' && actions.length === 0)
    actions.push({ label: 'Choose another file', onPress: flow.chooseFile });
  if (isOnboarded && !problem)
    actions.push({ label: 'Open error log', onPress: () => router.push('/error-log') });
  return actions;
}

/** Says why a task ended early, and what to do next. */
export function StoppedView({ step, flow }: { step: StoppedStep; flow: TransferFlow }): ReactNode {
  const { task, problem } = step;
  const { icon, title, message } = describeProblem(task, problem);
  const actions = listActions(step, flow, useSettings().isOnboarded);
  const closeAction = { label: actions.length === 0 ? 'Done' : 'Not now', onPress: flow.close };
  return (
    <Screen
      header={
        <NavigationBar title={TASK_TITLES[task]} leading="close" onLeadingPress={flow.close} />
      }
      footer={[...actions, closeAction].slice(0, 2).map((action, index) => (
        <Button key={action.label} variant={index === 0 ? 'primary' : 'tonal'} {...action} />
      ))}
    >
      <MessageView
        icon={icon}
        iconColor={problem?.cause === 'cancelled' ? 'textSecondary' : 'flagged'}
        title={title}
        message={`${message} Your log has not changed.`}
      />
      {problem?.cause === 'unknownFormat' && <ExportGuide style={styles.guide} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ guide: { marginTop: SPACING.xs } });
