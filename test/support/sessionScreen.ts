import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getActiveWorkout } from '@/useCases/log/getWorkout';
import { addExercises } from '@/useCases/log/sessionExercises';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createTestServices, type TestServices } from './createTestServices';
import { pressControl, renderApp } from './renderApp';
import { planSession } from './sessionFixtures';
import { filmAnalyzedSet } from './setFixtures';

export const REST_DURATION_MS = 90_000;

export const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
export const pressTick = (name: string) => pressControl(name, 'checkbox');
export const waitForRemoval = (name: string | RegExp) =>
  waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());

export function filmLeaningSet(services: TestServices) {
  const faults = [{ repIndex: 2, trunkLeanDeg: 20 }];
  const sequence = createSquatSequence({ profileId: 'back-squat', repCount: 3, faults });
  return filmAnalyzedSet(services, { exerciseId: 'back-squat', sequence });
}

export async function openSession<Services extends TestServices>(services: Services) {
  await renderApp({ path: '/session', services });
  await findButton('Finish');
  return services;
}

/** Each exercise has three planned sets of 80 kg × 5. */
export async function renderPlannedSession(
  exerciseIds?: string[],
  services = createTestServices(),
) {
  await planSession(services, exerciseIds);
  return openSession(services);
}

export async function renderFirstSession(exerciseId: string) {
  const services = createTestServices();
  await addExercises(services, { exerciseIds: [exerciseId] });
  return openSession(services);
}

export async function logNextSet(name: string | RegExp = /^Log /) {
  const loggedCount = screen.queryAllByRole('checkbox', { checked: true }).length;
  await pressControl(name);
  await waitFor(() =>
    expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(loggedCount + 1),
  );
  await waitForRemoval('Close number pad');
}

export async function typeKeys(characters: string) {
  const pad = within(await screen.findByLabelText('Number pad'));
  for (const character of characters) {
    const key = pad.getByRole('button', { name: character === '.' ? 'Decimal point' : character });
    await act(async () => fireEvent.press(key));
  }
}

export async function deleteRow(name: RegExp) {
  const row = await findButton(name);
  await act(async () =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
}

export async function chooseFromMenu(exerciseName: string, item: string | RegExp) {
  await pressControl(`More for ${exerciseName}`);
  await pressControl(item);
}

export const listRows = async (services: TestServices) =>
  (await getActiveWorkout(services)).exercises.flatMap(({ rows }) => rows);
