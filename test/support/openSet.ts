import { screen } from '@testing-library/react-native';

import { getSetDetails } from '@/useCases/filming/getSetDetails';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { filmSet } from './setFixtures';

export const LEANING_SEQUENCE = createSquatSequence({
  repCount: 4,
  faults: [{ repIndex: 2, trunkLeanDeg: 20 }],
});

export const findHeading = (name: string | RegExp) => screen.findByRole('heading', { name });

/** Films a set and opens its report route, whose default query starts the analysis. */
export async function openSet({
  sequence = LEANING_SEQUENCE,
  cameraAngle = 'side',
  services = createTestServices(),
  query = '?analyze=1',
  prepareSet = async (_set) => undefined as unknown,
} = {}) {
  const set = await filmSet(services, { sequence, cameraAngle });
  await prepareSet(set);
  await renderApp({ path: `/report/${set.id}${query}`, services });
  return { services, getDetails: () => getSetDetails(services, { setId: set.id }) };
}
