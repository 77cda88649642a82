import type { Display } from '@/services/system';

type OrientationMode = Parameters<Display['setOrientationMode']>[0];

export class FakeDisplay implements Display {
  orientationMode: OrientationMode = 'portrait';
  isKeptAwake = false;
  fontScale = 1;

  setOrientationMode = (mode: OrientationMode) => void (this.orientationMode = mode);
  setKeepAwake = (isKeptAwake: boolean) => void (this.isKeptAwake = isKeptAwake);
  getFontScale = () => this.fontScale;
}
