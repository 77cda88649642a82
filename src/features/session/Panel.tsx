import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { RADII } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { useSessionGutter } from './useSessionGutter';

/** The surface at the bottom of the session, for Screen's panel prop. */
export function Panel(props: Omit<ComponentProps<typeof Column>, 'style'>): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useBreakpoints();
  const paddingHorizontal = useSessionGutter();
  const paddingTop = isShort ? 10 : 14;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, paddingTop);
  return (
    <Column
      {...props}
      style={[
        styles.panel,
        { paddingTop, paddingBottom, paddingHorizontal },
        { backgroundColor: colors.surface, borderColor: colors.divider },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    // The border separates the panel from a card that scrolls under it. Its sides are off screen.
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
