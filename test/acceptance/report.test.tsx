import { screen, within } from '@testing-library/react-native';

import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createCameraServices } from '../support/createCameraServices';
import { filmThroughCamera } from '../support/filming';
import { pressControl, renderApp } from '../support/renderApp';
import { chargeAnalyses } from '../support/setFixtures';

const CAMERA_PATH = '/camera?exerciseId=bodyweight-squat&cameraAngle=side';

async function filmAndAnalyzeSet(
  sequence = createSquatSequence(),
  services = createCameraServices(),
) {
  await renderApp({ path: CAMERA_PATH, services });
  await filmThroughCamera(services, sequence);
  await pressControl('Save and analyse');
  await screen.findByRole('heading', { name: 'Checks' });
}

test('check 3: the sixth free analysis gives a report and leaves none', async () => {
  const services = createCameraServices();
  await chargeAnalyses(services, 5);

  await filmAndAnalyzeSet(createSquatSequence(), services);

  expect(screen.getByRole('heading', { name: 'All 5 reps matched' })).toBeOnTheScreen();
  await pressControl('Next set');
  await pressControl('Minimise');
  expect(await screen.findByText('0 analyses left')).toBeOnTheScreen();
});

test('check 6: from the side, knee path is not visible with a reason, and not OK', async () => {
  await filmAndAnalyzeSet();

  await pressControl(/not visible/);

  const metricRow = within(screen.getByTestId('metric-kneePath'));
  expect(
    metricRow.getByText(/inward knee travel is perpendicular to the camera/i),
  ).toBeOnTheScreen();
  expect(metricRow.queryByText('OK')).toBeNull();
});

test('check 8: one deeply leaning rep highlights the trunk and gives both angles', async () => {
  await filmAndAnalyzeSet(createSquatSequence({ faults: [{ repIndex: 3, trunkLeanDeg: 20 }] }));

  const metricRow = within(screen.getByTestId('metric-trunk'));
  expect(metricRow.getByText(/^Flagged on rep 4/)).toBeOnTheScreen();
  expect(metricRow.getByText(/^\d+° → \d+°$/)).toBeOnTheScreen();
  expect(screen.getByTestId('lead-sentence')).toHaveTextContent(
    /rep 4 leaned 20° further forward .* \(\d+°\s→\s\d+°\)/,
  );
  expect(
    screen.getByRole('img', { name: /Rep 4, \d+°, flagged\. Highlighted: trunk\./ }),
  ).toBeOnTheScreen();
});
