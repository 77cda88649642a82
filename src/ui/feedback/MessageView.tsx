import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { clamp } from '@/math/clamp';
import type { Size } from '@/math/size';
import { Icon, type Glyph } from '../content/Icon';
import { Text } from '../content/Text';
import { Column, Row } from '../layout/Stack';
import type { ColorName } from '../theme/colors';
import { CARD_GAP, RADII, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** Height of the bars, the text and the buttons at the default text size. */
const RESERVED_HEIGHT = 400;
const VIEWFINDER_ASPECT_RATIO = 230 / 270;
const VIEWFINDER_CORNERS =
  'M1 40V22Q1 1 22 1H40M190 1H208Q229 1 229 22V40M229 230V248Q229 269 208 269H190M40 269H22Q1 269 1 248V230';

export interface Tip {
  icon: Glyph;
  text: string;
}

export function TipList({ tips }: { tips: readonly Tip[] }): ReactNode {
  return (
    <Column gap={CARD_GAP}>
      {tips.map(({ icon, text }) => (
        <Row key={text} gap={CARD_GAP}>
          <Icon icon={icon} size={18} color="accent" />
          <Text>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

interface MessageViewProps {
  icon: Glyph;
  iconColor?: ColorName;
  /** Fills the viewfinder, and moves icon to its corner. */
  renderIllustration?(size: Size): ReactNode;
  title: string;
  message: string;
  tips?: readonly Tip[];
}

/** The content of a Screen that explains a state: a viewfinder, a title and what to do next. */
export function MessageView({
  icon,
  iconColor,
  renderIllustration,
  title,
  message,
  tips,
}: MessageViewProps): ReactNode {
  const { colors, fontScale } = useTheme();
  // On a short screen or under large text the picture shrinks, to keep the explanation in view.
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT * Math.max(1, fontScale);
  const height = clamp(freeHeight * 0.62, 120, 270);
  const size = { width: height * VIEWFINDER_ASPECT_RATIO, height };
  const discSize = Math.max(44, height * 0.24);
  const discStyle = {
    width: discSize,
    height: discSize,
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.background,
  };
  return (
    <>
      <View aria-hidden style={[styles.viewfinder, size]}>
        {renderIllustration?.(size)}
        <Svg {...size} viewBox="0 0 230 270" style={StyleSheet.absoluteFill}>
          <Path d={VIEWFINDER_CORNERS} fill="none" stroke={colors.outline} strokeWidth={2} />
        </Svg>
        {renderIllustration ? (
          <View style={[styles.cornerDisc, discStyle]}>
            <Icon icon={icon} size={discSize * 0.4} color={iconColor} />
          </View>
        ) : (
          <Icon icon={icon} size={height * 0.3} strokeWidth={1.25} color={iconColor} />
        )}
      </View>
      <Text preset="title1" role="heading">
        {title}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {tips && <TipList tips={tips} />}
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.lg,
    marginBottom: SPACING.xxxl,
  },
  cornerDisc: {
    position: 'absolute',
    right: -SPACING.lg,
    bottom: -SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderRadius: RADII.round,
  },
  message: { marginTop: SPACING.sm, marginBottom: 14 },
});
