import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Check, PROJECT_DIRECTORY } from './checkSupport';

function readLibrarySource(filePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, 'node_modules', filePath), 'utf8');
}

/** Checks the native sources that a build would compile, whether a patch or a release fixed them. */
export function collectPatchChecks(): Check[] {
  const frameOutput = readLibrarySource(
    'react-native-vision-camera/android/src/main/java/com/margelo/nitro/camera/hybrids/outputs/HybridFrameOutput.kt',
  );
  const bufferCache = readLibrarySource(
    'react-native-vision-camera-resizer/android/src/main/cpp/vulkan/VulkanHardwareBufferInterop.cpp',
  );
  const delegates = readLibrarySource('react-native-fast-tflite/cpp/TfliteHelpers.cpp');
  const interpreter = readLibrarySource('react-native-fast-tflite/cpp/HybridTfliteModule.cpp');
  return [
    [
      'CameraX does not share the worklet’s thread',
      !frameOutput.includes('setBackgroundExecutor(executor)'),
    ],
    [
      'The resizer evicts camera buffers',
      bufferCache.includes('_cachedImages.erase(_cachedImages.begin())'),
    ],
    ['Core ML gets initialized options', !/TfLiteCoreMlDelegateOptions \w+;/.test(delegates)],
    [
      'The CPU interpreter has a thread count',
      interpreter.includes('TfLiteInterpreterOptionsSetNumThreads'),
    ],
  ];
}
