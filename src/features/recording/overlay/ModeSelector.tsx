import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChangeSettings } from '@/components/hooks/useChangeSettings';
import { useSettings } from '@/components/hooks/useSettings';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { Pill } from '@/ui/feedback/Pill';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Row } from '@/ui/layout/Stack';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const MODES = [
  { isHandsFree: false, label: 'Manual', hint: 'You press Stop after the set.' },
  {
    isHandsFree: true,
    label: 'Hands-free',
    hint: 'Counts you in once you are in frame, and stops when you finish.',
  },
];

/** Selects manual or hands-free mode. Positioned above the shutter, as in the system camera. */
export function ModeSelector(): ReactNode {
  const { colors } = useTheme();
  const { isHandsFreeEnabled } = useSettings();
  const haptics = useHaptics();
  const changeSettings = useChangeSettings();
  return (
    <Row role="radiogroup" aria-label="Recording mode" style={styles.group}>
      <View style={[styles.track, { backgroundColor: colors.background }]} />
      {MODES.map(({ isHandsFree, label, hint }) => {
        const isSelected = isHandsFree === isHandsFreeEnabled;
        return (
          <Pressable
            key={label}
            role="radio"
            aria-checked={isSelected}
            accessibilityHint={hint}
            onPress={() => {
              haptics.playSelection();
              changeSettings({ isHandsFreeEnabled: isHandsFree });
            }}
            style={styles.option}
          >
            <Pill style={[styles.pill, isSelected && { backgroundColor: colors.primary }]}>
              <Text
                preset="captionStrong"
                color={isSelected ? 'onPrimary' : 'textPrimary'}
                maxFontScale={1.3}
              >
                {label}
              </Text>
            </Pill>
          </Pressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: 3 },
  // The track is slimmer than the touch targets, to cover less of the picture.
  track: { position: 'absolute', top: 5, bottom: 5, left: 0, right: 0, borderRadius: RADII.round },
  option: { height: MIN_TOUCH_SIZE, minWidth: 100, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    height: 28,
    justifyContent: 'center',
  },
});
