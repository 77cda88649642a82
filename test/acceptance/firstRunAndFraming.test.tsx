import { screen, within } from '@testing-library/react-native';

import { getSettings } from '@/useCases/settings';
import { pressControl, renderApp } from '../support/renderApp';

test('check 1: completing the notice with target 3 shows the empty state and a streak of 0', async () => {
  await renderApp({ isFirstRun: true });
  expect(screen.getByText('A training aid, not medical advice.')).toBeOnTheScreen();

  expect(screen.getByText('3')).toBeOnTheScreen();
  await pressControl('Continue');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 week streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 3 sessions this week')).toBeOnTheScreen();
});

test('the first run saves the chosen target and unit', async () => {
  const { services } = await renderApp({ isFirstRun: true });

  await pressControl('Increase sessions a week');
  await pressControl('Increase sessions a week');
  await pressControl('lb', 'radio');
  await pressControl('Continue');
  await screen.findByText('No sessions yet');

  expect(await getSettings(services.relaunch())).toMatchObject({ weeklyTarget: 5, unit: 'lb' });
});

test('check 7: the Framing Guide lists depth as not visible for a squat from the front', async () => {
  await renderApp({ path: '/exercises/bodyweight-squat' });

  await pressControl('Film a set');
  await pressControl('Front', 'radio');

  const hiddenMetrics = within(screen.getByLabelText('It cannot see'));
  expect(hiddenMetrics.getByText('Depth')).toBeOnTheScreen();
  expect(hiddenMetrics.getByText('The bend points toward the camera.')).toBeOnTheScreen();
  expect(within(screen.getByLabelText('This angle can see')).queryByText('Depth')).toBeNull();
});

test.each([
  ['barbell-bench-press', 1],
  ['back-squat', 0],
])('the Framing Guide of %s offers %i foot-end angle', async (exerciseId, expectedCount) => {
  await renderApp({ path: `/framing?exerciseId=${exerciseId}` });
  await screen.findByRole('radio', { name: 'Side' });

  expect(screen.queryAllByRole('radio', { name: 'Foot end' })).toHaveLength(expectedCount);
});

test('Exercise Detail tags each of the four focus points', async () => {
  await renderApp({ path: '/exercises' });

  await pressControl('Half deadlift');

  expect(await screen.findAllByText('Checked')).toHaveLength(2);
  expect(screen.getAllByText('Reminder')).toHaveLength(2);
});

test('the Exercise Picker filters by body area', async () => {
  await renderApp({ path: '/exercises' });

  await pressControl('Area: any');
  await pressControl('Shoulders', 'radio');

  expect(screen.getByRole('button', { name: /^Arnold press, Shoulders/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Back squat/ })).toBeNull();
});

test.each(['/nowhere', '/exercises/bicep-curl', '/framing', '/legal/other'])(
  '%s shows the not-found screen, which links to Training',
  async (path) => {
    await renderApp({ path });
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();

    await pressControl('Go to Training');

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  },
);
