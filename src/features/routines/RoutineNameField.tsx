import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/domain/log/setValues';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { ThemedTextInput } from '@/ui/controls/ThemedTextInput';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';

const ICON_SIZE = 18;

interface RoutineNameFieldProps {
  name: string;
  error: string | null;
  /** Shown under the name. */
  summary: string;
  onChange(name: string): void;
}

/** The routine's name as an editable title. */
export function RoutineNameField({
  name,
  error,
  summary,
  onChange,
}: RoutineNameFieldProps): ReactNode {
  return (
    <Column style={styles.field}>
      <Row>
        <ThemedTextInput
          label="Routine name"
          preset="title1"
          placeholder="Routine name"
          aria-invalid={error !== null}
          value={name}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={onChange}
          style={styles.input}
        />
        <View style={styles.icon}>
          <Icon icon={Pencil} size={ICON_SIZE} color="textSecondary" />
        </View>
      </Row>
      {error === null ? (
        <Text preset="caption">{summary}</Text>
      ) : (
        <Text role="alert" preset="captionStrong" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: SPACING.md },
  // The input extends under the icon, so that a tap on the icon focuses it.
  input: { flex: 1, paddingRight: ICON_SIZE + SPACING.xxl },
  icon: { position: 'absolute', right: SPACING.sm, pointerEvents: 'none' },
});
