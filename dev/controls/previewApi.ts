import type { FigureVideoOptions } from '../camera/renderFigureVideo';
import type { FigureSetRequest } from '../sampleHistory/writeFigureSet';
import type { PreviewControls } from './previewControls';

/** The API that the app's window exposes to the workbench and to browser tests. */
export interface PreviewApi {
  getControls(): PreviewControls;
  setControls(changes: Partial<PreviewControls>): void;
  subscribeToControls(listener: () => void): () => void;
  skipFirstRun(): Promise<void>;
  addSampleHistory(): Promise<void>;
  addFigureSet(request: FigureSetRequest): Promise<string>;
  attachPlaceholderVideos(): Promise<void>;
  navigate(path: string): void;
  /** Acts as Android Back. */
  navigateBack(): void;
  renderFigureVideo(options: FigureVideoOptions): Promise<Blob>;
}

export const PREVIEW_READY_MESSAGE = 'formline-preview-ready';

declare global {
  interface Window {
    formlinePreview: PreviewApi;
  }
}
