import { screen } from '@testing-library/react-native';

import { deleteSetVideo } from '@/useCases/filming/storage';
import { deleteSet } from '@/useCases/log/sets';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createTestServices } from '../support/createTestServices';
import { findHeading } from '../support/openSet';
import { pressControl, renderApp } from '../support/renderApp';
import { filmAnalyzedSet, filmSet } from '../support/setFixtures';

/** Spreads the sets over months, so that the free allowance covers them. */
const SET_INTERVAL_MS = 20 * 86_400_000;

function createSquats(trunkLeanDeg: number) {
  const faults = [0, 1, 2].map((repIndex) => ({ repIndex, trunkLeanDeg }));
  return createSquatSequence({ repCount: 3, faults, framesPerSecond: 15 });
}

const UPRIGHT = createSquats(0);

async function filmPair() {
  const services = createTestServices();
  const reference = await filmAnalyzedSet(services, { sequence: UPRIGHT, weightKg: 100 });
  services.clock.advance(60_000);
  const current = await filmAnalyzedSet(services, { sequence: createSquats(15), weightKg: 110 });
  return { services, reference, current, pairPath: `/compare/${current.id}/${reference.id}` };
}

async function filmSideAndFront() {
  const services = createTestServices();
  const reference = await filmAnalyzedSet(services, { cameraAngle: 'front' });
  services.clock.advance(60_000);
  const current = await filmAnalyzedSet(services, { sequence: UPRIGHT });
  return { services, reference, current, pairPath: `/compare/${current.id}/${reference.id}` };
}

describe('Compare with', () => {
  test('leads from a report through the list to the comparison', async () => {
    const { services, current } = await filmPair();
    await renderApp({ path: `/report/${current.id}`, services });

    await pressControl('Compare');
    await pressControl('+100 kg × 5, Set 1 · Side, Best today');

    expect(await findHeading(/^Leaned 1\d°\sfurther\sforward at\s110\skg$/)).toBeOnTheScreen();
  });

  test('measures a pressed line on the figure', async () => {
    const { services, pairPath } = await filmPair();
    await renderApp({ path: pairPath, services });

    await pressControl(/^Lifting time/, 'radio');

    expect(
      screen.getByRole('img', {
        name: /^Lifting time, best reps overlaid\. Set 1, rep \d, [\d.]+ s/,
      }),
    ).toBeOnTheScreen();
  });

  test('shows one video when the other was deleted', async () => {
    const { services, reference, pairPath } = await filmPair();
    await deleteSetVideo(services, { setId: reference.id });
    await renderApp({ path: pairPath, services });

    await pressControl('Show both reps on video');

    expect(
      await screen.findByRole('img', { name: /^On video\. Set 2/, busy: false }),
    ).toBeOnTheScreen();
    expect(screen.getByText('This set’s video is not on this phone.')).toBeOnTheScreen();
  });

  test('keeps the table when the keypoints of one set are missing', async () => {
    const { services, reference, pairPath } = await filmPair();
    await services.database.write(async ({ keypoints }) => keypoints.delete(reference.id));
    await renderApp({ path: pairPath, services });

    expect(await screen.findByText(/the reps cannot be drawn/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Trunk angle.*Flagged$/)).toBeOnTheScreen();
  });

  test('says that there is nothing to compare when the other set was deleted', async () => {
    const { services, reference, pairPath } = await filmPair();
    await deleteSet(services, { setId: reference.id });
    await renderApp({ path: pairPath, services });

    expect(await screen.findByText('Nothing to compare')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  });

  test('explains why two angles without video show no reps', async () => {
    const { services, reference, current, pairPath } = await filmSideAndFront();
    await deleteSetVideo(services, { setId: reference.id });
    await deleteSetVideo(services, { setId: current.id });
    await renderApp({ path: pairPath, services });

    expect(await screen.findByText(/different angles cannot be overlaid/)).toBeOnTheScreen();
  });

  test('compares only timing when the sets have no check in common', async () => {
    const { services, pairPath } = await filmSideAndFront();
    await renderApp({ path: pairPath, services });

    expect(await findHeading('Only timing can be compared')).toBeOnTheScreen();
    expect(screen.getByText(/film both sets from the same angle/)).toBeOnTheScreen();
  });

  test('opens from a report whose best set is still pending', async () => {
    const services = createTestServices();
    await filmSet(services, { sequence: UPRIGHT });
    services.clock.advance(60_000);
    const set = await filmAnalyzedSet(services, { sequence: createSquats(15) });
    await renderApp({ path: `/report/${set.id}`, services });

    await pressControl('See both sets together');

    expect(await screen.findByRole('img', { name: /best reps overlaid/ })).toBeOnTheScreen();
  });

  test('lists older sets on request', async () => {
    const services = createTestServices();
    const sets = [];
    for (const weightKg of [10, 20, 30, 40, 50, 60]) {
      services.clock.advance(SET_INTERVAL_MS);
      sets.push(await filmAnalyzedSet(services, { sequence: UPRIGHT, weightKg }));
    }
    await renderApp({ path: `/compare/${sets.at(-1).id}`, services });
    await findHeading('Other days');
    expect(screen.queryByRole('button', { name: /10 kg/ })).toBeNull();

    await pressControl('Show older sets');

    expect(await screen.findByRole('button', { name: /10 kg/ })).toBeOnTheScreen();
  });

  test('offers to film when there is no other set', async () => {
    const services = createTestServices();
    const set = await filmAnalyzedSet(services, { sequence: UPRIGHT });
    await renderApp({ path: `/compare/${set.id}`, services });

    expect(await screen.findByRole('button', { name: 'Film a set' })).toBeOnTheScreen();
  });
});
