import { useEffect, useRef, useState, type ReactNode } from 'react';

import { PREVIEW_READY_MESSAGE, type PreviewApi } from '../controls/previewApi';
import { ControlPanel } from './ControlPanel';
import { SelectField } from './SelectField';
import './workbench.css';

const DEFAULT_SIZE = { width: 390, height: 844 };
const SIZE_OPTIONS = [
  [DEFAULT_SIZE, '390 × 844'],
  [{ width: 320, height: 568 }, '320 × 568'],
  [{ width: 844, height: 390 }, 'Landscape (camera)'],
] as const;
const THEME_OPTIONS = [
  ['dark', 'Dark'],
  ['light', 'Light'],
] as const;

/** The app in a frame of phone size, with the stand-ins' controls beside it. */
export function Workbench(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [api, setApi] = useState<PreviewApi>();
  const [size, setSize] = useState(DEFAULT_SIZE);
  const [colorScheme, setColorScheme] = useState<'dark' | 'light'>('dark');

  useEffect(() => {
    function handleMessage({ data }: MessageEvent): void {
      if (data === PREVIEW_READY_MESSAGE) setApi(frameRef.current?.contentWindow?.formlinePreview);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <div className="workbench">
      {/* A frame's prefers-color-scheme follows the color-scheme of its element. */}
      <iframe
        ref={frameRef}
        title="Formline"
        src={location.href}
        style={{ ...size, colorScheme }}
      />
      <aside>
        <h1>Formline preview</h1>
        <p>The phone’s code with stand-ins for its hardware and its store.</p>
        <fieldset>
          <legend>Phone</legend>
          <SelectField label="Screen" options={SIZE_OPTIONS} value={size} onChange={setSize} />
          <SelectField
            label="Theme"
            options={THEME_OPTIONS}
            value={colorScheme}
            onChange={setColorScheme}
          />
        </fieldset>
        {api && <ControlPanel api={api} />}
      </aside>
    </div>
  );
}
