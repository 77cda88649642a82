import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFigureSet } from '@/dev/camera/createFigureSet';
import { FIGURE_SCRIPTS } from '@/dev/camera/figureScenarios';
import { projectSet } from '@/dev/figure/projectSet';
import { getAnalysisSetup } from '@/domain/filmingSetup';
import { createSquatSequence } from '../fixtures/demonstrationSequences';
import { createCameraServices } from '../support/createCameraServices';
import { createTestServices } from '../support/createTestServices';
import { startRecording } from '../support/filming';
import { findHeading, openSet } from '../support/openSet';
import { pressControl, renderApp } from '../support/renderApp';
import { chargeAnalyses, filmSet, recordDraft } from '../support/setFixtures';

const CAMERA_PATH = '/camera?exerciseId=bodyweight-squat&cameraAngle=side';

async function openCamera() {
  const { services } = await renderApp({ path: CAMERA_PATH, services: createCameraServices() });
  await screen.findByRole('button', { name: 'Record', disabled: false });
  return services;
}

describe('the camera', () => {
  test.each([
    ['noCamera', 'No camera found'],
    ['modelUnavailable', 'Video only'],
  ] as const)('explains the failure %s with "%s"', async (failure, expectedText) => {
    const { camera } = await openCamera();

    act(() => camera.fail(failure));

    expect(await screen.findByText(expectedText, { exact: false })).toBeOnTheScreen();
  });

  test('names the exercise and the angle', async () => {
    const path = '/camera?exerciseId=dumbbell-bench-press&cameraAngle=foot';
    await renderApp({ path, services: createCameraServices() });

    expect(await screen.findByText(/^Dumbbell bench press · Foot end/)).toBeOnTheScreen();
  });

  async function recordHandsFreeUntil(endTimeMs: number) {
    const { camera } = await openCamera();
    await pressControl('Hands-free', 'radio');
    await screen.findByText(/^Press Record and walk in/);
    await startRecording();
    const sequence = createSquatSequence({ leadInMs: 9000 });
    const frames = sequence.frames.filter(({ t }) => t < endTimeMs);
    await act(async () => camera.play({ ...sequence, frames }));
  }

  test('shows a countdown in hands-free mode', async () => {
    await recordHandsFreeUntil(2500);

    expect(await screen.findByLabelText(/Starting in \d/)).toBeOnTheScreen();
  });

  test('announces the automatic stop after the countdown', async () => {
    await recordHandsFreeUntil(8500);

    expect(await screen.findByText('Recording stops when you finish')).toBeOnTheScreen();
  });
});

describe('a recording', () => {
  async function recordTwoReps(services) {
    await startRecording();
    await act(async () => services.camera.play(createSquatSequence({ repCount: 2 })));
  }

  test('is marked as cut short after an interruption', async () => {
    const services = await openCamera();
    await recordTwoReps(services);

    await act(async () => services.camera.interrupt());

    expect(await screen.findByText('Recording cut short')).toBeOnTheScreen();
  });

  test('opens Set Entry after Back and Stop and save', async () => {
    await recordTwoReps(await openCamera());
    await act(async () => router.back());

    await pressControl('Stop and save');

    expect(await screen.findByLabelText('Reps')).toHaveDisplayValue('2');
  });

  test('reports that it stopped because storage is full', async () => {
    const services = await openCamera();
    await startRecording();
    services.videoStorage.freeBytes = 84e6;

    await act(async () => services.camera.play(createSquatSequence()));

    expect(await screen.findByText(/phone is nearly full/)).toBeOnTheScreen();
  });

  test('warns when its analysis is the last free one', async () => {
    const services = createTestServices();
    await chargeAnalyses(services, 5);
    const draft = await recordDraft(services);

    await renderApp({ path: `/set-entry?draftId=${draft.id}`, services });

    expect(await screen.findByText(/Uses your last free analysis this month/)).toBeOnTheScreen();
  });
});

describe('an import', () => {
  async function pickVideo(services) {
    services.videoPicker.selectVideo({ durationMs: 200 });
    await renderApp({ path: '/import?exerciseId=back-squat', services });
    await pressControl('Choose a video');
  }

  test('is refused when 84 MB is free', async () => {
    const services = createTestServices();
    services.videoStorage.freeBytes = 84e6;

    await pickVideo(services);

    expect(await findHeading('Not enough space')).toBeOnTheScreen();
  });

  test('returns to its first step when decoding is cancelled', async () => {
    const services = createTestServices();
    const { videoDecoder } = services;
    videoDecoder.decodeFrames = async ({ signal }, onFrame) => {
      await onFrame(videoDecoder.renderFrame(0));
      if (!signal.aborted)
        await new Promise((resolve) => signal.addEventListener('abort', resolve));
    };
    await pickVideo(services);

    await pressControl('Cancel');

    expect(await findHeading('Already filmed it?')).toBeOnTheScreen();
  });
});

test.each([
  ['back-squat', 'front', 'thirtyReps', /^Knees (caved|moved in) on reps? /],
  ['barbell-bench-press', 'side', 'oneFault', /^Hips lifted on rep 4/],
  ['lat-pulldown', 'oblique', 'oneFault', /^Leaned back on rep 4/],
] as const)(
  'the report of %s (%s, %s) has the heading %s',
  async (exerciseId, cameraAngle, scenario, expectedHeading) => {
    const services = createTestServices();
    const setup = { exerciseId, profileId: exerciseId, cameraAngle };
    const script = FIGURE_SCRIPTS[scenario];
    const figureSet = createFigureSet({
      setup: getAnalysisSetup(setup),
      script,
      isLandscape: false,
      isHandsFree: false,
    });
    const set = await filmSet(services, { ...setup, sequence: projectSet(figureSet) });

    await renderApp({ path: `/report/${set.id}?analyze=1`, services });

    expect(await findHeading(expectedHeading)).toBeOnTheScreen();
  },
);

describe('pressing a metric of a report', () => {
  const pressMetric = async (testId: string) => {
    const row = await screen.findByTestId(testId);
    await act(async () => fireEvent.press(row));
  };

  test('shows that metric in the heading', async () => {
    await openSet();

    await pressMetric('checks-ok');
    await pressMetric('metric-depth');

    expect(await findHeading('Depth was not flagged')).toBeOnTheScreen();
  });

  test('names its worst rep on the video timeline', async () => {
    await openSet();

    await pressMetric('metric-trunk');

    await waitFor(() =>
      expect(screen.getByLabelText('Video position')).toHaveAccessibilityValue({ text: /^Rep 3/ }),
    );
  });
});
