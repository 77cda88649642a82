import type { AnalysisSetup } from '@/exercises/identifiers';
import { VideoFileWriter } from '../video/VideoFileWriter';
import { createFigureSource } from './createFigureSource';
import { FIGURE_SCRIPTS, type FigureScenario } from './figureScenarios';

export interface FigureVideoOptions extends AnalysisSetup {
  scenario: FigureScenario;
  isLandscape?: boolean;
}

/** Returns an MP4 of the figure without running the model, for the video picker. */
export async function renderFigureVideo(options: FigureVideoOptions): Promise<Blob> {
  const { scenario, isLandscape = false, ...setup } = options;
  const script = FIGURE_SCRIPTS[scenario];
  const source = createFigureSource({ setup, script, isLandscape, isHandsFree: false });
  const writer = await VideoFileWriter.open();
  for await (const frame of source.readFrames()) await writer.addFrame(frame);
  source.dispose();
  return writer.finish();
}
