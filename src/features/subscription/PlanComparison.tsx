import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_ANALYSES_PER_MONTH } from '@/domain/allowance';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { ListCard } from '@/ui/layout/Card';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';

const SHARED_FEATURES = ['Filming and logging', 'Recordings and history'];
const MAX_CELL_SCALE = 1.2;

interface PlanFeatureRowProps {
  title: string;
  /** Accessibility label of the whole row. */
  description?: string;
  free: ReactNode;
  pro: ReactNode;
}

function PlanFeatureRow({ title, description, free, pro }: PlanFeatureRowProps): ReactNode {
  return (
    <Row accessible aria-hidden={!description} aria-label={description} style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.freeCell}>{free}</View>
      <View style={styles.proCell}>{pro}</View>
    </Row>
  );
}

export function PlanComparison(): ReactNode {
  return (
    <ListCard>
      <PlanFeatureRow
        title=""
        free={
          <Text preset="overline" maxFontScale={MAX_CELL_SCALE}>
            Free
          </Text>
        }
        pro={
          <Text preset="overline" color="accent" maxFontScale={MAX_CELL_SCALE}>
            Pro
          </Text>
        }
      />
      <PlanFeatureRow
        title="Analyses a month"
        description={`Analyses a month: ${FREE_ANALYSES_PER_MONTH} free, no limit with Pro`}
        free={<Text preset="numeralS">{FREE_ANALYSES_PER_MONTH}</Text>}
        pro={
          <Text preset="label" color="accent" maxFontScale={MAX_CELL_SCALE}>
            No limit
          </Text>
        }
      />
      {SHARED_FEATURES.map((title) => (
        <PlanFeatureRow
          key={title}
          title={title}
          description={`${title}: free and with Pro`}
          free={<Icon icon={Check} size={18} />}
          pro={<Icon icon={Check} size={18} color="accent" />}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  title: { flex: 1 },
  freeCell: { width: 52, alignItems: 'center' },
  proCell: { width: 70, alignItems: 'center' },
});
