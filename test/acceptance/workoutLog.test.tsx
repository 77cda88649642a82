import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { finishSession } from '@/useCases/log/sessions';
import { completeOnboarding } from '@/useCases/settings';
import { getAllowance } from '@/useCases/subscription/subscription';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createCameraServices } from '../support/createCameraServices';
import { createTestServices } from '../support/createTestServices';
import { filmThroughCamera } from '../support/filming';
import { pressControl, pressTab, renderApp } from '../support/renderApp';
import { chargeAnalyses, filmSet, logSet } from '../support/setFixtures';

const getEveningMs = (month: number, day: number) => new Date(2027, month - 1, day, 18).getTime();

test('check 4: with 6 analyses used, a filmed set is saved as pending and History offers Analyse', async () => {
  const services = createCameraServices();
  await chargeAnalyses(services, 6);
  await renderApp({ path: '/camera?exerciseId=bodyweight-squat&cameraAngle=side', services });

  await filmThroughCamera(services, createSquatSequence({ repCount: 3 }));
  await screen.findByText(/No free analyses left. Analyse this set from 1 February/);
  await pressControl('Save for later');
  await screen.findByRole('button', { name: 'Set 1, 3 reps, Pending' });
  await pressControl('Minimise');
  await pressTab('History');

  expect(await screen.findByRole('button', { name: 'Analyse' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /^Bodyweight squat, set 1.*Pending/ }),
  ).toBeOnTheScreen();
});

test('check 5: in the next month, Analyse on the pending set analyses it and the count is 1', async () => {
  const services = createTestServices();
  await chargeAnalyses(services, 6);
  await filmSet(services);
  services.clock.setNow(getEveningMs(2, 1));
  await renderApp({ path: '/history', services });

  await pressControl('Previous month');
  await pressControl('Analyse');

  expect(await screen.findByText('Checks')).toBeOnTheScreen();
  expect((await getAllowance(services)).usedCount).toBe(1);
});

test('check 10: with target 2 met in weeks 1 and 2, the streak is 2 on Wednesday of week 3', async () => {
  const services = createTestServices({}, { nowMs: getEveningMs(1, 4) });
  await completeOnboarding(services, { unit: 'kg', weeklyTarget: 2 });
  for (const day of [4, 7, 12, 16]) {
    services.clock.setNow(getEveningMs(1, day));
    await logSet(services);
    await finishSession(services);
  }
  services.clock.setNow(getEveningMs(1, 20));

  await renderApp({ services });

  expect(await screen.findByLabelText('2 week streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 2 sessions this week')).toBeOnTheScreen();
});

test('check 12: deleting a filmed set removes its video file and unmarks its day', async () => {
  const services = createTestServices();
  await filmSet(services);
  expect(await services.videoStorage.listVideos()).toHaveLength(1);
  await renderApp({ path: '/history', services });
  await screen.findByRole('button', { name: 'Wednesday 13 January, today, trained' });

  fireEvent(screen.getByRole('button', { name: /^Bodyweight squat, set 1/ }), 'longPress');
  await pressControl('Delete set');

  expect(
    await screen.findByRole('button', { name: 'Wednesday 13 January, today' }),
  ).toBeOnTheScreen();
  await waitFor(async () => expect(await services.videoStorage.listVideos()).toEqual([]));
});
