import type { Renewal } from '@/domain/entitlement';
import type { PurchaseResult } from '@/services/billing';
import type { CameraFailure, CameraPermission } from '@/services/camera';
import type { FigureScenario } from '../camera/figureScenarios';

export const CONTROLS_STORAGE_KEY = 'formline-preview-controls';

export interface PreviewControls {
  cameraSource: 'figure' | 'file' | 'webcam' | 'empty';
  /** The video that the camera shows when cameraSource is 'file'. A reload forgets it. */
  sourceFile: File | null;
  figureScenario: FigureScenario;
  cameraPermission: CameraPermission;
  cameraFailure: CameraFailure | null;
  isPhoneShaking: boolean;
  freeBytes: number;
  dateOffsetMs: number;
  storeOutcome: PurchaseResult['outcome'];
  storeRenewal: Renewal;
  fontScale: number;
  isDatabaseBroken: boolean;
  databaseReadMode: 'normal' | 'waiting' | 'failing';
  /** Holds the video decoder in the second half of a video, to show its progress. */
  isDecodingPaused: boolean;
}

const DEFAULT_CONTROLS: PreviewControls = {
  cameraSource: 'figure',
  sourceFile: null,
  figureScenario: 'oneFault',
  cameraPermission: 'undetermined',
  cameraFailure: null,
  isPhoneShaking: false,
  freeBytes: 32e9,
  dateOffsetMs: 0,
  storeOutcome: 'purchased',
  storeRenewal: 'automatic',
  fontScale: 1,
  isDatabaseBroken: false,
  databaseReadMode: 'normal',
  isDecodingPaused: false,
};

const POLL_INTERVAL_MS = 100;

const listeners = new Set<() => void>();
let controls: PreviewControls | undefined;

export function getControls(): PreviewControls {
  const readStored = (): object => JSON.parse(localStorage.getItem(CONTROLS_STORAGE_KEY) ?? '{}');
  return (controls ??= { ...DEFAULT_CONTROLS, ...readStored() });
}

export function setControls(changes: Partial<PreviewControls>): void {
  controls = { ...getControls(), ...changes };
  localStorage.setItem(CONTROLS_STORAGE_KEY, JSON.stringify({ ...controls, sourceFile: null }));
  listeners.forEach((listener) => listener());
}

export function subscribeToControls(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export async function waitWhile(isPaused: () => boolean): Promise<void> {
  while (isPaused()) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}
