import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Session } from '@/domain/session';
import { Button } from '@/ui/controls/Button';
import { Column, Row } from '@/ui/layout/Stack';
import { CARD_GAP, GUTTER, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { SessionExercise } from '@/useCases/log/getActiveSession';
import { filmNextSet, logNextSet } from './nextSet';
import { RestTimer } from './RestTimer';

interface SessionPanelProps {
  entry: SessionExercise;
  restTimer: Session['restTimer'];
}

export function SessionPanel({ entry, restTimer }: SessionPanelProps): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return (
    <Column
      gap={SPACING.md}
      style={[
        styles.panel,
        { backgroundColor: colors.surface, borderColor: colors.divider, paddingBottom },
      ]}
    >
      {restTimer && <RestTimer timer={restTimer} />}
      <Row gap={CARD_GAP}>
        <Button
          label="Log set"
          variant="tonal"
          onPress={() => logNextSet(entry)}
          style={styles.logButton}
        />
        <Button
          label={`Film set ${entry.sets.length + 1}`}
          icon={Video}
          onPress={() => filmNextSet(entry)}
          style={styles.filmButton}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    // The border separates the panel from a card that scrolls under it. Its sides are off screen.
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  logButton: { flexGrow: 1 },
  filmButton: { flexGrow: 3, flexShrink: 1 },
});
