import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SKIP_REASON_LABELS } from '@/logImport/labels';
import type { SkippedLine } from '@/logImport/sourceLog';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { formatCount } from '@/ui/format/formatCount';
import { CardSlice } from '@/ui/layout/CardSlice';
import { NavigationBar } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Column } from '@/ui/layout/Stack';
import { GUTTER, SPACING } from '@/ui/theme/tokens';

export function SkippedLineList({
  lines,
  onBack,
}: {
  lines: SkippedLine[];
  onBack(): void;
}): ReactNode {
  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationBar
          title={`${formatCount(lines.length, 'line')} skipped`}
          onLeadingPress={onBack}
        />
      }
      footer={<Button label="Done" onPress={onBack} />}
    >
      <FlatList
        data={lines}
        keyExtractor={({ lineNumber }) => String(lineNumber)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.introduction}>
            To bring one in, correct it in the other app and import again. Only what is new is
            added.
          </Text>
        }
        renderItem={({ item: { lineNumber, reason, excerpt }, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === lines.length - 1}>
            <Column accessible gap={2} style={styles.row}>
              <Text preset="overline">Line {lineNumber}</Text>
              <Text preset="label">{SKIP_REASON_LABELS[reason]}</Text>
              <Text preset="caption">{excerpt}</Text>
            </Column>
          </CardSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xxl },
  introduction: { marginTop: SPACING.xs, marginBottom: SPACING.lg },
  row: { paddingVertical: SPACING.md },
});
