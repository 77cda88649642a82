import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { IconButton } from '@/ui/controls/Button';
import { ChipSelector, type Option } from '@/ui/controls/Chip';
import { Demonstration } from '@/ui/figure/Demonstration';
import { Row } from '@/ui/layout/Stack';
import { GUTTER, SPACING } from '@/ui/theme/tokens';

export function DemonstrationPanel({ exercise }: { exercise: AnalysisProfile }): ReactNode {
  const { width, height } = useWindowDimensions();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [faultIndex, setFaultIndex] = useState<number | null>(null);
  const faultOptions: Option<number | null>[] = [
    { value: null, label: 'No fault' },
    ...exercise.faults.map(({ label }, index) => ({ value: index, label, icon: Flag })),
  ];

  return (
    <>
      <View style={styles.stage}>
        <Demonstration
          profileId={exercise.id}
          faultIndex={faultIndex}
          isPaused={isPaused}
          width={width}
          height={Math.round(height * 0.385)}
        />
        <Row aria-hidden gap={5} style={styles.hint}>
          <Icon icon={Rotate3d} size={16} color="textSecondary" />
          <Text preset="caption" maxFontScale={1.2}>
            Drag to rotate
          </Text>
        </Row>
        <IconButton
          label={isPaused ? 'Play demonstration' : 'Pause demonstration'}
          icon={isPaused ? Play : Pause}
          onPress={() => setIsPaused(!isPaused)}
          style={styles.pauseButton}
        />
      </View>
      <ChipSelector
        label="Common faults"
        options={faultOptions}
        value={faultIndex}
        onChange={setFaultIndex}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { marginHorizontal: -GUTTER, marginBottom: SPACING.xs },
  hint: { position: 'absolute', left: GUTTER, top: 0, pointerEvents: 'none' },
  pauseButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.sm },
});
