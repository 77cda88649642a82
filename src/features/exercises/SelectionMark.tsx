import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pill } from '@/ui/feedback/Pill';
import { useTheme } from '@/ui/theme/useTheme';

/** A filled disc with the selection's 1-based number, or a tick without one. */
export function SelectionMark({ number, size }: { number?: number; size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pill style={[styles.disc, { minWidth: size, height: size, backgroundColor: colors.primary }]}>
      {number === undefined ? (
        <Icon icon={Check} size={14} strokeWidth={3} color="onPrimary" />
      ) : (
        <Text preset="labelStrong" color="onPrimary" maxFontScale={1}>
          {number}
        </Text>
      )}
    </Pill>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
