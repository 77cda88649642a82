import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Video from 'lucide-react-native/icons/video';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Row } from '@/ui/layout/Stack';
import type { ColorName } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import type { BannerContent, BannerKind } from './bannerContent';

export const FULL_BANNER_HEIGHT = 132;
const FULL_TITLE_SIZE = 64;
/** Upper estimate of the display font's mean advance, in ems. */
const CHARACTER_WIDTH_EM = 0.43;
const ICON_SIZE_EM = 0.7;
const ICON_GAP_EM = 0.16;

const BANNER_STYLES: Record<BannerKind, { icon: Glyph; fill: ColorName }> = {
  noPerson: { icon: PersonStanding, fill: 'primary' },
  cutOff: { icon: TriangleAlert, fill: 'flagged' },
  inFrame: { icon: Check, fill: 'accent' },
  go: { icon: ArrowUp, fill: 'accent' },
  cue: { icon: AudioLines, fill: 'primary' },
  wrongAngle: { icon: RotateCw, fill: 'flagged' },
  unsteady: { icon: Vibrate, fill: 'flagged' },
  noTracking: { icon: Video, fill: 'flagged' },
};

interface CameraBannerProps {
  content: BannerContent;
  width: number;
  height: number;
}

/** The title is as large as its space allows, to be read from 3 m. */
export function CameraBanner({ content, width, height }: CameraBannerProps): ReactNode {
  const { kind, title, detail } = content;
  const { colors } = useTheme();
  const { icon, fill } = BANNER_STYLES[kind];
  const scale = height / FULL_BANNER_HEIGHT;
  const widthEm = title.length * CHARACTER_WIDTH_EM + ICON_SIZE_EM + ICON_GAP_EM;
  const fontSize = Math.min(FULL_TITLE_SIZE * scale, (width - 2 * SPACING.md) / widthEm);

  useEffect(() => {
    // CueOutput speaks the cue, subject to isVoiceCueEnabled.
    if (kind !== 'cue') AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
  }, [kind, title, detail]);

  return (
    <View
      accessible
      style={[
        styles.banner,
        { width, minHeight: height, borderRadius: 28 * scale, backgroundColor: colors[fill] },
      ]}
    >
      <Row gap={fontSize * ICON_GAP_EM}>
        <Icon icon={icon} size={fontSize * ICON_SIZE_EM} strokeWidth={3} color="onPrimary" />
        <Text
          preset="banner"
          color="onPrimary"
          numberOfLines={1}
          style={{ fontSize, lineHeight: fontSize * 1.2, letterSpacing: fontSize * -0.023 }}
        >
          {title}
        </Text>
      </Row>
      <Text
        preset={scale < 1 ? 'labelStrong' : 'headline'}
        color="onPrimary"
        align="center"
        maxFontScale={1.3}
      >
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
