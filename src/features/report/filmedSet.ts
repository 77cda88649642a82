import type { FilmingSetup } from '@/exercises/identifiers';
import type { SetDetails } from '@/useCases/filming/getSetDetails';

/** What every state of the report screen knows about its set. */
export interface FilmedSet extends SetDetails {
  setup: FilmingSetup;
}
