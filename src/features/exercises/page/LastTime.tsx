import type { ReactNode } from 'react';

import { useSettings } from '@/components/hooks/useSettings';
import { useToday } from '@/components/hooks/useToday';
import { omitWarmUps } from '@/domain/log/setValues';
import { compareEffort, compareLoads } from '@/domain/progress/strength';
import type { Exercise } from '@/exercises/library/exercise';
import { Text } from '@/ui/content/Text';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { formatSetList } from '@/ui/format/formatSet';
import { Column } from '@/ui/layout/Stack';
import type { ExerciseHistory } from '@/useCases/progress/exerciseHistory';

/** The longest figure that fits beside the demonstration in the large numerals, as "102.5" does. */
const MAX_LARGE_FIGURE_LENGTH = 5;

interface LastTimeProps {
  exercise: Exercise;
  workout: ExerciseHistory['sessions'][number];
}

/** The top load of the latest workout in large numerals, over the results at that load. */
export function LastTime({ exercise: { loggingMode }, workout }: LastTimeProps): ReactNode {
  const { unit } = useSettings();
  const today = useToday();
  const workingSets = omitWarmUps(workout.rows);
  const sets = workingSets.length > 0 ? workingSets : workout.rows;
  const topSet = sets.reduce((best, set) =>
    compareEffort(set, best, loggingMode) > 0 ? set : best,
  );
  const hasLoad = Boolean(topSet.weight?.value);
  const shownSets = hasLoad
    ? sets.filter((set) => compareLoads(set, topSet, loggingMode) === 0)
    : [topSet];
  const [figure = '', ...remainder] = formatSetList(shownSets, loggingMode, unit).split(/\s/);
  const date = formatRelativeDate(workout.session.localDate, today);
  return (
    <Column accessible>
      <Text preset="overline">{hasLoad || sets.length === 1 ? 'Last time' : 'Best last time'}</Text>
      <Text
        preset={figure.length > MAX_LARGE_FIGURE_LENGTH ? 'numeralM' : 'numeralL'}
        maxFontScale={1}
      >
        {figure}
      </Text>
      {remainder.length > 0 && (
        <Text preset="label" color="textSecondary" numberOfLines={2}>
          {remainder.join(' ')}
        </Text>
      )}
      <Text preset="caption">{date}</Text>
    </Column>
  );
}
