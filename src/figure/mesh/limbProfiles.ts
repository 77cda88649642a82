'worklet';

/** A circular cross-section of a limb. Distances are in meters. */
interface Station {
  /** Position along the bone: 0 at its start and 1 at its end. */
  position: number;
  radius: number;
  forwardOffset: number;
  isClothed: boolean;
  /** The stations between which the slope of the surface is taken. */
  previousIndex: number;
  nextIndex: number;
}

export interface LimbProfile {
  stations: Station[];
  /** Vertices across each station, from one silhouette edge to the other. */
  sampleCount: number;
  /** When true, an end keeps its slope; otherwise it meets its sphere at the equator. */
  hasSlopedEnds: boolean;
  /** Triangles from the start of the bone to its end, and the other way. */
  indices: number[];
  reversedIndices: number[];
}

type StationSpec = [position: number, radiusMm: number, forwardOffsetMm?: number];

function createProfile(
  specs: StationSpec[],
  options: { sampleCount: number; clothedCount?: number; hasSlopedEnds?: boolean },
): LimbProfile {
  const { sampleCount } = options;
  const stations = specs.map(([position, radiusMm, forwardOffsetMm], index) => {
    // Two stations at one position make a hard color edge; the slope is computed across both.
    const getNeighborIndex = (step: number): number =>
      index + (specs[index + step]?.[0] === position ? 2 * step : step);
    return {
      position,
      radius: radiusMm / 1000,
      forwardOffset: (forwardOffsetMm ?? 0) / 1000,
      isClothed: index < (options.clothedCount ?? 0),
      previousIndex: Math.max(0, getNeighborIndex(-1)),
      nextIndex: Math.min(specs.length - 1, getNeighborIndex(1)),
    };
  });
  const bands = specs.slice(1).map((_spec, bandIndex) =>
    Array.from({ length: sampleCount - 1 }, (_, sampleIndex) => {
      const near = bandIndex * sampleCount + sampleIndex;
      const far = near + sampleCount;
      return [near, near + 1, far, near + 1, far + 1, far];
    }).flat(),
  );
  return {
    stations,
    sampleCount,
    hasSlopedEnds: options.hasSlopedEnds ?? false,
    indices: bands.flat(),
    reversedIndices: [...bands].reverse().flat(),
  };
}

export const LIMB_PROFILES = {
  // prettier-ignore
  thigh: createProfile(
    [[0, 84, -6], [0.2, 91, 4], [0.42, 87, 11], [0.6, 77, 12], [0.6, 76, 12], [0.74, 67, 9], [0.88, 55, 3], [1, 50]],
    { sampleCount: 7, clothedCount: 4 },
  ),
  // prettier-ignore
  shin: createProfile(
    [[0, 50], [0.11, 51, -4], [0.23, 57, -12], [0.35, 59, -16], [0.48, 52, -13], [0.64, 40, -5], [0.82, 31], [1, 30]],
    { sampleCount: 5 },
  ),
  // prettier-ignore
  upperArm: createProfile(
    [[0, 61], [0.13, 62], [0.27, 57], [0.39, 52], [0.55, 53], [0.7, 50], [0.86, 41], [1, 38]],
    { sampleCount: 5 },
  ),
  // prettier-ignore
  forearm: createProfile(
    [[0, 38], [0.15, 42], [0.32, 43], [0.52, 36], [0.78, 27], [1, 24]],
    { sampleCount: 5 },
  ),
  // prettier-ignore
  hand: createProfile([[0, 24], [0.5, 31], [1, 33]], { sampleCount: 5, hasSlopedEnds: true }),
  // prettier-ignore
  neck: createProfile([[0, 60], [0.28, 57], [1, 51]], { sampleCount: 5 }),
  // prettier-ignore
  head: createProfile([[0, 84], [0.5, 70], [1, 44]], { sampleCount: 9, hasSlopedEnds: true }),
};
