import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CompactOverlay } from '@/components/CompactOverlay';
import { useExercise } from '@/components/hooks/useExercise';
import type { LocalDate } from '@/domain/localDate';
import { getMetricTitle } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import { getSetAnswer } from '@/reportText/setAnswer';
import { Text } from '@/ui/content/Text';
import { Pressable } from '@/ui/controls/Pressable';
import { StatusBadge } from '@/ui/feedback/StatusBadge';
import { formatRelativeDate } from '@/ui/format/formatDate';
import { Card } from '@/ui/layout/Card';
import { Column } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { TrainingFocus } from '@/useCases/log/getTrainingSummary';

const OVERLAY_HEIGHT = 132;
const MAX_OVERLAY_WIDTH = 112;
const MIN_TEXT_WIDTH = 226;

export function FocusCard({ focus, today }: { focus: TrainingFocus; today: LocalDate }): ReactNode {
  const { isLargeText } = useTheme();
  const overlayWidth = Math.min(MAX_OVERLAY_WIDTH, useWindowDimensions().width - MIN_TEXT_WIDTH);
  const { set, report, issue } = focus;
  const { name } = useExercise(set.exerciseId);
  const { profileId } = set;
  if (profileId === null) return null;
  const { cue, metric, values } = getSetAnswer(report, { profileId }, issue.metric);
  if (metric === null) return null;
  const title = getMetricTitle(getProfile(profileId), metric);
  return (
    <Pressable
      accessibilityHint="Opens the report"
      onPress={() => router.push(`/report/${set.id}?metric=${metric}`)}
    >
      <Card style={styles.card}>
        <Column isFlexible justify="space-between" gap={SPACING.sm} style={styles.text}>
          <Column gap={SPACING.xs}>
            <Text preset="overline">Focus for today</Text>
            <Text preset="title2" style={styles.advice}>
              {cue}
            </Text>
            <Text preset="caption">{`${name} · ${formatRelativeDate(set.localDate, today)}`}</Text>
          </Column>
          <StatusBadge status="flagged" label={values ? `${title} ${values}` : title} />
        </Column>
        {!isLargeText && (
          <CompactOverlay
            setId={set.id}
            metric={metric}
            width={overlayWidth}
            height={OVERLAY_HEIGHT}
          />
        )}
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  text: { alignSelf: 'stretch', paddingVertical: SPACING.md },
  advice: { marginTop: SPACING.xs },
});
