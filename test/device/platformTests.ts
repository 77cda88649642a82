import { Platform } from 'react-native';

/** Declares a test for behavior that only one platform has. */
export function testOn(platform: 'ios' | 'android', title: string, run: () => unknown) {
  if (Platform.OS === platform) test(title, async () => void (await run()));
}

export const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

/** Returns the spy on the warning that deviceLogger writes. */
export const silenceWarnings = () => jest.spyOn(console, 'warn').mockImplementation(() => {});
