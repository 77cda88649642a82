import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Icon } from '../content/Icon';
import { useHaptics } from '../hooks/useHaptics';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { ListRow } from './ListRow';
import { Pressable } from './Pressable';

const THUMB_ON_OFFSET = 20;

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const borderColor = isOn ? colors.accent : colors.outline;
  return (
    <View style={[styles.track, { borderColor }, isOn && { backgroundColor: colors.accent }]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.onPrimary : colors.outline,
            transform: [{ translateX: isOn ? THUMB_ON_OFFSET : 0 }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : 160,
          },
        ]}
      >
        {isOn && <Icon icon={Check} size={14} strokeWidth={3} color="accent" />}
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const haptics = useHaptics();
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      onPress={() => {
        haptics.playSelection();
        onChange(!isOn);
      }}
    >
      <ListRow title={title} subtitle={subtitle} trailing={<SwitchTrack isOn={isOn} />} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 1.5, borderWidth: 1.5, borderRadius: RADII.round },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
