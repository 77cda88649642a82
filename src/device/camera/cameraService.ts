import { Linking } from 'react-native';
import { type PermissionStatus, VisionCamera } from 'react-native-vision-camera';

import type { CameraPermission, CameraService } from '@/services/camera';
import { DeviceCameraView } from './DeviceCameraView';

const PERMISSIONS_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const cameraService: CameraService = {
  getPermission: async () => PERMISSIONS_BY_STATUS[VisionCamera.cameraPermissionStatus],
  // After a first refusal Android's status is 'not-determined' again, so the answer is used instead.
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',
  openSystemSettings: () => Linking.openSettings(),
  View: DeviceCameraView,
};
