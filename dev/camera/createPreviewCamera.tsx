import type { CameraService } from '@/services/camera';
import { getControls, setControls } from '../controls/previewControls';
import type { PreviewVideoStorage } from '../video/PreviewVideoStorage';
import { PreviewCameraView } from './PreviewCameraView';

export function createPreviewCamera(videoStorage: PreviewVideoStorage): CameraService {
  return {
    getPermission: async () => getControls().cameraPermission,
    async requestPermission() {
      if (getControls().cameraPermission === 'undetermined') {
        setControls({ cameraPermission: 'granted' });
      }
      return getControls().cameraPermission;
    },
    async openSystemSettings() {
      const isAllowed = window.confirm('Preview of the system settings: allow the camera?');
      if (isAllowed) setControls({ cameraPermission: 'granted' });
    },
    View: (props) => <PreviewCameraView {...props} videoStorage={videoStorage} />,
  };
}
