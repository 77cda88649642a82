import { FIGURE_SCENARIO_OPTIONS } from '../camera/figureScenarios';
import type { PreviewControls } from '../controls/previewControls';

type ControlOptions = {
  [Name in keyof PreviewControls]?: readonly (readonly [PreviewControls[Name], label: string])[];
};

export const CONTROL_OPTIONS = {
  cameraSource: [
    ['figure', 'The app’s figure'],
    ['file', 'Video file'],
    ['webcam', 'Webcam'],
    ['empty', 'Empty room'],
  ],
  figureScenario: FIGURE_SCENARIO_OPTIONS,
  cameraPermission: [
    ['undetermined', 'Not asked yet'],
    ['granted', 'Granted'],
    ['denied', 'Denied'],
  ],
  cameraFailure: [
    [null, 'None'],
    ['noCamera', 'No camera'],
    ['cameraUnavailable', 'Camera taken by another app'],
    ['modelUnavailable', 'Model does not load'],
  ],
  freeBytes: [
    [32e9, '32 GB'],
    [420e6, '420 MB'],
    [84e6, '84 MB'],
  ],
  fontScale: [
    [1, '100%'],
    [1.5, '150%'],
    [2, '200%'],
  ],
  storeOutcome: [
    ['purchased', 'Purchase succeeds'],
    ['cancelled', 'Cancelled'],
    ['refused', 'Refused'],
    ['deferred', 'Awaiting approval'],
    ['alreadyOwned', 'Already owned'],
    ['unreachable', 'Unreachable'],
  ],
  isPhoneShaking: [
    [false, 'Rests'],
    [true, 'Shakes'],
  ],
  isDecodingPaused: [
    [false, 'Runs'],
    [true, 'Waits halfway'],
  ],
  isDatabaseBroken: [
    [false, 'Opens'],
    [true, 'Does not open'],
  ],
  databaseReadMode: [
    ['normal', 'Succeed'],
    ['waiting', 'Wait'],
    ['failing', 'Fail'],
  ],
} satisfies ControlOptions;
