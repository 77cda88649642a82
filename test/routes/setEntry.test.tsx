import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createDraft, listDrafts } from '@/useCases/filming/drafts';
import { getHistoryDay } from '@/useCases/log/history';
import { finishSession } from '@/useCases/log/sessions';
import { updateSettings } from '@/useCases/settings';
import { getAllowance } from '@/useCases/subscription/subscription';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createCameraServices } from '../support/createCameraServices';
import { createTestServices, type TestServices } from '../support/createTestServices';
import { pickExercise } from '../support/exercisePicker';
import { pressControl, renderApp } from '../support/renderApp';
import { chargeAnalyses, logSet, recordDraft } from '../support/setFixtures';

const NEW_SET_PATH = '/set-entry?exerciseId=back-squat';

const findField = (label: string) => screen.findByLabelText(label, { exact: true });
const navigateBack = () => act(async () => router.back());

async function enterText(label: string, text: string) {
  fireEvent.changeText(await findField(label), text);
}

async function listSets(services: TestServices, date = '2027-01-13') {
  return (await getHistoryDay(services, { date })).sets.map(({ set }) => set);
}

async function renderDraft(
  services = createCameraServices(),
  sequence = createSquatSequence({ repCount: 3 }),
) {
  const draft = await recordDraft(services, { sequence });
  return renderApp({ path: `/set-entry?draftId=${draft.id}`, services });
}

