import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Orientation, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { flushPromises } from '@/test/device/platformTests';
import { createDisplay } from './createDisplay';

const mockLocks = [];

jest.mock('expo-screen-orientation/build/ExpoScreenOrientation', () => ({
  __esModule: true,
  default: {
    lockAsync: async (lock) => mockLocks.push(lock),
    lockPlatformAsync: async (lock) => mockLocks.push(lock),
    getOrientationAsync: async () =>
      jest.requireActual('expo-screen-orientation').Orientation.LANDSCAPE_LEFT,
  },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const SCREEN_ORIENTATION_LOCKED = 14;

async function setModes(...modes) {
  const display = createDisplay();
  modes.forEach(display.setOrientationMode);
  await flushPromises();
  return mockLocks.at(-1);
}

test("'current' locks the current orientation", async () => {
  expect(await setModes('current')).toEqual(
    Platform.OS === 'ios' ? [Orientation.LANDSCAPE_LEFT] : SCREEN_ORIENTATION_LOCKED,
  );
});

test("'any' excludes the upside-down orientation", async () => {
  expect(await setModes('any')).toBe(OrientationLock.DEFAULT);
});

test('the last requested mode is applied last', async () => {
  expect(await setModes('current', 'portrait')).toBe(OrientationLock.PORTRAIT_UP);
});

test('setKeepAwake releases the tag that it activated', () => {
  const display = createDisplay();
  display.setKeepAwake(true);
  display.setKeepAwake(false);
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['filming']]);
  expect(deactivateKeepAwake.mock.calls).toEqual([['filming']]);
});

test('the screen stays awake until the last of two users ends', () => {
  deactivateKeepAwake.mockClear();
  const display = createDisplay();
  [true, true, false].forEach((isKeptAwake) => display.setKeepAwake(isKeptAwake));
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
