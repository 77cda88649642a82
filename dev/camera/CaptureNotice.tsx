import type { CSSProperties, ReactNode } from 'react';

import { CAPTURE_NOTICES, type CaptureStatus } from './captureStatus';

const NOTICE_STYLE: CSSProperties = {
  position: 'absolute',
  top: '46%',
  alignSelf: 'center',
  maxWidth: 240,
  padding: '10px 14px',
  border: '1px dashed #F3F1EA',
  borderRadius: 8,
  background: '#0B0F0EE6',
  color: '#F3F1EA',
  font: '500 14px/20px ui-monospace, monospace',
  textAlign: 'center',
};

/** Shows the capture status over the preview's camera. It is not part of the video. */
export function CaptureNotice({ status }: { status: CaptureStatus }): ReactNode {
  const text = CAPTURE_NOTICES[status];
  return text && <div style={NOTICE_STYLE}>{text}</div>;
}
