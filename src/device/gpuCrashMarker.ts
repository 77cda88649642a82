import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

import { deviceLogger } from './deviceLogger';
import { deleteIfExists } from './files';

/*
 * Android's GPU delegate can abort the process at any time after it is created, which JavaScript
 * cannot catch. A marker file exists while the app is in the foreground with that delegate. Every
 * orderly exit passes through the background, so a marker that is found at launch means a crash.
 */

/** An update of the app or the system can fix the driver, so a marker holds for one pair of versions. */
const MARKER_TEXT = `${Constants.expoConfig?.version} ${Platform.Version}`;

/** The cache directory is not transferred to a new phone, whose GPU is another. */
function getMarkerFile(): File {
  return new File(Paths.cache, 'gpu-delegate-in-use');
}

function updateMarker(isPresent: boolean): void {
  try {
    if (isPresent) getMarkerFile().write(MARKER_TEXT);
    else deleteIfExists(getMarkerFile());
  } catch (error) {
    deviceLogger.logError('updateGpuMarker', error);
  }
}

/** Call before watchForGpuCrash. */
export function hasGpuCrashed(): boolean {
  const file = getMarkerFile();
  return file.exists && file.textSync() === MARKER_TEXT;
}

/** Call before creating the delegate. It is never freed, so the watch lasts as long as the process. */
export function watchForGpuCrash(): void {
  updateMarker(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => updateMarker(state !== 'background'));
}
