export const CAPTURE_NOTICES = {
  standby: null,
  recording: null,
  sourceEnded: 'Preview: the set is over. Press Stop.',
  completing: 'Preview: filming the rest of the figure’s set…',
};

export type CaptureStatus = keyof typeof CAPTURE_NOTICES;
