import { useMemo } from 'react';

import type { SetReport } from '@/analysis/setReport';
import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useExercise } from '@/components/hooks/useExercise';
import { useSettings } from '@/components/hooks/useSettings';
import { createRepComparison, selectResult } from '@/figure/overlay/comparison';
import { createOverlayScene } from '@/figure/overlay/overlayScene';
import type { OverlaySource } from '@/figure/overlay/overlaySource';
import { findLeadingMetric, formatLead } from '@/reportText/lead';
import { findSetFinding } from '@/reportText/setFinding';
import { getRecordLabel } from '@/ui/format/formatRecord';
import { formatSetValues } from '@/ui/format/formatSet';
import { findSetRecordKind } from '@/useCases/filming/shareSet';
import { getSetNames } from '../analyzed/setNames';
import type { FilmedSet } from '../filmedSet';
import { listCardStatistics, listRepStates } from './cardContent';
import type { FindingCard } from './drawFindingCard';
import type { SetCard } from './drawSetCard';

interface Cards {
  setCard: SetCard;
  /** Null without a flag, and without the keypoints that its overlay needs. */
  findingCard: FindingCard | null;
}

/** Returns the content of a set's cards. It has no date, note or other personal text. */
export function useCards(
  filmedSet: FilmedSet,
  report: SetReport,
  source: OverlaySource | null,
): Cards {
  const { set, setup } = filmedSet;
  const { unit } = useSettings();
  const { name: exerciseName, loggingMode } = useExercise(set.exerciseId);
  const recordKind = useAppQuery(['setRecordKind', set.id], (services) =>
    findSetRecordKind(services, set),
  ).data;

  return useMemo(() => {
    const loadText = formatSetValues(set, loggingMode, unit);
    const setCard = {
      exerciseName,
      profileId: setup.profileId,
      loadText,
      recordLabel: recordKind ? getRecordLabel(recordKind, set, loggingMode) : null,
      repStates: listRepStates(report),
      statistics: listCardStatistics(report),
    };
    if (!findSetFinding(report) || !source) return { setCard, findingCard: null };
    const result = selectResult(report, findLeadingMetric(report));
    const comparison = createRepComparison(report, result);
    const subject = { result, isMetricSelected: false, reps: null };
    const findingCard = {
      ...formatLead(report, setup, subject, getSetNames(filmedSet, unit)),
      title: `${exerciseName} · ${loadText}`,
      comparison,
      scene: createOverlayScene(source, comparison, true),
    };
    return { setCard, findingCard };
  }, [filmedSet, set, setup, report, source, unit, exerciseName, loggingMode, recordKind]);
}