describe('a new set', () => {
  test('is prefilled from the previous set', async () => {
    const services = createTestServices();
    await logSet(services, { weightKg: 77.5, repCount: 4 });
    await renderApp({ path: NEW_SET_PATH, services });

    expect(await findField('Weight')).toHaveDisplayValue('77.5');
    expect(await findField('Reps')).toHaveDisplayValue('4');
  });

  test('accepts a decimal comma', async () => {
    await renderApp({ path: NEW_SET_PATH });
    await enterText('Weight', ' 62,5 ');
    await pressControl('Save set');

    expect(await screen.findByRole('button', { name: /^Set 1, 62.5 kg × 10/ })).toBeOnTheScreen();
  });

  test('accepts Arabic-Indic and full-width digits', async () => {
    await renderApp({ path: NEW_SET_PATH });
    await enterText('Weight', '٦٢٫٥');
    await enterText('Reps', '１２');
    await pressControl('Save set');

    expect(await screen.findByRole('button', { name: /^Set 1, 62.5 kg × 12/ })).toBeOnTheScreen();
  });

  test('of a barbell lift shows no weight, and cannot be saved without one', async () => {
    await renderApp({ path: NEW_SET_PATH });

    expect((await findField('Weight')).props).toMatchObject({ value: '', placeholder: '–' });
    expect(screen.getByRole('button', { name: 'Save set' })).toBeDisabled();
  });

  test.each([
    ['plank', { Time: '130' }, '1:30'],
    ['assisted-pull-up', { Assistance: '20', Reps: '8' }, '−20 kg × 8'],
    ['running', { Distance: '5', Time: '2500' }, '5 km in 25:00'],
  ])('of %s takes the values of its logging mode', async (exerciseId, texts, expected) => {
    await renderApp({ path: `/set-entry?exerciseId=${exerciseId}` });
    for (const [label, text] of Object.entries(texts)) await enterText(label, text);
    await pressControl('Save set');

    expect(
      await screen.findByRole('button', { name: `Set 1, ${expected}, Logged` }),
    ).toBeOnTheScreen();
  });

  test('can be a warm-up with an RPE and a note', async () => {
    const { services } = await renderApp({ path: '/set-entry?exerciseId=push-up' });
    await pressControl('Warm-up', 'radio');
    await pressControl('RPE 6', 'radio');
    await enterText('Note', 'Easy');
    await pressControl('Save set');
    await screen.findByRole('button', { name: 'Finish' });

    expect(await listSets(services)).toMatchObject([{ type: 'warmUp', rpe: 6, note: 'Easy' }]);
  });

  test('shows the range and disables Save for a weight above the limit', async () => {
    await renderApp({ path: NEW_SET_PATH });
    await enterText('Weight', '1001');

    expect(screen.getByText('Enter 0 to 1000 kg.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save set' })).toBeDisabled();
  });

  test('keeps its values after a failed save, and is saved by the next attempt', async () => {
    const { services } = await renderApp({ path: NEW_SET_PATH });
    await enterText('Weight', '80');
    services.databaseFaults.failWrites();
    await pressControl('Save set');
    await screen.findByText(/The set could not be saved/);

    services.databaseFaults.allowWrites();
    await pressControl('Save set');
    await screen.findByRole('button', { name: 'Finish' });

    expect(await listSets(services)).toMatchObject([{ weight: { value: 80 } }]);
  });

  test('is saved once on a double tap', async () => {
    const { services } = await renderApp({ path: NEW_SET_PATH });
    await enterText('Weight', '80');
    const saveButton = await screen.findByRole('button', { name: 'Save set' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByRole('button', { name: 'Finish' });

    expect(await listSets(services)).toHaveLength(1);
  });

  test('keeps typed values when the lifter declines to leave', async () => {
    await renderApp({ path: NEW_SET_PATH });
    await enterText('Reps', '7');
    await navigateBack();
    await pressControl('Keep editing');

    expect(await findField('Reps')).toHaveDisplayValue('7');
  });

  test('leaves only the tabs under the session once saved', async () => {
    await renderApp();
    await pressControl('Log a set');
    await pickExercise('Back squat');
    await enterText('Weight', '80');
    await pressControl('Save set');
    await screen.findByRole('button', { name: 'Finish' });
    await navigateBack();

    expect(await screen.findByRole('button', { name: 'Resume session' })).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  test('for a past day returns to that day in History', async () => {
    await renderApp({ path: '/history?date=2027-01-05' });
    await pressControl('Add workout');
    await pressControl('Push-up');
    await pressControl('Save set');

    expect(await screen.findByRole('button', { name: /^Push-up, set 1/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Tuesday 5 January, trained' })).toBeSelected();
  });

  test('for a future day is refused', async () => {
    await renderApp({ path: `${NEW_SET_PATH}&date=2027-01-14` });

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  test('of the reps leaves the weight in the unit it was entered in', async () => {
    const services = createTestServices();
    const set = await logSet(services, { weightKg: 80, repCount: 5 });
    await finishSession(services);
    await updateSettings(services, { unit: 'lb' });
    await renderApp({ path: '/history', services });
    await pressControl(/^Back squat, set 1/);
    await pressControl('Increase reps');
    await pressControl('Save changes');
    await screen.findByRole('button', { name: /^Back squat, set 1, 176.4 lb × 6/ });

    expect(await listSets(services)).toMatchObject([{ weight: set.weight }]);
  });
});

describe('a filmed set', () => {
  test('is prefilled with the reps counted from its video', async () => {
    await renderDraft();

    expect(await findField('Reps')).toHaveDisplayValue('3');
    expect(screen.getByText('Counted from video')).toBeOnTheScreen();
  });

  test('from the library is labelled as imported', async () => {
    const services = createCameraServices();
    const draft = await recordDraft(services);
    await services.database.write(async ({ drafts }) =>
      drafts.update(await drafts.find(draft.id), { source: 'library' }),
    );
    await renderApp({ path: `/set-entry?draftId=${draft.id}`, services });

    expect(await screen.findByText('Video imported')).toBeOnTheScreen();
  });

  test('of an empty room says so, and is prefilled with no reps', async () => {
    const services = createCameraServices();
    await logSet(services, { exerciseId: 'bodyweight-squat', repCount: 10 });
    const squats = createSquatSequence({ repCount: 3 });
    const frames = squats.frames.map((frame) => ({ ...frame, joints: null }));
    await renderDraft(services, { ...squats, frames });

    expect(await screen.findByText('Nobody was seen')).toBeOnTheScreen();
    expect(await findField('Reps')).toHaveDisplayValue('');
  });

  test('uses no analysis when it is saved for later', async () => {
    const { services } = await renderDraft();
    await pressControl('Save for later');
    await screen.findByRole('button', { name: 'Set 1, 3 reps, Pending' });

    expect((await getAllowance(services)).usedCount).toBe(0);
  });

  test('opens its report over the session when it is analysed', async () => {
    await renderDraft();
    await pressControl('Save and analyse');
    await screen.findByText('Checks');
    await navigateBack();

    expect(await screen.findByRole('button', { name: 'Film Bodyweight squat' })).toBeOnTheScreen();
  });

  test('from yesterday is numbered in the session that it joins', async () => {
    const services = createCameraServices();
    await logSet(services, { exerciseId: 'bodyweight-squat' });
    const draft = await recordDraft(services);
    services.clock.advance(24 * 60 * 60 * 1000);
    await renderApp({ path: `/set-entry?draftId=${draft.id}`, services });

    expect(await screen.findByText('Set 2 · Yesterday')).toBeOnTheScreen();
  });

  test('offers Pro at the limit', async () => {
    const services = createCameraServices();
    await chargeAnalyses(services, 6);
    await renderDraft(services);

    expect(await screen.findByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save and analyse' })).toBeNull();
  });

  test('is deleted on Back only after the lifter confirms', async () => {
    const { services } = await renderDraft();
    await findField('Reps');
    await navigateBack();
    await screen.findByText('Discard this recording?');
    expect(await listDrafts(services)).toHaveLength(1);

    await pressControl('Discard');
    await screen.findByRole('button', { name: 'Start session' });
    expect(await services.videoStorage.listVideos()).toEqual([]);
  });

  test('returns to the camera on Retake', async () => {
    const { services } = await renderDraft();
    await pressControl('Retake');
    await pressControl('Discard');

    expect(await screen.findByRole('button', { name: 'Record' })).toBeOnTheScreen();
    await waitFor(async () => expect(await listDrafts(services)).toEqual([]));
  });

  test('is logged without a video when its file is unplayable after a crash', async () => {
    const services = createTestServices();
    const draft = await createDraft(services, { exerciseId: 'back-squat', cameraAngle: 'side' });
    services.videoStorage.writeVideo(draft.videoFileName, null);
    await renderApp({ path: `/set-entry?draftId=${draft.id}`, services });
    await screen.findByText('The video was lost. You can still log the set.');
    await enterText('Weight', '80');
    await enterText('Reps', '5');
    await pressControl('Save set');

    expect(
      await screen.findByRole('button', { name: 'Set 1, 80 kg × 5, Logged' }),
    ).toBeOnTheScreen();
  });
});

test('Increase weight adds 2.5 kg', async () => {
  await renderApp({ path: '/set-entry?exerciseId=back-squat' });
  fireEvent.changeText(await screen.findByLabelText('Weight'), '100');

  await pressControl('Increase weight');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('102.5');
});
