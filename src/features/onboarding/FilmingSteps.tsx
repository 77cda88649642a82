import Flag from 'lucide-react-native/icons/flag';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { TickRuler } from '@/ui/content/TickRuler';
import { NoticeRow } from '@/ui/feedback/NoticeRow';
import { Column, Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';

const STEPS = [
  { icon: Video, iconColor: 'accent', title: 'Film a set', message: 'from 3 metres' },
  { icon: ScanLine, iconColor: 'accent', title: 'Compare', message: 'best and worst rep' },
  { icon: Flag, iconColor: 'flagged', title: 'Get one cue', message: 'for your next set' },
] as const;

/** Says what filming gives the lifter. */
export function FilmingSteps(): ReactNode {
  if (useTheme().isLargeText) {
    return (
      <Column gap={SPACING.sm} style={styles.steps}>
        {STEPS.map((step) => (
          <NoticeRow key={step.title} {...step} />
        ))}
      </Column>
    );
  }
  return (
    <Row align="flex-start" gap={SPACING.md} style={styles.steps}>
      {STEPS.map(({ icon, iconColor, title, message }, index) => (
        <Column key={title} accessible style={styles.step}>
          <Row gap={SPACING.sm} style={styles.iconRow}>
            <Icon icon={icon} size={22} color={iconColor} />
            {index < STEPS.length - 1 && (
              <View style={styles.ruler}>
                <TickRuler intervalCount={9} height={14} progress={0} />
              </View>
            )}
          </Row>
          <Text preset="label">{title}</Text>
          <Text preset="caption">{message}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { marginBottom: SPACING.xs },
  step: { flexGrow: 1, flexShrink: 1 },
  iconRow: { marginBottom: SPACING.sm },
  ruler: { flex: 1 },
});
