import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { METRICS, type CameraAngle } from '@/exercises/identifiers';
import { getMetricTitle } from '@/exercises/labels';
import type { AnalysisProfile } from '@/exercises/profiles/profile';
import { getMetricVisibility } from '@/exercises/visibility';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { NoticeRow } from '@/ui/feedback/NoticeRow';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';

interface AngleVisibilityProps {
  exercise: AnalysisProfile;
  cameraAngle: CameraAngle;
}

export function AngleVisibility({ exercise, cameraAngle }: AngleVisibilityProps): ReactNode {
  const visibilities = METRICS.map((metric) => ({
    title: getMetricTitle(exercise, metric),
    ...getMetricVisibility(exercise, metric, cameraAngle),
  }));
  const visibleMetrics = visibilities.filter((entry) => entry.state === 'visible');
  const hiddenMetrics = visibilities.filter((entry) => entry.state === 'notVisible');
  const metricCount = visibleMetrics.length + hiddenMetrics.length;

  return (
    <>
      {visibleMetrics.length > 0 && (
        <Column aria-label="This angle can see" role="group">
          <SectionHeader
            title="This angle can see"
            detail={`${visibleMetrics.length} of ${metricCount}`}
            style={styles.header}
          />
          <Row canWrap style={styles.visibleMetrics}>
            {visibleMetrics.map(({ title }) => (
              <Row key={title} gap={5}>
                <Icon icon={Check} size={15} strokeWidth={2.5} color="accent" />
                <Text>{title}</Text>
              </Row>
            ))}
          </Row>
        </Column>
      )}
      {hiddenMetrics.length > 0 && (
        <Column aria-label="It cannot see" role="group">
          <SectionHeader
            title="It cannot see"
            detail={`${hiddenMetrics.length} of ${metricCount}`}
            style={styles.header}
          />
          <Column gap={SPACING.sm}>
            {hiddenMetrics.map(({ title, reason }) => (
              <NoticeRow
                key={title}
                icon={EyeOff}
                iconColor="textSecondary"
                title={title}
                message={reason}
              />
            ))}
          </Column>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 18 },
  visibleMetrics: { columnGap: SPACING.lg, rowGap: 6 },
});
