import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { Card } from '@/ui/layout/Card';
import { SPACING } from '@/ui/theme/tokens';

interface NoMatchesProps {
  /** The trimmed query. */
  name: string;
  /** Undefined when no filter hides a match. */
  onClearFilters?(): void;
  onCreate?(): void;
}

export function NoMatches({ name, onClearFilters, onCreate }: NoMatchesProps): ReactNode {
  const advice = onCreate ? 'Check the spelling, or add it as your own.' : 'Try another name.';
  return (
    <Card style={styles.card}>
      <Text preset="title2" role="heading">
        {name === '' ? 'No exercises here' : `No match for “${name}”`}
      </Text>
      <Text color="textSecondary" style={styles.message}>
        {onClearFilters ? 'There are matches without your filters.' : advice}
      </Text>
      {onClearFilters && (
        <Button isSmall label="Clear filters" variant="tonal" onPress={onClearFilters} />
      )}
      {onCreate && name !== '' && (
        <Button isSmall label={`Create “${name}”`} icon={Plus} onPress={onCreate} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginTop: SPACING.lg },
  message: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});
