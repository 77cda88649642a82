import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SKIP_REASON_LABELS } from '@/logImport/labels';
import type { SkippedLine, SkipReason } from '@/logImport/sourceLog';
import { Icon, type Glyph } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Chevron } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { formatCount, selectPlural } from '@/ui/format/formatCount';
import { ListCard } from '@/ui/layout/Card';
import { Column, Row } from '@/ui/layout/Stack';
import type { ColorName } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { ImportReview } from '@/useCases/logImport/reviewImport';
import type { ReviewPage } from '../transferStep';

const ICON_SIZE = 18;
const EXAMPLE_MATCH_COUNT = 2;
const EXAMPLE_NAME_COUNT = 3;

interface FindingProps {
  icon: Glyph;
  iconColor?: ColorName;
  title: string;
  action?: { label: string; onPress(): void };
  children: ReactNode;
}

function Finding({ icon, iconColor = 'accent', title, action, children }: FindingProps): ReactNode {
  const { isLargeText } = useTheme();
  const content = (
    <>
      <Row gap={SPACING.sm}>
        <Icon icon={icon} size={ICON_SIZE} color={iconColor} />
        <Text preset="label" style={styles.flexible}>
          {title}
        </Text>
        {action && !isLargeText && <Text preset="caption">{action.label}</Text>}
        {action && <Chevron />}
      </Row>
      <Column gap={SPACING.xs} style={styles.details}>
        {children}
      </Column>
    </>
  );
  if (!action) return <Column style={styles.finding}>{content}</Column>;
  return (
    <Pressable onPress={action.onPress} style={styles.finding}>
      {content}
    </Pressable>
  );
}

function countReasons(skippedLines: SkippedLine[]): [SkipReason, number][] {
  const counts = new Map<SkipReason, number>();
  for (const { reason } of skippedLines) counts.set(reason, (counts.get(reason) ?? 0) + 1);
  return [...counts].sort((first, second) => second[1] - first[1]);
}

function describeStoredWorkouts({ extendedWorkoutCount: count }: ImportReview): string {
  if (count === 0) return 'Not imported again, and left as you have them.';
  return `${count.toLocaleString('en-GB')} ${selectPlural(count, 'gains', 'gain')} new sets. The sets you have stay as they are.`;
}

export function ImportFindings({
  review,
  onOpen,
}: {
  review: ImportReview;
  onOpen(page: ReviewPage): void;
}): ReactNode {
  const { skippedLines } = review.log;
  const matched = review.matches.filter(({ isNew }) => !isNew);
  const newNames = review.matches.filter(({ isNew }) => isNew).map(({ label }) => label);
  const storedCount = review.existingWorkoutCount + review.extendedWorkoutCount;
  const moreNameCount = newNames.length - EXAMPLE_NAME_COUNT;
  return (
    <ListCard>
      {storedCount > 0 && (
        <Finding icon={CheckCheck} title={`${formatCount(storedCount, 'workout')} already here`}>
          <Text preset="caption">{describeStoredWorkouts(review)}</Text>
        </Finding>
      )}
      {matched.length > 0 && (
        <Finding
          icon={Check}
          title={`${matched.length} matched`}
          action={{ label: 'Review', onPress: () => onOpen('matched') }}
        >
          {matched.slice(0, EXAMPLE_MATCH_COUNT).map(({ source, label, exercise }) => (
            <Text key={source.key} preset="caption">
              {`${label} → `}
              <Text preset="caption" color="textPrimary">
                {exercise.name}
              </Text>
            </Text>
          ))}
        </Finding>
      )}
      {newNames.length > 0 && (
        <Finding
          icon={Plus}
          title={formatCount(newNames.length, 'new exercise')}
          action={{ label: 'Review', onPress: () => onOpen('new') }}
        >
          <Text preset="caption">
            {newNames.slice(0, EXAMPLE_NAME_COUNT).join(', ')}
            {moreNameCount > 0 && ` and ${moreNameCount} more`}
          </Text>
        </Finding>
      )}
      {skippedLines.length > 0 && (
        <Finding
          icon={TriangleAlert}
          iconColor="flagged"
          title={`${formatCount(skippedLines.length, 'line')} skipped`}
          action={{ label: 'See all', onPress: () => onOpen('skipped') }}
        >
          {countReasons(skippedLines).map(([reason, count]) => (
            <Row key={reason} align="flex-start" gap={SPACING.sm}>
              <Text preset="caption" style={styles.flexible}>
                {SKIP_REASON_LABELS[reason]}
              </Text>
              <Text preset="captionStrong">{count.toLocaleString('en-GB')}</Text>
            </Row>
          ))}
        </Finding>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  finding: { gap: 6, paddingVertical: SPACING.lg },
  flexible: { flex: 1 },
  details: { marginLeft: ICON_SIZE + SPACING.sm },
});
