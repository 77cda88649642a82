import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { App } from '@/App';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { completeOnboarding } from '@/useCases/settings';
import { renderFigureVideo } from './camera/renderFigureVideo';
import { PREVIEW_READY_MESSAGE } from './controls/previewApi';
import { getControls, setControls, subscribeToControls } from './controls/previewControls';
import { createPreviewServices } from './createPreviewServices';
import { attachPlaceholderVideos } from './sampleHistory/attachPlaceholderVideos';
import { writeFigureSet } from './sampleHistory/writeFigureSet';
import { writeSampleHistory } from './sampleHistory/writeSampleHistory';

const services = createPreviewServices();

window.formlinePreview = {
  getControls,
  setControls,
  subscribeToControls,
  skipFirstRun: () => completeOnboarding(services, DEFAULT_SETTINGS),
  addSampleHistory: () => writeSampleHistory(services),
  addFigureSet: (request) => writeFigureSet(services, request),
  attachPlaceholderVideos: () => attachPlaceholderVideos(services),
  navigate: (path) => router.navigate(path),
  navigateBack: () => router.back(),
  renderFigureVideo,
};

// The app reads the date and the store again on foreground, and the text size on a resize.
subscribeToControls(() => {
  document.dispatchEvent(new Event('visibilitychange'));
  window.visualViewport?.dispatchEvent(new Event('resize'));
});

registerRootComponent(() => <App services={services} />);
window.parent.postMessage(PREVIEW_READY_MESSAGE);
