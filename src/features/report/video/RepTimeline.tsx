import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Rep } from '@/analysis/setReport';
import { clamp } from '@/math/clamp';
import { Text } from '@/ui/content/Text';
import { getSliderProps } from '@/ui/controls/getSliderProps';
import { formatClockDuration } from '@/ui/format/formatDuration';
import { useMeasuredWidth } from '@/ui/hooks/useMeasuredWidth';
import { Row } from '@/ui/layout/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { Playback } from './usePlayback';
import { findRepAt, listSegments, toTimelineFraction, toTimeMs } from './videoTimeline';

/** The timeline renders at this interval of video time, and not at each of the player's updates. */
const RESOLUTION_MS = 100;
const DRAG_THRESHOLD = 6;
const DENSE_SEGMENT_COUNT = 12;
const ACCESSIBILITY_STEP_MS = 2000;

interface TimelineProps {
  reps: readonly Rep[];
  flaggedRepIndices: readonly number[];
  durationMs: number;
}

interface TimelineSliderProps extends TimelineProps {
  timeMs: number;
  /** The change of timeMs for one step of a screen reader. */
  stepMs: number;
  onSeek(timeMs: number): void;
}

/** Shows a video's position as one segment per rep, with the current rep and time. */
export function TimelineSlider({
  timeMs,
  stepMs,
  onSeek,
  reps,
  flaggedRepIndices,
  durationMs,
}: TimelineSliderProps): ReactNode {
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  const segments = listSegments(reps, durationMs);
  const position = toTimelineFraction(segments, timeMs) * segments.length;
  const rep = findRepAt(reps, timeMs);
  const positionText = `${rep ? `Rep ${rep.index + 1} · ` : ''}${formatClockDuration(timeMs)}`;

  const seekToPosition = ({ x }: { x: number }): void => onSeek(toTimeMs(segments, x / width));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
    .onUpdate(seekToPosition);
  const tap = Gesture.Tap().runOnJS(true).onStart(seekToPosition);

  function stepTime(direction: number): void {
    onSeek(clamp(timeMs + direction * stepMs, 0, durationMs));
  }

  return (
    <Row isFlexible gap={SPACING.md}>
      <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
        <View
          {...getSliderProps(stepTime)}
          aria-label="Video position"
          aria-valuemin={0}
          aria-valuemax={Math.round(durationMs / 1000)}
          aria-valuenow={Math.floor(timeMs / 1000)}
          aria-valuetext={positionText}
          collapsable={false}
          onLayout={onLayout}
          style={[styles.track, { gap: segments.length > DENSE_SEGMENT_COUNT ? 1 : 3 }]}
        >
          {segments.map(({ startMs }, index) => {
            const isFlagged = flaggedRepIndices.includes(index);
            const backgroundColor = isFlagged ? colors.flagged : colors.outline;
            return (
              <View
                key={startMs}
                style={[styles.segment, { backgroundColor, height: index === rep?.index ? 10 : 4 }]}
              >
                <View
                  style={{
                    width: `${100 * clamp(position - index, 0, 1)}%`,
                    backgroundColor: colors.textPrimary,
                    opacity: isFlagged ? 0.45 : 1,
                  }}
                />
              </View>
            );
          })}
        </View>
      </GestureDetector>
      <Text
        aria-hidden
        preset="captionStrong"
        align="right"
        maxFontScale={1.3}
        style={[styles.time, reps.length > 0 && styles.repTime]}
      >
        {positionText}
      </Text>
    </Row>
  );
}

export function RepTimeline({
  playback,
  ...props
}: TimelineProps & { playback: Playback }): ReactNode {
  const timeMs = useSyncExternalStore(
    playback.subscribeToTime,
    () => Math.round(playback.getTimeMs() / RESOLUTION_MS) * RESOLUTION_MS,
  );
  return (
    <TimelineSlider
      {...props}
      timeMs={timeMs}
      stepMs={ACCESSIBILITY_STEP_MS}
      onSeek={playback.seek}
    />
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  segment: { flex: 1, flexDirection: 'row', borderRadius: 3, overflow: 'hidden' },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  // Wide enough for "Rep 10 · 0:00", so that the track keeps its width as the text changes.
  repTime: { minWidth: 88 },
});
