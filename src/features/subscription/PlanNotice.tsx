import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPlanText } from '@/components/planText';
import type { PlanStatus } from '@/domain/entitlement';
import type { Glyph } from '@/ui/content/Icon';
import { NoticeRow } from '@/ui/feedback/NoticeRow';
import { Card } from '@/ui/layout/Card';
import type { ColorName } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/tokens';

const WARNING = { icon: TriangleAlert, iconColor: 'flagged' } as const;
const ICONS: Record<Exclude<PlanStatus['kind'], 'free'>, { icon: Glyph; iconColor?: ColorName }> = {
  pending: { icon: Clock },
  automatic: { icon: CalendarCheck, iconColor: 'accent' },
  cancelled: { icon: CalendarX },
  ended: { icon: CalendarX },
  paymentFailed: WARNING,
  unconfirmed: WARNING,
  lapsed: WARNING,
};

export function PlanNotice({ status }: { status: PlanStatus }): ReactNode {
  const text = getPlanText(status);
  if (status.kind === 'free' || !text) return null;
  return (
    <Card style={styles.card}>
      <NoticeRow {...ICONS[status.kind]} title={text.summary} message={text.detail} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
});
