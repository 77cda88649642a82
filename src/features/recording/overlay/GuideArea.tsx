import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAnalysisSetup, type FilmingSetup } from '@/domain/filmingSetup';
import type { Size } from '@/math/size';
import { GuideFigure } from '@/ui/figure/GuideFigure';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { RecordingState } from '../controller/recordingState';
import { Countdown } from './Countdown';
import { FadeView } from './FadeView';

const MAX_COUNTDOWN_SIZE = 320;

interface GuideAreaProps {
  setup: FilmingSetup;
  state: RecordingState;
  isGuideVisible: boolean;
}

export function isGuideNeeded({ phase, framing, hasRep }: RecordingState): boolean {
  if (phase === 'lifting') return !hasRep && framing !== null && framing.state !== 'inFrame';
  return phase === 'idle' || phase === 'starting' || phase === 'positioning';
}

/** Fills the space between the banner and the controls, so that neither covers a lying figure. */
export function GuideArea({ setup, state, isGuideVisible }: GuideAreaProps): ReactNode {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  const color = state.framing?.state === 'inFrame' ? colors.accent : colors.primary;
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another can report 0.
        if (layout.height < 1) return;
        setSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
      }}
      style={styles.area}
    >
      {size && (
        <FadeView isVisible={isGuideVisible} style={styles.layer}>
          <GuideFigure {...getAnalysisSetup(setup)} {...size} color={color} />
        </FadeView>
      )}
      {state.countdownSec !== null && (
        <View style={styles.layer}>
          <Countdown
            seconds={state.countdownSec}
            size={Math.min(MAX_COUNTDOWN_SIZE, size?.width ?? Infinity, size?.height ?? Infinity)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch', marginVertical: SPACING.md, pointerEvents: 'none' },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
