import type { RepPosition } from './profile';

// Each limit leaves room for a camera that is rolled by 20°.

/** The trunk is at least 12° above level. */
export const TRUNK_UP: RepPosition = { upperPart: 'shoulder', lowerPart: 'hip', minimumRise: 0.2 };

/** The trunk is at most 53° above level. */
export const TRUNK_DOWN: RepPosition = {
  upperPart: 'hip',
  lowerPart: 'shoulder',
  minimumRise: -0.8,
};

/** The trunk is at least 11° from vertical. */
export const BENT_OVER: RepPosition = {
  upperPart: 'hip',
  lowerPart: 'shoulder',
  minimumRise: -0.98,
};

export const HANDS_UP: RepPosition = {
  upperPart: 'wrist',
  lowerPart: 'shoulder',
  minimumRise: 0.2,
};

/** The knees of a standing lifter are about 0.85 trunk lengths below the hips. */
export const SEATED: RepPosition = { upperPart: 'knee', lowerPart: 'hip', minimumRise: -0.6 };

/** The hands are at the knees or lower, which a knee that a plate hides must not prevent. */
export const HANDS_LOW: RepPosition = { upperPart: 'knee', lowerPart: 'wrist', minimumRise: -0.15 };
