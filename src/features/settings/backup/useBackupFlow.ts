import { useEffect, useRef, useState } from 'react';

import { isStorageFullError } from '@/domain/errorCategory';
import type { PickedFile } from '@/services/fileExchange';
import { createErrorHandler } from '@/services/logger';
import { useServices } from '@/services/ServicesContext';
import { useHaptics } from '@/ui/hooks/useHaptics';
import type { BackupProblem, BackupResult, TransferOptions } from '@/useCases/transfer/backupError';
import { inspectBackup, type BackupSummary } from '@/useCases/transfer/inspectBackup';
import { restoreBackup } from '@/useCases/transfer/restoreBackup';
import { shareBackup } from '@/useCases/transfer/shareBackup';
import { shareCsv } from '@/useCases/transfer/shareCsv';

export type BackupTask = 'backUp' | 'exportCsv' | 'inspect' | 'restore';

/** The added causes are for exceptions that the use cases do not convert to a BackupProblem. */
export type BackupFailure =
  | Exclude<BackupProblem, { cause: 'cancelled' }>
  | { cause: 'storageFull' | 'inspectFailed' | 'writeFailed' | 'shareFailed' };

type BackupStep =
  | { name: 'menu' }
  | { name: 'working'; task: BackupTask; percent: number }
  | { name: 'review'; summary: BackupSummary }
  | { name: 'restored'; summary: BackupSummary }
  | { name: 'failed'; failure: BackupFailure };

export interface BackupFlow {
  step: BackupStep;
  backUp(): Promise<void>;
  exportCsv(): Promise<void>;
  chooseFile(): Promise<void>;
  restore(summary: BackupSummary): Promise<void>;
  /** Cancels a running task, which then returns to the menu by itself. */
  returnToMenu(): void;
}

const UNNAMED_FAILURES: Record<BackupTask, BackupFailure> = {
  backUp: { cause: 'shareFailed' },
  exportCsv: { cause: 'shareFailed' },
  inspect: { cause: 'inspectFailed' },
  restore: { cause: 'writeFailed' },
};

export function useBackupFlow(): BackupFlow {
  const services = useServices();
  const haptics = useHaptics();
  const [step, setStep] = useState<BackupStep>({ name: 'menu' });
  const runningTask = useRef<AbortController | null>(null);
  const pickedFile = useRef<PickedFile | null>(null);

  useEffect(
    () => () => {
      runningTask.current?.abort();
      pickedFile.current?.discard().catch(createErrorHandler(services.logger, 'discardPickedFile'));
    },
    [services],
  );

  function showStep(nextStep: BackupStep): void {
    setStep(nextStep);
    if (nextStep.name === 'review') return;
    // The picker's copy is in the cache, which the system clears when this fails.
    pickedFile.current?.discard().catch(createErrorHandler(services.logger, 'discardPickedFile'));
    pickedFile.current = null;
  }

  function showException(error: unknown, defaultFailure: BackupFailure): void {
    const failure: BackupFailure = isStorageFullError(error)
      ? { cause: 'storageFull' }
      : defaultFailure;
    showStep({ name: 'failed', failure });
  }

  async function runTask<Value>(
    task: BackupTask,
    operation: (options: TransferOptions) => Promise<BackupResult<Value>>,
    getNextStep: (value: Value) => BackupStep,
  ): Promise<void> {
    if (runningTask.current) return;
    const controller = new AbortController();
    runningTask.current = controller;
    let shownPercent = -1;
    function onProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent) setStep({ name: 'working', task, percent });
      shownPercent = percent;
    }
    onProgress(0);
    const result = await operation({ onProgress, signal: controller.signal }).catch(
      (error: unknown) => {
        services.logger.logError(task, error);
        showException(error, UNNAMED_FAILURES[task]);
      },
    );
    runningTask.current = null;
    if (!result) return;
    if (!result.problem) showStep(getNextStep(result.value));
    else if (result.problem.cause === 'cancelled') showStep({ name: 'menu' });
    else showStep({ name: 'failed', failure: result.problem });
  }

  async function chooseFile(): Promise<void> {
    const file = await services.fileExchange.pickFile().catch((error: unknown) => {
      services.logger.logError('pickFile', error);
      showException(error, { cause: 'unreadable' });
    });
    if (!file) return;
    pickedFile.current = file;
    await runTask(
      'inspect',
      (options) => inspectBackup(services, { file, ...options }),
      (summary) => ({ name: 'review', summary }),
    );
  }

  async function restore(summary: BackupSummary): Promise<void> {
    const file = pickedFile.current;
    if (!file) return;
    await runTask(
      'restore',
      (options) => restoreBackup(services, { file, ...options }),
      () => {
        haptics.playSuccess();
        return { name: 'restored', summary };
      },
    );
  }

  const getMenuStep = (): BackupStep => ({ name: 'menu' });
  return {
    step,
    backUp: () => runTask('backUp', (options) => shareBackup(services, options), getMenuStep),
    exportCsv: () => runTask('exportCsv', (options) => shareCsv(services, options), getMenuStep),
    chooseFile,
    restore,
    returnToMenu: () =>
      runningTask.current ? runningTask.current.abort() : showStep(getMenuStep()),
  };
}
