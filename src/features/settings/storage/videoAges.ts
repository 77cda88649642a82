import { subMonths, subWeeks } from 'date-fns';

import { toDate, fromDate, type LocalDate } from '@/domain/localDate';
import type { SetVideo } from '@/useCases/filming/storage';

export interface VideoAge {
  label: string;
  /** Returns the oldest day that is excluded from the selection. Null selects every video. */
  getCutoff: ((today: Date) => Date) | null;
}

const ANY_AGE: VideoAge = { label: 'Any age', getCutoff: null };
const ONE_MONTH: VideoAge = { label: '1 month', getCutoff: (today) => subMonths(today, 1) };

export const VIDEO_AGES: VideoAge[] = [
  ANY_AGE,
  { label: '1 week', getCutoff: (today) => subWeeks(today, 1) },
  ONE_MONTH,
  { label: '3 months', getCutoff: (today) => subMonths(today, 3) },
  { label: '1 year', getCutoff: (today) => subMonths(today, 12) },
];

export function selectOlderVideos(videos: SetVideo[], age: VideoAge, today: LocalDate): SetVideo[] {
  if (!age.getCutoff) return videos;
  const cutoff = fromDate(age.getCutoff(toDate(today)));
  return videos.filter(({ set }) => set.localDate < cutoff);
}

/** Returns ONE_MONTH, or ANY_AGE when ONE_MONTH selects no video. */
export function getInitialAge(videos: SetVideo[], today: LocalDate): VideoAge {
  return selectOlderVideos(videos, ONE_MONTH, today).length > 0 ? ONE_MONTH : ANY_AGE;
}
