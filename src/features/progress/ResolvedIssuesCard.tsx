import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/components/hooks/useToday';
import { RESOLVING_SET_COUNT, type FormIssue } from '@/domain/progress/formIssue';
import type { Exercise } from '@/exercises/library/exercise';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Chevron, ListRow } from '@/ui/controls/ListRow';
import { Pressable } from '@/ui/controls/Pressable';
import { BottomSheet } from '@/ui/layout/BottomSheet';
import { Card, DividedList } from '@/ui/layout/Card';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import type { ProgressOverview } from '@/useCases/progress/progress';
import { getCheckName } from './formSeries';
import { describeIssue, IssueProgress } from './IssueProgress';

const PREVIEW_COUNT = 2;
const RULE_TEXT = `A flagged check is resolved after ${RESOLVING_SET_COUNT} sets in a row without that flag.`;

/** Returns "Back squat: trunk angle". */
function formatIssueName(
  { exerciseId, metric }: FormIssue,
  exercises: readonly Exercise[],
): string {
  const exercise = exercises.find(({ id }) => id === exerciseId);
  return `${exercise?.name}: ${getCheckName(metric, exercise?.profileId ?? null).toLowerCase()}`;
}

interface IssueListProps {
  title: string;
  issues: readonly FormIssue[];
  exercises: readonly Exercise[];
}

function IssueList({ title, issues, exercises }: IssueListProps): ReactNode {
  const today = useToday();
  if (issues.length === 0) return null;
  return (
    <View>
      <Text preset="overline" role="heading">
        {title}
      </Text>
      <DividedList>
        {issues.map((issue) => (
          <ListRow
            key={issue.id}
            title={formatIssueName(issue, exercises)}
            subtitle={describeIssue(issue, today)}
            trailing={<IssueProgress issue={issue} />}
          />
        ))}
      </DividedList>
    </View>
  );
}

export function ResolvedIssuesCard({ overview }: { overview: ProgressOverview }): ReactNode {
  const { exercises, resolvedIssues, openIssues } = overview;
  const [isOpen, setIsOpen] = useState(false);
  const hasIssues = resolvedIssues.length + openIssues.length > 0;
  const hiddenCount = resolvedIssues.length - PREVIEW_COUNT;
  const card = (
    <Card style={styles.fill}>
      <Text preset="overline" style={styles.title}>
        Checks resolved
      </Text>
      <Row justify="space-between" style={styles.count}>
        <Text preset="numeralL">{resolvedIssues.length}</Text>
        {hasIssues && <Chevron />}
      </Row>
      {resolvedIssues.length === 0 && <Text preset="caption">{RULE_TEXT}</Text>}
      {resolvedIssues.slice(0, PREVIEW_COUNT).map((issue) => (
        <Row key={issue.id} align="flex-start" gap={5} style={styles.issue}>
          <View style={styles.check}>
            <Icon icon={Check} size={13} strokeWidth={3} color="accent" />
          </View>
          <Text preset="caption">{formatIssueName(issue, exercises)}</Text>
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Text preset="caption" style={styles.more}>{`and ${hiddenCount} more`}</Text>
      )}
    </Card>
  );
  if (!hasIssues) return card;
  return (
    <>
      <Pressable onPress={() => setIsOpen(true)} style={styles.fill}>
        {card}
      </Pressable>
      <BottomSheet
        isVisible={isOpen}
        title="Flagged checks"
        message={`${RULE_TEXT} A new flag opens it again.`}
        onClose={() => setIsOpen(false)}
      >
        <IssueList title="Resolved" issues={resolvedIssues} exercises={exercises} />
        <IssueList title="Still open" issues={openIssues} exercises={exercises} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  // Keeps the title on one line on a small phone.
  title: { marginRight: -SPACING.sm },
  count: { marginVertical: SPACING.xs },
  issue: { marginBottom: 2 },
  check: { paddingTop: 3 },
  more: { marginLeft: 18 },
});
