import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '../theme/tokens';

/**
 * A fully rounded View whose fill comes and goes. Without a fill Android would flatten it, and
 * draw it square once it has one (react-native#52415).
 */
export function Pill({ style, ...props }: ViewProps): ReactNode {
  return <View collapsable={false} style={[{ borderRadius: RADII.round }, style]} {...props} />;
}
