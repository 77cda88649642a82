import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_NAME_LENGTH } from '@/domain/log/setValues';
import { Icon } from '@/ui/content/Icon';
import { IconButton } from '@/ui/controls/Button';
import { ThemedTextInput } from '@/ui/controls/ThemedTextInput';
import { formatCount } from '@/ui/format/formatCount';
import { Row } from '@/ui/layout/Stack';
import { CARD_GAP, GUTTER, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

interface SearchFieldProps {
  query: string;
  exerciseCount: number;
  onChange(query: string): void;
}

export function SearchField({ query, exerciseCount, onChange }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap={CARD_GAP}
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <Icon icon={Search} size={19} color="textSecondary" />
      <ThemedTextInput
        label="Search exercises"
        preset="body"
        placeholder={`Search ${formatCount(exerciseCount, 'exercise')}`}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton label="Clear search" icon={X} variant="plain" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 48,
    marginHorizontal: GUTTER,
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  input: { flex: 1 },
});
