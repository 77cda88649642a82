import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';
import { OpacityGradient } from './OpacityGradient';

const FADE_HEIGHT = 20;

/** Fades the content that scrolls under the top edge of its parent. */
export function EdgeFade(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={FADE_HEIGHT}>
        <OpacityGradient
          id={gradientId}
          direction="down"
          color={colors.background}
          startOpacity={0}
          endOpacity={1}
        />
        <Rect width="100%" height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, top: -FADE_HEIGHT, pointerEvents: 'none' },
});
