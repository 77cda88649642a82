import { useId, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { CameraAngle } from '@/exercises/identifiers';
import { CAMERA_ANGLE_LABELS, CAMERA_ANGLE_PHRASES } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getOfferedAngles } from '@/exercises/visibility';
import { toDegrees } from '@/math/angles';
import { getPolarPoint } from '@/math/polarPoint';
import type { Vector2 } from '@/math/vector';
import { Text } from '@/ui/content/Text';
import { StillFigure } from '@/ui/figure/StillFigure';
import { Card } from '@/ui/layout/Card';
import { OpacityGradient } from '@/ui/layout/OpacityGradient';
import { GUTTER, SPACING } from '@/ui/theme/tokens';
import { FONT_FAMILIES } from '@/ui/theme/typography';
import { useTheme } from '@/ui/theme/useTheme';

const WIDTH = 350;
const HEIGHT = 242;
const SIDE_DISTANCE = 146;
const CONE_LENGTH = 250;
const CONE_HALF_WIDTH = 76;
const VIEW_FROM_ABOVE = { yawDeg: 0, pitchDeg: 52 };

/** bearingsDeg are clockwise from the top of the diagram, where the lifter faces the bottom. */
const UPRIGHT_LAYOUT = {
  center: { x: 232, y: 84 },
  endDistance: 132,
  figureSize: 136,
  bearingsDeg: { side: 270, oblique: 225, front: 180, foot: 180 },
};
// The front of a lying lifter is the head of the bench.
const LYING_LAYOUT = {
  center: { x: 232, y: 121 },
  endDistance: 98,
  figureSize: 140,
  bearingsDeg: { side: 270, oblique: 225, front: 360, foot: 180 },
};

interface PhonePosition extends Vector2 {
  /** Direction from the phone to the lifter, clockwise from +x. */
  headingDeg: number;
  distance: number;
}

function getPhonePosition(layout: typeof UPRIGHT_LAYOUT, angle: CameraAngle): PhonePosition {
  const { center, endDistance, bearingsDeg } = layout;
  const { x } = getPolarPoint(center, SIDE_DISTANCE, bearingsDeg[angle]);
  const { y } = getPolarPoint(center, endDistance, bearingsDeg[angle]);
  const headingDeg = toDegrees(Math.atan2(center.y - y, center.x - x));
  return { x, y, headingDeg, distance: Math.hypot(center.x - x, center.y - y) };
}

const formatTransform = ({ x, y, headingDeg }: PhonePosition): string =>
  `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${headingDeg.toFixed(1)})`;

interface PhoneMarkerProps {
  position: PhonePosition;
  label: string;
  isSelected: boolean;
}

function PhoneMarker({ position, label, isSelected }: PhoneMarkerProps): ReactNode {
  const { colors } = useTheme();
  const isLabelOnRight = Math.abs(position.headingDeg) > 80;
  return (
    <>
      <Rect
        transform={formatTransform(position)}
        x={-5}
        y={-16}
        width={10}
        height={32}
        rx={4}
        fill={isSelected ? colors.accent : colors.surface}
        stroke={isSelected ? colors.accent : colors.outline}
        strokeWidth={1.5}
      />
      <SvgText
        x={position.x + (isLabelOnRight ? 26 : -18)}
        y={position.y + 4.5}
        textAnchor={isLabelOnRight ? 'start' : 'end'}
        fontFamily={isSelected ? FONT_FAMILIES.semibold : FONT_FAMILIES.regular}
        fontSize={13}
        fill={isSelected ? colors.accent : colors.textSecondary}
      >
        {label}
      </SvgText>
    </>
  );
}

interface FramingDiagramProps {
  exercise: AnalysisProfile;
  cameraAngle: CameraAngle;
}

export function FramingDiagram({ exercise, cameraAngle }: FramingDiagramProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const scale = Math.min(1.15, (useWindowDimensions().width - 2 * GUTTER) / WIDTH);
  const layout = exercise.isLying ? LYING_LAYOUT : UPRIGHT_LAYOUT;
  const { center, endDistance, figureSize } = layout;
  const phone = getPhonePosition(layout, cameraAngle);
  const arcStart = getPhonePosition(layout, exercise.isLying ? 'front' : 'side');
  const arcEnd = getPhonePosition(layout, 'foot');

  return (
    <Card
      accessible
      role="img"
      aria-label={`Film from ${CAMERA_ANGLE_PHRASES[cameraAngle]}, about 3 metres away.`}
      style={styles.card}
    >
      <View>
        <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <OpacityGradient
            id={gradientId}
            direction="right"
            color={colors.accent}
            startOpacity={0.42}
            endOpacity={0}
          />
          <Path
            d={`M${arcStart.x} ${arcStart.y}A${SIDE_DISTANCE} ${endDistance} 0 0 0 ${arcEnd.x} ${arcEnd.y}`}
            fill="none"
            stroke={colors.outline}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeDasharray="1 6"
          />
          <G transform={formatTransform(phone)}>
            <Path
              d={`M0 0L${CONE_LENGTH} ${-CONE_HALF_WIDTH}V${CONE_HALF_WIDTH}Z`}
              fill={`url(#${gradientId})`}
            />
            <Path d={`M14 0H${phone.distance - 48}`} stroke={colors.accent} strokeDasharray="3 4" />
          </G>
          {getOfferedAngles(exercise).map((angle) => (
            <PhoneMarker
              key={angle}
              position={getPhonePosition(layout, angle)}
              label={CAMERA_ANGLE_LABELS[angle]}
              isSelected={angle === cameraAngle}
            />
          ))}
        </Svg>
        <View
          style={{
            position: 'absolute',
            left: (center.x - figureSize / 2) * scale,
            top: (center.y - figureSize / 2) * scale,
          }}
        >
          <StillFigure
            profileId={exercise.id}
            progress={0}
            view={VIEW_FROM_ABOVE}
            width={figureSize * scale}
            height={figureSize * scale}
          />
        </View>
      </View>
      <View style={styles.caption}>
        <Text preset="overline" maxFontScale={1.2}>
          From above
        </Text>
      </View>
      <View style={styles.distance}>
        <Text preset="numeralS" maxFontScale={1.2}>
          3 m
        </Text>
        <Text preset="caption" maxFontScale={1.2}>
          away
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, alignItems: 'center' },
  caption: { position: 'absolute', left: SPACING.lg, top: 14 },
  distance: { position: 'absolute', left: SPACING.lg, bottom: SPACING.md },
});
