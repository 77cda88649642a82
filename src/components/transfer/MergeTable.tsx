import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/content/Text';
import { ListCard } from '@/ui/layout/Card';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import {
  BACKUP_PARTS,
  type BackupPart,
  type BackupSummary,
  type MergeOutcome,
} from '@/useCases/transfer/inspectBackup';

export const PART_NOUNS: Record<BackupPart, string> = {
  sets: 'set',
  workouts: 'workout',
  reports: 'report',
  videos: 'video',
  routines: 'routine',
  exercises: 'exercise',
};
const PART_TITLES: Record<BackupPart, string> = {
  sets: 'Sets',
  workouts: 'Workouts',
  reports: 'Reports',
  videos: 'Videos',
  routines: 'Routines',
  exercises: 'Exercises',
};
const OUTCOME_TITLES: Record<MergeOutcome, string> = {
  added: 'Added',
  updated: 'Updated',
  unchanged: 'Left alone',
};
const OUTCOMES = ['added', 'updated', 'unchanged'] as const;
/** Four columns share the width of a small phone. */
const MAX_FONT_SCALE = 1.2;

/** Counts what a restore adds, updates and leaves alone. It omits what the backup lacks. */
export function MergeTable({ counts }: Pick<BackupSummary, 'counts'>): ReactNode {
  const parts = BACKUP_PARTS.filter((part) =>
    OUTCOMES.some((outcome) => counts[part][outcome] > 0),
  );
  if (parts.length === 0) return null;
  return (
    <ListCard style={styles.card}>
      <Row aria-hidden style={styles.row}>
        <Text style={styles.title} />
        {OUTCOMES.map((outcome) => (
          <Text key={outcome} preset="caption" align="right" maxFontScale={1} style={styles.cell}>
            {OUTCOME_TITLES[outcome]}
          </Text>
        ))}
      </Row>
      {parts.map((part) => (
        <Row
          key={part}
          accessible
          aria-label={`${PART_TITLES[part]}: ${OUTCOMES.map((outcome) => `${counts[part][outcome]} ${OUTCOME_TITLES[outcome].toLowerCase()}`).join(', ')}`}
          style={styles.row}
        >
          <Text preset="label" maxFontScale={MAX_FONT_SCALE} style={styles.title}>
            {PART_TITLES[part]}
          </Text>
          {OUTCOMES.map((outcome) => (
            <Text
              key={outcome}
              preset="numeralS"
              align="right"
              color={
                counts[part][outcome] > 0 && outcome !== 'unchanged' ? 'accent' : 'textSecondary'
              }
              maxFontScale={1}
              style={styles.cell}
            >
              {counts[part][outcome].toLocaleString('en-GB')}
            </Text>
          ))}
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
  row: { minHeight: 46, paddingVertical: SPACING.xs },
  title: { flex: 1.2 },
  cell: { flex: 1 },
});
