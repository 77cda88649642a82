import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Star from 'lucide-react-native/icons/star';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Icon, type Glyph } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Stack';
import type { ColorName } from '../theme/colors';

const STATUS_STYLES = {
  ok: { icon: Check, label: 'OK', color: 'accent' },
  flagged: { icon: Flag, label: 'Flagged', color: 'flagged' },
  notVisible: { icon: EyeOff, label: 'Not visible', color: 'textSecondary' },
  notApplicable: { icon: Minus, label: 'Not applicable', color: 'textSecondary' },
  notCompared: { icon: Minus, label: 'Not compared', color: 'textSecondary' },
  checked: { icon: ScanLine, label: 'Checked', color: 'accent' },
  record: { icon: Trophy, label: 'Record', color: 'accent' },
  best: { icon: Star, label: 'Best', color: 'accent' },
  timing: { icon: Timer, label: 'Timing only', color: 'textSecondary' },
  reminder: { icon: Bookmark, label: 'Reminder', color: 'textSecondary' },
  logged: { icon: Check, label: 'Logged', color: 'textSecondary' },
  pending: { icon: Clock, label: 'Pending', color: 'textSecondary' },
  failed: { icon: TriangleAlert, label: 'Failed', color: 'danger' },
} satisfies Record<string, { icon: Glyph; label: string; color: ColorName }>;

export interface StatusBadgeProps {
  status: keyof typeof STATUS_STYLES;
  label?: string;
}

/** An icon and a word accompany the color, so that state is never color alone. */
export function StatusBadge({ status, label }: StatusBadgeProps): ReactNode {
  const { icon, label: defaultLabel, color } = STATUS_STYLES[status];
  return (
    <Row gap={5} style={{ maxWidth: '100%' }}>
      <Icon icon={icon} size={14} strokeWidth={2.5} color={color} />
      <Text preset="captionStrong" color={color} maxFontScale={1.5}>
        {label ?? defaultLabel}
      </Text>
    </Row>
  );
}
