import type { ReactNode } from 'react';

import { createExampleScene } from '@/figure/overlay/exampleScene';
import type { Size } from '@/math/size';
import { StillOverlay } from './StillOverlay';

/** A decorative example of a finding, for a lifter who has no report yet. */
export function ExampleOverlay(size: Size): ReactNode {
  return (
    <StillOverlay
      {...size}
      cacheKey="example"
      subjectColor="flagged"
      createScene={createExampleScene}
    />
  );
}
