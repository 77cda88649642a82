import Check from 'lucide-react-native/icons/check';
import Contrast from 'lucide-react-native/icons/contrast';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Rep } from '@/analysis/setReport';
import { formatList } from '@/reportText/formatList';
import { Icon, type Glyph } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { Row } from '@/ui/layout/Stack';
import type { ColorName } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { SpeedTicks } from './SpeedTicks';

export const MAX_TILE_TEXT_SCALE = 1.5;

const BORDER_WIDTH = 1.5;
/** Below this width at the default text size, a tile has no room for the word "measured". */
const MIN_LONG_LABEL_WIDTH = 60;
/** The mean advance width of a value's glyphs in the display typeface. */
const GLYPH_WIDTH_EM = 0.52;
const MAX_VALUE_FONT_SIZES = { wide: 25, narrow: 18 };

export interface RepTileContent {
  rep: Rep;
  /** Null when the metric on show was not measured in this rep. */
  valueText: string | null;
  rank: 'best' | 'flagged' | null;
  /** Titles of the other metrics in which the rep is flagged. */
  otherFlagTitles: string[];
  /** Its part in the overlay. */
  role: 'subject' | 'reference' | null;
}

interface RepTileProps extends RepTileContent {
  width: number;
  isWide: boolean;
  textScale: number;
  /** Length of the strip's longest value, so that every tile uses one font size. */
  maxValueLength: number;
  onPress(): void;
}

const RANK_COLORS = {
  best: { fill: 'accentSurface', color: 'accent' },
  flagged: { fill: 'flaggedSurface', color: 'flagged' },
} as const;

function formatLabel({ rep, valueText, rank, otherFlagTitles }: RepTileContent): string {
  const { index, isPartial, relativeSpeedPercent: percent } = rep;
  return [
    `Rep ${index + 1}`,
    valueText ?? 'not measured',
    rank,
    isPartial && 'partial',
    otherFlagTitles.length > 0 && `flagged in ${formatList(otherFlagTitles).toLowerCase()}`,
    percent !== null && `${percent}% speed`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** A narrow tile has no room for words, so its state is an icon. */
function getStateIcon({ rep, rank, otherFlagTitles }: RepTileContent): Glyph | null {
  if (rep.isPartial) return Contrast;
  if (rank === 'flagged' || otherFlagTitles.length > 0) return Flag;
  return rank === 'best' ? Check : null;
}

function WideFooter({
  rep,
  valueText,
  width,
  textScale,
  color,
}: RepTileProps & { color: ColorName }): ReactNode {
  const { isPartial, relativeSpeedPercent: percent } = rep;
  const captionProps = {
    preset: 'footnote',
    align: 'center',
    maxFontScale: MAX_TILE_TEXT_SCALE,
  } as const;
  const hasRoom = width >= MIN_LONG_LABEL_WIDTH * textScale;
  if (isPartial)
    return (
      <Text {...captionProps} color="flagged">
        {'Partial\nrep'}
      </Text>
    );
  if (valueText === null) {
    return (
      <Text {...captionProps} color="textSecondary">
        {hasRoom ? 'Not\nmeasured' : 'Not\nseen'}
      </Text>
    );
  }
  if (percent === null) return null;
  return (
    <>
      <SpeedTicks
        isVertical={false}
        width={Math.min(width - SPACING.lg, 64)}
        height={11}
        percent={percent}
        color={color}
      />
      <Row gap={3} style={styles.speed}>
        <Icon icon={Gauge} size={11} color="textSecondary" />
        <Text {...captionProps}>{percent}%</Text>
      </Row>
    </>
  );
}

export function RepTile(props: RepTileProps): ReactNode {
  const {
    rep,
    valueText,
    rank,
    otherFlagTitles,
    role,
    width,
    isWide,
    textScale,
    maxValueLength,
    onPress,
  } = props;
  const { colors } = useTheme();
  const { fill, color } = rank
    ? RANK_COLORS[rank]
    : ({ fill: 'surface', color: 'textPrimary' } as const);
  const isFlaggedAnywhere = rank === 'flagged' || otherFlagTitles.length > 0;
  const stateIcon = getStateIcon(props);
  const maxFontSize = MAX_VALUE_FONT_SIZES[isWide ? 'wide' : 'narrow'] * textScale;
  const fontSize = Math.min(
    maxFontSize,
    (width - 2 * BORDER_WIDTH) / (maxValueLength * GLYPH_WIDTH_EM),
  );
  const valueHeight = Math.ceil(maxFontSize * 1.15);
  const title = rank === 'best' ? `${rep.index + 1} · Best` : `Rep ${rep.index + 1}`;
  // Speed is never orange, also on a flagged rep.
  const speedColor = rank === 'best' ? 'accent' : 'textPrimary';
  return (
    <Pressable
      aria-label={formatLabel(props)}
      aria-selected={role === 'subject'}
      onPress={onPress}
      style={[
        styles.tile,
        {
          width,
          backgroundColor: colors[fill],
          borderColor: colors[fill],
          borderRadius: isWide ? SPACING.lg : SPACING.md,
        },
        role === 'subject' && { borderColor: colors[color] },
        role === 'reference' && !rank && { borderColor: colors.accent, borderStyle: 'dashed' },
        valueText === null && !rank && [styles.unmeasured, { borderColor: colors.outline }],
      ]}
    >
      <Row gap={3}>
        {isWide && isFlaggedAnywhere && (
          <Icon icon={Flag} size={11} color="flagged" strokeWidth={2.5} />
        )}
        <Text
          preset="footnote"
          color={rank ? color : 'textSecondary'}
          maxFontScale={MAX_TILE_TEXT_SCALE}
          numberOfLines={1}
        >
          {isWide ? title : rep.index + 1}
        </Text>
      </Row>
      <Row style={{ height: valueHeight }}>
        {valueText === null ? (
          <Icon icon={EyeOff} size={16} color="textSecondary" />
        ) : (
          <Text
            preset="numeralS"
            color={color}
            style={[styles.value, { fontSize, lineHeight: valueHeight }]}
          >
            {valueText}
          </Text>
        )}
      </Row>
      {isWide ? (
        <WideFooter {...props} color={speedColor} />
      ) : (
        <>
          <SpeedTicks
            isVertical
            width={Math.min(width - 10, 24)}
            height={22}
            percent={rep.relativeSpeedPercent}
            color={speedColor}
          />
          <View style={styles.stateIcon}>
            {stateIcon && (
              <Icon
                icon={stateIcon}
                size={12}
                strokeWidth={2.5}
                color={stateIcon === Check ? 'accent' : 'flagged'}
              />
            )}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', paddingVertical: 6, borderWidth: BORDER_WIDTH },
  unmeasured: { backgroundColor: 'transparent', borderStyle: 'dashed' },
  value: { flexShrink: 0, fontVariant: [] },
  speed: { marginTop: 3 },
  stateIcon: { height: 16, justifyContent: 'flex-end' },
});
