import { useEffect, useRef, useState } from 'react';

import type { PickedFile } from '@/services/fileExchange';
import { createErrorHandler } from '@/services/logger';
import { useServices } from '@/services/ServicesContext';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { importLog } from '@/useCases/logImport/importLog';
import { completeImport } from '@/useCases/logImport/importOutcome';
import {
  reviewImport,
  type ImportRequest,
  type ImportReview,
} from '@/useCases/logImport/reviewImport';
import { inspectFile } from '@/useCases/transfer/inspectFile';
import { restoreBackup } from '@/useCases/transfer/restoreBackup';
import { shareBackup } from '@/useCases/transfer/shareBackup';
import { shareCsv } from '@/useCases/transfer/shareCsv';
import { findTransferProblem, type TransferOptions } from '@/useCases/transfer/transferError';
import type {
  ImportReviewStep,
  RestoreReviewStep,
  StoppedStep,
  TransferStep,
  TransferTask,
} from './transferStep';

const IDLE: TransferStep = { name: 'idle' };

export interface TransferFlow {
  step: TransferStep;
  showStep(step: TransferStep): void;
  backUp(options: { hasVideos: boolean }): Promise<void>;
  exportCsv(): Promise<void>;
  chooseFile(): Promise<void>;
  changeReview(step: ImportReviewStep, changes: Partial<ImportRequest>): Promise<void>;
  startImport(step: ImportReviewStep): Promise<void>;
  restore(step: RestoreReviewStep, isTakingSettings: boolean): Promise<void>;
  /** Cancels a running task, leaves a page of the review, or else closes. */
  goBack(): void;
  close(): void;
}

interface FlowOptions {
  /** Runs after an import is saved and before its result is shown. */
  onImported?(review: ImportReview): Promise<void>;
}

/** Runs a backup, an export, a restore or an import. TransferSteps shows its step. */
export function useTransferFlow({ onImported }: FlowOptions = {}): TransferFlow {
  const services = useServices();
  const haptics = useHaptics();
  const [step, setStep] = useState<TransferStep>(IDLE);
  const runningTask = useRef<AbortController | null>(null);
  const runningReview = useRef<AbortController | null>(null);
  const pickedFile = useRef<PickedFile | null>(null);

  function replaceFile(file: PickedFile | null): void {
    // The picker's copy is in the cache, which the next launch clears when this fails.
    pickedFile.current?.discard().catch(createErrorHandler(services.logger, 'discardPickedFile'));
    pickedFile.current = file;
  }

  useEffect(
    () => () => {
      runningTask.current?.abort();
      runningReview.current?.abort();
      pickedFile.current?.discard().catch(createErrorHandler(services.logger, 'discardPickedFile'));
    },
    [services],
  );

  function showError(
    task: TransferTask,
    error: unknown,
    reviewStep: StoppedStep['reviewStep'],
  ): void {
    const problem = findTransferProblem(error);
    if (problem?.cause !== 'cancelled') {
      services.logger.logError(problem ? `${task}(${problem.cause})` : task, error);
    }
    setStep({ name: 'stopped', task, problem, reviewStep });
  }

  async function runTask(
    task: TransferTask,
    operation: (options: TransferOptions) => Promise<TransferStep>,
    reviewStep: StoppedStep['reviewStep'] = null,
  ): Promise<void> {
    if (runningTask.current) return;
    const controller = new AbortController();
    const { signal } = controller;
    runningTask.current = controller;
    let shownPercent = -1;
    function onProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent)
        setStep({ name: 'working', task, percent, isCancelling: signal.aborted });
      shownPercent = percent;
    }
    onProgress(0);
    try {
      setStep(await operation({ onProgress, signal }));
    } catch (error) {
      showError(task, error, reviewStep);
    }
    runningTask.current = null;
  }

  async function chooseFile(): Promise<void> {
    const file = await services.fileExchange.pickFile().catch((error: unknown) => {
      services.logger.logError('pickFile', error);
      const problem = findTransferProblem(error) ?? { cause: 'unreadable' };
      setStep({ name: 'stopped', task: 'inspect', problem, reviewStep: null });
    });
    if (!file) return;
    replaceFile(file);
    await runTask('inspect', async (options) => {
      const inspection = await inspectFile(services, file, options);
      return inspection.kind === 'backup'
        ? { name: 'restoreReview', backupFile: inspection.backupFile, summary: inspection.summary }
        : { name: 'importReview', review: inspection.review, page: 'overview', isUpdating: false };
    });
  }

  async function changeReview(
    reviewStep: ImportReviewStep,
    changes: Partial<ImportRequest>,
  ): Promise<void> {
    runningReview.current?.abort();
    const controller = new AbortController();
    runningReview.current = controller;
    const request = { ...reviewStep.review, ...changes };
    setStep({ ...reviewStep, review: request, isUpdating: true });
    try {
      const review = await reviewImport(services, request, { signal: controller.signal });
      if (controller.signal.aborted) return;
      setStep((current) =>
        current.name === 'importReview' ? { ...current, review, isUpdating: false } : current,
      );
    } catch (error) {
      if (!controller.signal.aborted) showError('inspect', error, reviewStep);
    }
  }

  function startImport(reviewStep: ImportReviewStep): Promise<void> {
    const { review } = reviewStep;
    async function writeImport(options: TransferOptions): Promise<TransferStep> {
      const result = await importLog(services, review, options);
      await onImported?.(review).catch(createErrorHandler(services.logger, 'onImported'));
      const outcome = await completeImport(services, result).catch(
        createErrorHandler(services.logger, 'completeImport'),
      );
      replaceFile(null);
      haptics.playSuccess();
      const isWholeFileNew = result.record.workoutCount === review.log.workouts.length;
      return { name: 'imported', result, outcome, isWholeFileNew };
    }
    return runTask('import', writeImport, reviewStep);
  }

  function restore(reviewStep: RestoreReviewStep, isTakingSettings: boolean): Promise<void> {
    async function writeRestore(options: TransferOptions): Promise<TransferStep> {
      await restoreBackup(services, reviewStep.backupFile, { ...options, isTakingSettings });
      replaceFile(null);
      haptics.playSuccess();
      return { name: 'restored', summary: reviewStep.summary };
    }
    return runTask('restore', writeRestore, reviewStep);
  }

  function close(): void {
    runningReview.current?.abort();
    replaceFile(null);
    setStep(IDLE);
  }

  function goBack(): void {
    if (step.name === 'working') {
      runningTask.current?.abort();
      setStep((current) =>
        current.name === 'working' ? { ...current, isCancelling: true } : current,
      );
    } else if (step.name === 'importReview' && step.choosingMatch) {
      setStep({ ...step, choosingMatch: undefined });
    } else if (step.name === 'importReview' && step.page !== 'overview') {
      setStep({ ...step, page: 'overview' });
    } else close();
  }

  return {
    step,
    showStep: setStep,
    backUp: ({ hasVideos }) =>
      runTask('backUp', async (options) => ({
        name: 'backedUp',
        backup: await shareBackup(services, { ...options, hasVideos }),
      })),
    exportCsv: () =>
      runTask('exportCsv', (options) => shareCsv(services, options).then(() => IDLE)),
    chooseFile,
    changeReview,
    startImport,
    restore,
    goBack,
    close,
  };
}
