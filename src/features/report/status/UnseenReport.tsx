import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CAMERA_ANGLE_PHRASES } from '@/exercises/labels';
import { getProfile } from '@/exercises/profiles/catalog';
import { composeText, emphasize } from '@/reportText/richText';
import { getUnseenCause, type UnseenCode } from '@/reportText/unseenCause';
import { Icon, type Glyph } from '@/ui/content/Icon';
import { StyledText } from '@/ui/content/StyledText';
import { Text } from '@/ui/content/Text';
import { TripodGlyph } from '@/ui/content/TripodGlyph';
import { VideoThumbnail } from '@/ui/content/VideoThumbnail';
import { Button } from '@/ui/controls/Button';
import type { Tip } from '@/ui/feedback/MessageView';
import { StillFigure } from '@/ui/figure/StillFigure';
import { Card, ListCard } from '@/ui/layout/Card';
import { Screen } from '@/ui/layout/Screen';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Column, Row } from '@/ui/layout/Stack';
import { CARD_GAP, GUTTER, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { FilmedSet } from '../filmedSet';
import { LeaveButton } from '../LeaveButton';
import { ReportHeader } from '../ReportHeader';
import { VideoSection } from '../video/VideoSection';
import { AnalyzeButton } from './AnalyzeButton';

const PICTURE_ASPECT_RATIO = 1.2;

const IN_FRAME_TIP = { icon: Scan, text: 'Wait for “In frame” before you record' };
const LIGHT_TIP = { icon: Sun, text: 'Light on you, not behind you' };
const STEADY_TIP = { icon: TripodGlyph, text: 'Rest the phone on something firm' };
const CLEAR_VIEW_TIP = { icon: Users, text: 'Nothing between you and the phone' };

const ADVICE: Record<UnseenCode, { goal: string; tips: Tip[] }> = {
  cameraAngle: { goal: 'In full view', tips: [STEADY_TIP, IN_FRAME_TIP] },
  hiddenBodyPart: { goal: 'Head to feet', tips: [CLEAR_VIEW_TIP, IN_FRAME_TIP] },
  cameraMovement: { goal: 'Phone still', tips: [STEADY_TIP, IN_FRAME_TIP] },
  unsteadyTracking: { goal: 'In clear view', tips: [LIGHT_TIP, CLEAR_VIEW_TIP] },
};

interface PictureProps {
  title: string;
  caption: string;
  icon: Glyph;
  color: 'flagged' | 'accent';
  height: number;
  children: ReactNode;
}

function Picture({ title, caption, icon, color, height, children }: PictureProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card accessible aria-label={`${title}: ${caption}`} style={styles.picture}>
      <Column align="center" justify="center" style={{ height }}>
        {children}
      </Column>
      <View style={[styles.pictureTitle, { backgroundColor: colors.background }]}>
        <Text preset="captionStrong" maxFontScale={1.3}>
          {title}
        </Text>
      </View>
      <Row
        gap={6}
        justify="center"
        style={[styles.pictureCaption, { backgroundColor: colors[`${color}Surface`] }]}
      >
        <Icon icon={icon} size={14} color={color} strokeWidth={2.5} />
        <Text preset="captionStrong" color={color} maxFontScale={1.3}>
          {caption}
        </Text>
      </Row>
    </Card>
  );
}

/** A set with too little measured is neither clean nor flagged. The advice follows the cause. */
export function UnseenReport({
  filmedSet,
  onCorrect,
}: {
  filmedSet: FilmedSet;
  onCorrect(): void;
}): ReactNode {
  const { set, setup, report, videoUri, isInActiveSession } = filmedSet;
  const { code, label, sentence, suggestedAngle } = getUnseenCause(report, setup);
  const { goal, tips } = ADVICE[code];
  const angleTip = {
    icon: MoveHorizontal,
    text: `Film from ${CAMERA_ANGLE_PHRASES[suggestedAngle]}, 3 m away`,
  };
  const framingNote = getProfile(setup.profileId).framingNotes[suggestedAngle];
  const noteTips = framingNote ? [{ icon: Info, text: framingNote }] : [];
  const width = (useWindowDimensions().width - 2 * GUTTER - CARD_GAP) / 2;
  const height = Math.round(width * PICTURE_ASPECT_RATIO);
  const params = { exerciseId: set.exerciseId, cameraAngle: suggestedAngle };
  return (
    <Screen
      header={<ReportHeader filmedSet={filmedSet} />}
      footer={
        isInActiveSession ? (
          <Button
            label="Film next set"
            icon={Video}
            onPress={() => router.replace({ pathname: '/framing', params })}
          />
        ) : (
          <LeaveButton filmedSet={filmedSet} />
        )
      }
    >
      <Column gap={SPACING.xs}>
        <Text preset="title2" role="heading">
          We couldn’t see this set
        </Text>
        <Text color="textSecondary">{sentence}</Text>
      </Column>
      <Row align="stretch" gap={CARD_GAP} style={styles.pictures}>
        <Picture title="This set" caption={label} icon={EyeOff} color="flagged" height={height}>
          {videoUri === null ? (
            <Icon icon={EyeOff} size={40} color="outline" strokeWidth={1.5} />
          ) : (
            <VideoThumbnail
              uri={videoUri}
              timeMs={report?.reps[0]?.bottomMs ?? (set.videoDurationMs ?? 0) / 2}
              contentFit="contain"
            />
          )}
        </Picture>
        <Picture title="Next time" caption={goal} icon={Check} color="accent" height={height}>
          <Column style={styles.figure}>
            <StillFigure
              width={width}
              height={height - SPACING.xxxl}
              profileId={setup.profileId}
              progress={0}
              variant="outline"
              floor="none"
              padding={SPACING.md}
            />
          </Column>
        </Picture>
      </Row>
      <SectionHeader title="Film it like this" />
      <ListCard>
        {[angleTip, ...noteTips, ...tips].map(({ icon, text }) => (
          <Row key={text} gap={14} style={styles.tip}>
            <Icon icon={icon} color="textSecondary" />
            <Text preset="label">{text}</Text>
          </Row>
        ))}
      </ListCard>
      <Row justify="center" gap={6} style={styles.note}>
        <Icon icon={Info} size={14} color="textSecondary" />
        <StyledText
          preset="caption"
          text={composeText`${emphasize('No analysis used.')} Your set is still logged.`}
        />
      </Row>
      <AnalyzeButton
        label="Retry analysis"
        limitLabel="No analyses left: see Pro"
        icon={RotateCw}
        variant="tonal"
        onPress={onCorrect}
      />
      {videoUri !== null && <VideoSection filmedSet={filmedSet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pictures: { marginTop: SPACING.md },
  picture: { flex: 1, padding: 0 },
  pictureTitle: {
    position: 'absolute',
    top: CARD_GAP,
    left: CARD_GAP,
    paddingHorizontal: CARD_GAP,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
  pictureCaption: { flexGrow: 1, paddingHorizontal: SPACING.sm, paddingVertical: CARD_GAP },
  figure: { marginTop: SPACING.xxxl },
  tip: { paddingVertical: 14 },
  note: { marginVertical: SPACING.lg },
});
