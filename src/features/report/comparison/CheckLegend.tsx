import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { SetReport } from '@/analysis/setReport';
import { getMetricTitle } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import type { Size } from '@/math/size';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Column, Row } from '@/ui/layout/Stack';

const GROUPS = [
  { state: 'ok', title: 'Measured', icon: Check, iconColor: 'accent', color: 'textPrimary' },
  {
    state: 'notVisible',
    title: 'Not visible',
    icon: EyeOff,
    iconColor: 'textSecondary',
    color: 'textSecondary',
  },
] as const;

const ROW_HEIGHT = 23;
const GROUP_GAP = 8;

/** Room for two titles and eight metrics. */
export const CHECK_LEGEND_SIZE: Size = { width: 112, height: 10 * ROW_HEIGHT + GROUP_GAP };

interface CheckLegendProps {
  profile: AnalysisProfile;
  report: SetReport;
  style: StyleProp<ViewStyle>;
}

/** Lists what "matched" rests on. The Checks section says the same to a screen reader. */
export function CheckLegend({ profile, report, style }: CheckLegendProps): ReactNode {
  return (
    <Column aria-hidden gap={GROUP_GAP} style={style}>
      {GROUPS.map(({ state, title, icon, iconColor, color }) => {
        const results = report.metrics.filter((result) => result.state === state);
        if (results.length === 0) return null;
        return (
          <Column key={state}>
            <Row style={{ height: ROW_HEIGHT }}>
              <Text preset="overline">{title}</Text>
            </Row>
            {results.map(({ metric }) => (
              <Row key={metric} gap={6} style={{ height: ROW_HEIGHT }}>
                <Icon icon={icon} size={14} color={iconColor} strokeWidth={2.25} />
                <Text preset="caption" color={color}>
                  {getMetricTitle(profile, metric)}
                </Text>
              </Row>
            ))}
          </Column>
        );
      })}
    </Column>
  );
}
