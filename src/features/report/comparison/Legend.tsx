import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { ComparedRep, RepComparison } from '@/figure/overlay/comparison';
import { Text } from '@/ui/content/Text';
import { Column, Row } from '@/ui/layout/Stack';
import { getSubjectColor } from '@/ui/overlay/overlayStyle';
import type { ColorName } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { getRankLabel } from './describeComparison';

export function LegendLine({
  color,
  isDashed,
}: {
  color: ColorName;
  isDashed?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={22} height={8}>
      <Line
        x1={1}
        y1={4}
        x2={21}
        y2={4}
        stroke={colors[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray={isDashed ? [4, 4] : undefined}
      />
    </Svg>
  );
}

interface LegendEntryProps {
  label: string | null;
  comparedRep: ComparedRep;
  color: ColorName;
  isDashed?: boolean;
  isInline: boolean;
}

function LegendEntry({
  label,
  comparedRep,
  color,
  isDashed,
  isInline,
}: LegendEntryProps): ReactNode {
  const Stack = isInline ? Row : Column;
  return (
    <Stack gap={isInline ? 6 : 0}>
      <LegendLine color={color} isDashed={isDashed} />
      <Text preset="captionStrong" color={color}>
        Rep {comparedRep.rep.index + 1}
      </Text>
      {label !== null && <Text preset="caption">{label}</Text>}
    </Stack>
  );
}

interface LegendProps {
  comparison: RepComparison;
  /** Lays the entries out in a row when true, and in a column otherwise. */
  isInline: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Legend({ comparison, isInline, style }: LegendProps): ReactNode {
  const { result, subject, reference } = comparison;
  const entries = (
    <>
      {reference && (
        <LegendEntry
          isDashed
          isInline={isInline}
          label={getRankLabel(result, reference)}
          color="accent"
          comparedRep={reference}
        />
      )}
      <LegendEntry
        isInline={isInline}
        label={getRankLabel(result, subject)}
        color={getSubjectColor(comparison)}
        comparedRep={subject}
      />
    </>
  );
  return isInline ? (
    <Row aria-hidden canWrap style={[{ columnGap: SPACING.lg }, style]}>
      {entries}
    </Row>
  ) : (
    <Column aria-hidden gap={SPACING.md} style={style}>
      {entries}
    </Column>
  );
}
