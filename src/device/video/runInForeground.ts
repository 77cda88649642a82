import { AppState } from 'react-native';

function waitUntilForeground(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * Runs task in the foreground, and again if it fails after the app has left it: iOS takes the video
 * decoder from an app in the background, which says nothing about the video.
 */
export async function runInForeground<Result>(task: () => Promise<Result>): Promise<Result> {
  await waitUntilForeground();
  let hasLeftForeground = false;
  const subscription = AppState.addEventListener('change', (state) => {
    hasLeftForeground ||= state === 'background';
  });
  try {
    return await task();
  } catch (error) {
    if (!hasLeftForeground) throw error;
  } finally {
    subscription.remove();
  }
  return runInForeground(task);
}
