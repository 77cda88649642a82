import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Exercise } from '@/exercises/exercise';
import { METRICS, type CameraAngle } from '@/exercises/identifiers';
import { getMetricTitle } from '@/exercises/labels';
import { getMetricVisibility } from '@/exercises/visibility';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { NoticeRow } from '@/ui/feedback/NoticeRow';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';

interface AngleVisibilityProps {
  exercise: Exercise;
  cameraAngle: CameraAngle;
}

export function AngleVisibility({ exercise, cameraAngle }: AngleVisibilityProps): ReactNode {
  const rows = METRICS.map((metric) => ({
    title: getMetricTitle(exercise, metric),
    ...getMetricVisibility(exercise, metric, cameraAngle),
  }));
  const visibleRows = rows.filter((row) => row.state === 'visible');
  const hiddenRows = rows.filter((row) => row.state === 'notVisible');
  const rowCount = visibleRows.length + hiddenRows.length;

  return (
    <>
      {visibleRows.length > 0 && (
        <Column aria-label="This angle can see" role="group">
          <SectionHeader
            title="This angle can see"
            detail={`${visibleRows.length} of ${rowCount}`}
            style={styles.header}
          />
          <Row canWrap style={styles.visibleRows}>
            {visibleRows.map(({ title }) => (
              <Row key={title} gap={5}>
                <Icon icon={Check} size={15} strokeWidth={2.5} color="accent" />
                <Text>{title}</Text>
              </Row>
            ))}
          </Row>
        </Column>
      )}
      {hiddenRows.length > 0 && (
        <Column aria-label="It cannot see" role="group">
          <SectionHeader
            title="It cannot see"
            detail={`${hiddenRows.length} of ${rowCount}`}
            style={styles.header}
          />
          <Column gap={SPACING.sm}>
            {hiddenRows.map(({ title, reason }) => (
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
  visibleRows: { columnGap: SPACING.lg, rowGap: 6 },
});
