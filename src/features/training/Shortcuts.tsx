import { router } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/controls/Button';
import { Row } from '@/ui/layout/Stack';
import { CARD_GAP, SPACING } from '@/ui/theme/tokens';
import { LogSetButton } from './LogSetButton';

export function Shortcuts({ hasLogButton }: { hasLogButton: boolean }): ReactNode {
  return (
    <Row canWrap gap={CARD_GAP}>
      {hasLogButton && <LogSetButton variant="surface" style={styles.button} />}
      <Button
        isSmall
        label="Analyse a video"
        icon={Clapperboard}
        variant="surface"
        onPress={() => router.push('/import')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minHeight: 52, paddingHorizontal: SPACING.sm },
});
