import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { IsStepContext, Pressable, type PressableProps } from '@/ui/controls/Pressable';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { Column, Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { PadKey } from './padState';

const DIGIT_ROWS = ['123', '456', '789'];
const REGULAR_SIZES = { keyHeight: 52, gap: 6 };
const COMPACT_SIZES = { keyHeight: MIN_TOUCH_SIZE, gap: 4 };
const MAX_KEY_SCALE = 1.3;

export interface SubmitKey {
  label: 'Next' | 'Log' | 'Done';
  isDisabled: boolean;
  onPress(): void;
}

interface KeypadProps {
  hasDecimalKey: boolean;
  /** The size of a step, such as "2.5". */
  stepText: string;
  submitKey: SubmitKey;
  onKey(key: PadKey): void;
}

export function Keypad({ hasDecimalKey, stepText, submitKey, onKey }: KeypadProps): ReactNode {
  const { colors } = useTheme();
  const haptics = useHaptics();
  const { keyHeight, gap } = useBreakpoints().isCompactHeight ? COMPACT_SIZES : REGULAR_SIZES;

  function getKeyProps(key: PadKey, style?: PressableProps['style']): PressableProps {
    return {
      style: [styles.key, { height: keyHeight }, key.kind !== 'step' && styles.fill, style],
      onPress() {
        haptics.playSelection();
        onKey(key);
      },
    };
  }

  const renderDigit = (character: string): ReactNode => (
    <Pressable
      key={character}
      {...getKeyProps({ kind: 'character', character }, { backgroundColor: colors.surfaceRaised })}
    >
      <Text preset="title2" maxFontScale={MAX_KEY_SCALE}>
        {character}
      </Text>
    </Pressable>
  );

  const renderStep = (stepCount: number): ReactNode => (
    <Pressable
      aria-label={`${stepCount > 0 ? 'Plus' : 'Minus'} ${stepText}`}
      {...getKeyProps({ kind: 'step', stepCount }, { borderWidth: 1, borderColor: colors.divider })}
    >
      <Text preset="numeralS" maxFontScale={1.1}>
        {`${stepCount > 0 ? '+' : '−'}${stepText}`}
      </Text>
    </Pressable>
  );

  const isNext = submitKey.label === 'Next';
  return (
    <IsStepContext value>
      <Row align="stretch" gap={gap}>
        <Column gap={gap} style={styles.digits}>
          {DIGIT_ROWS.map((digits) => (
            <Row key={digits} gap={gap}>
              {[...digits].map(renderDigit)}
            </Row>
          ))}
          <Row gap={gap}>
            <Pressable
              aria-label="Decimal point"
              isDisabled={!hasDecimalKey}
              {...getKeyProps({ kind: 'character', character: '.' })}
            >
              <Text preset="title2" maxFontScale={MAX_KEY_SCALE}>
                .
              </Text>
            </Pressable>
            {renderDigit('0')}
            <Pressable aria-label="Backspace" {...getKeyProps({ kind: 'backspace' })}>
              <Icon icon={Delete} size={24} />
            </Pressable>
          </Row>
        </Column>
        <Column isFlexible gap={gap}>
          {renderStep(1)}
          {renderStep(-1)}
          {/* Next counts straight after a digit, and a double tap on it does not log the set. */}
          <IsStepContext value={isNext}>
            <Pressable
              aria-label={submitKey.label}
              isDisabled={submitKey.isDisabled}
              onPress={submitKey.onPress}
              style={[styles.key, styles.submitKey, { backgroundColor: colors.primary }]}
            >
              <Icon icon={isNext ? ArrowRight : Check} color="onPrimary" />
              <Text preset="headline" color="onPrimary" maxFontScale={MAX_KEY_SCALE}>
                {submitKey.label}
              </Text>
            </Pressable>
          </IsStepContext>
        </Column>
      </Row>
    </IsStepContext>
  );
}

const styles = StyleSheet.create({
  digits: { flex: 3.15 },
  fill: { flex: 1 },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  submitKey: { flex: 1, gap: 4, borderRadius: 26 },
});
