import type { FilmingSetup } from '@/domain/filmingSetup';
import type { SetDetails } from '@/useCases/filming/getSetDetails';

/** The set data that every state of the report screen receives. */
export interface FilmedSet extends SetDetails {
  setup: FilmingSetup;
}
