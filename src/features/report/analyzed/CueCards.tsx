import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CueOutcome, CueState } from '@/reportText/cueOutcome';
import { composeText, emphasize } from '@/reportText/richText';
import { Icon, type Glyph } from '@/ui/content/Icon';
import { StyledText } from '@/ui/content/StyledText';
import { Text } from '@/ui/content/Text';
import { Card } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import type { ColorName } from '@/ui/theme/colors';
import { CARD_GAP, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const BADGE_SIZE = 40;

interface Badge {
  icon: Glyph;
  color: ColorName;
}

const BADGES: Record<CueState, Badge> = {
  worked: { icon: Check, color: 'accent' },
  closer: { icon: TrendingDown, color: 'primary' },
  unchanged: { icon: Flag, color: 'flagged' },
  further: { icon: Flag, color: 'flagged' },
  stillFlagged: { icon: Flag, color: 'flagged' },
  notChecked: { icon: EyeOff, color: 'textSecondary' },
};

function BadgeCard({ icon, color, children }: Badge & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = color === 'accent' ? colors.accentSurface : colors.surface;
  return (
    <Card accessible style={[styles.card, { backgroundColor }]}>
      <Row gap={SPACING.md}>
        <Row justify="center" style={[styles.badge, { backgroundColor: colors[color] }]}>
          <Icon icon={icon} color="onPrimary" strokeWidth={2.5} />
        </Row>
        <Column isFlexible gap={1}>
          {children}
        </Column>
      </Row>
    </Card>
  );
}

export function NextCueCard({ cue }: { cue: string }): ReactNode {
  return (
    <BadgeCard icon={ArrowUp} color="primary">
      <Text preset="overline">Cue for your next set</Text>
      <Text preset="title3">{cue}</Text>
    </BadgeCard>
  );
}

interface CueOutcomeCardProps {
  outcome: CueOutcome;
  /** "110 kg → 100 kg", since a lighter set can clear a flag by itself. */
  weightChange: string | null;
}

export function CueOutcomeCard({ outcome, weightChange }: CueOutcomeCardProps): ReactNode {
  const { measurement } = outcome;
  const values = measurement
    ? composeText` · ${measurement.name} ${emphasize(measurement.values)}`
    : '';
  return (
    <BadgeCard {...BADGES[outcome.state]}>
      <Text preset="title3">{outcome.title}</Text>
      <StyledText preset="caption" text={composeText`Last set’s cue${values}`} />
      {weightChange !== null && (
        <StyledText preset="caption" text={composeText`Weight ${emphasize(weightChange)}`} />
      )}
    </BadgeCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: CARD_GAP, paddingVertical: SPACING.md, paddingHorizontal: 14 },
  badge: { width: BADGE_SIZE, height: BADGE_SIZE, borderRadius: RADII.round },
});
