import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type Glyph } from '../content/Icon';
import { Text } from '../content/Text';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Pressable, type PressableProps } from './Pressable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'surfaceRaised', content: 'textPrimary' },
  surface: { fill: 'surface', content: 'textPrimary' },
  danger: { fill: 'danger', content: 'onPrimary' },
  plain: { fill: null, content: 'textPrimary' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

// At a font scale of 2, pinned buttons would cover most of a small screen.
const MAX_LABEL_SCALE = 1.4;

type ButtonVariant = keyof typeof VARIANT_COLORS;

function useVariantColors(variant: ButtonVariant): {
  backgroundColor?: string;
  content: ColorName;
} {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return { backgroundColor: fill ? colors[fill] : undefined, content };
}

export interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: Glyph;
  variant?: ButtonVariant;
  isSmall?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isLoading = false,
  isDisabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { backgroundColor, content } = useVariantColors(variant);
  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, isSmall && styles.small, { backgroundColor }, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} size={isSmall ? 17 : 20} color={content} />
      )}
      <Text
        preset={isSmall ? 'labelStrong' : 'headline'}
        color={content}
        align="center"
        maxFontScale={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
  /** The accessible name. */
  label: string;
  icon: Glyph;
  variant?: ButtonVariant;
  size?: number;
}

export function IconButton({
  label,
  icon,
  variant = 'tonal',
  size = MIN_TOUCH_SIZE,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const { backgroundColor, content } = useVariantColors(variant);
  return (
    <Pressable
      aria-label={label}
      style={[styles.iconButton, { width: size, height: size, backgroundColor }, style]}
      {...props}
    >
      <Icon icon={icon} size={Math.max(20, Math.round(size * 0.4))} color={content} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
  small: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, gap: 6 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
