import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII } from '../theme/tokens';

/**
 * A fully rounded View whose backgroundColor can be unset. Android would flatten it without one,
 * and draw it square once it has one (react-native#52415).
 */
export function Pill({ style, ...props }: ViewProps): ReactNode {
  return <View collapsable={false} style={[{ borderRadius: RADII.round }, style]} {...props} />;
}
