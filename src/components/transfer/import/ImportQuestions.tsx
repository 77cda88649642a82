import { format } from 'date-fns';
import type { ReactNode } from 'react';

import { toDate } from '@/domain/localDate';
import { convertWeight, WEIGHT_UNITS } from '@/domain/weight';
import type { Exercise } from '@/exercises/library/exercise';
import type { Answers } from '@/logImport/resolveLog';
import { METERS_PER_UNIT, type SourceSet } from '@/logImport/sourceLog';
import { StillFigure } from '@/ui/figure/StillFigure';
import type { ImportReview } from '@/useCases/logImport/reviewImport';
import { QuestionCard } from './QuestionCard';

const KM_PER_MILE = METERS_PER_UNIT.mi / METERS_PER_UNIT.km;
const FIGURE_SIZE = 104;

const formatNumber = (value: number): string => String(Math.round(value * 100) / 100);

interface ImportQuestionsProps {
  review: ImportReview;
  onAnswer(answer: Answers): void;
}

export function ImportQuestions({ review, onAnswer }: ImportQuestionsProps): ReactNode {
  const { answers, log, matches } = review;
  const { weightUnit: topSet, distanceUnit: longestSet, dateOrder: date } = log.questions;
  const findExercise = (set: SourceSet): Exercise | undefined =>
    matches.find(({ source }) => source === set.exercise)?.exercise;
  const getName = (set: SourceSet): string => findExercise(set)?.name ?? set.exercise.name;
  const profileId = topSet && findExercise(topSet)?.profileId;

  return (
    <>
      {topSet && (
        <QuestionCard
          overline="Your top set"
          question={`${getName(topSet)} ${formatNumber(topSet.weight)}${topSet.repCount > 0 ? `\u00a0×\u00a0${topSet.repCount}` : ''}: kg\u00a0or\u00a0lb?`}
          picture={
            profileId && (
              <StillFigure
                profileId={profileId}
                width={FIGURE_SIZE}
                height={FIGURE_SIZE}
                floor="none"
              />
            )
          }
          options={WEIGHT_UNITS.map((unit) => {
            const otherUnit = unit === 'kg' ? 'lb' : 'kg';
            const otherValue = Math.round(convertWeight({ value: topSet.weight, unit }, otherUnit));
            return {
              value: unit,
              label: `${formatNumber(topSet.weight)} ${unit}`,
              detail: `${otherValue} ${otherUnit}`,
            };
          })}
          value={answers.weightUnit}
          onChange={(weightUnit) => onAnswer({ weightUnit })}
        />
      )}
      {date && (
        <QuestionCard
          overline="Dates"
          question={`Which day is ${date.text.replace(/[ ,T]+\d+:.*/, '')}?`}
          options={[
            {
              value: 'dayFirst' as const,
              label: format(toDate(date.dayFirstDate), 'd MMM'),
              detail: 'day first',
            },
            {
              value: 'monthFirst' as const,
              label: format(toDate(date.monthFirstDate), 'd MMM'),
              detail: 'month first',
            },
          ]}
          value={answers.dateOrder}
          onChange={(dateOrder) => onAnswer({ dateOrder })}
        />
      )}
      {longestSet && (
        <QuestionCard<NonNullable<Answers['distanceUnit']>>
          overline="Your longest distance"
          question={`${getName(longestSet)} ${formatNumber(longestSet.distance)}: km\u00a0or\u00a0miles?`}
          options={[
            {
              value: 'km',
              label: `${formatNumber(longestSet.distance)} km`,
              detail: `${(longestSet.distance / KM_PER_MILE).toFixed(1)} mi`,
            },
            {
              value: 'mi',
              label: `${formatNumber(longestSet.distance)} mi`,
              detail: `${(longestSet.distance * KM_PER_MILE).toFixed(1)} km`,
            },
          ]}
          value={answers.distanceUnit}
          onChange={(distanceUnit) => onAnswer({ distanceUnit })}
        />
      )}
    </>
  );
}
