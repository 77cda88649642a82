import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Profiler } from 'react';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Demonstration } from './Demonstration';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

/** Each animation frame records one picture. */
let recorderSpy;

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
  recorderSpy = jest.spyOn(Skia, 'PictureRecorder');
});

afterEach(() => {
  recorderSpy.mockRestore();
  jest.useRealTimers();
});

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(20));

async function renderDemonstration(props) {
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <Profiler id="demonstration" onRender={onRender}>
        <Demonstration
          profileId="push-up"
          faultIndex={null}
          isPaused
          width={300}
          height={300}
          {...props}
        />
      </Profiler>
    </GestureHandlerRootView>,
  );
  await advanceTime();
  onRender.mockClear();
  recorderSpy.mockClear();
  return { onRender };
}

test('draws frames while playing, with no React render', async () => {
  const { onRender } = await renderDemonstration({ isPaused: false });

  await advanceTime();

  expect(recorderSpy.mock.calls.length).toBeGreaterThan(2);
  expect(onRender).not.toHaveBeenCalled();
});

test('draws no frame while paused', async () => {
  await renderDemonstration({ isPaused: true });

  await advanceTime();

  expect(recorderSpy).not.toHaveBeenCalled();
});

test('draws no frame while its route is not focused', async () => {
  jest.mocked(useIsFocused).mockReturnValue(false);
  await renderDemonstration({ isPaused: false });

  await advanceTime();

  expect(recorderSpy).not.toHaveBeenCalled();
});

test('redraws under a drag, with no React render', async () => {
  const { onRender } = await renderDemonstration({ isPaused: true });

  fireGestureHandler(getByGestureTestId('demonstration-drag'), [
    { state: State.ACTIVE, translationX: 10 },
    { state: State.ACTIVE, translationX: 90 },
  ]);
  await advanceTime();

  expect(recorderSpy).toHaveBeenCalled();
  expect(onRender).not.toHaveBeenCalled();
});

test("redraws for a screen reader's rotate action", async () => {
  await renderDemonstration({ isPaused: true });

  fireEvent(screen.getByRole('img'), 'accessibilityAction', {
    nativeEvent: { actionName: 'rotateLeft' },
  });
  await advanceTime();

  expect(recorderSpy).toHaveBeenCalled();
});

test('names the exercise and the fault to a screen reader', async () => {
  await renderDemonstration({ faultIndex: 0 });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Push-up demonstration, showing the fault: Hips sagging',
  );
});
