import type { ReactNode } from 'react';

import { createExampleScene } from '@/figure/overlay/exampleScene';
import type { Size } from '@/math/size';
import { StillOverlay } from './StillOverlay';

/** What a finding looks like, for a lifter who has no report yet. Decorative. */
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
