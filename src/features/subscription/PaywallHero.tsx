import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useSettings } from '@/components/hooks/useSettings';
import { getProfile } from '@/exercises/profiles/catalog';
import { createRepComparison, selectResult } from '@/figure/overlay/comparison';
import { createOverlayScene } from '@/figure/overlay/overlayScene';
import { createOverlaySource } from '@/figure/overlay/overlaySource';
import type { Size } from '@/math/size';
import { formatHeadline } from '@/reportText/headline';
import { findLeadingMetric } from '@/reportText/lead';
import { composeText, emphasize } from '@/reportText/richText';
import { findSetFinding } from '@/reportText/setFinding';
import { StyledText } from '@/ui/content/StyledText';
import { Text } from '@/ui/content/Text';
import { formatSet } from '@/ui/format/formatSet';
import { Card } from '@/ui/layout/Card';
import { ExampleOverlay } from '@/ui/overlay/ExampleOverlay';
import { RepOverlay } from '@/ui/overlay/RepOverlay';
import { SPACING } from '@/ui/theme/tokens';
import { findLatestReport, type LatestReport } from '@/useCases/filming/findLatestReport';

const EXAMPLE_HEADLINE = composeText`Chest dropped on ${emphasize('rep 4', 'flagged')}`;
const MIN_STAGE_HEIGHT = 150;

function LatestOverlay({ latest, ...size }: Size & { latest: LatestReport }): ReactNode {
  const phase = useSharedValue(0);
  const focus = useSharedValue(1);
  const overlay = useMemo(() => {
    const { sequence, setup, report } = latest;
    const comparison = createRepComparison(report, selectResult(report, findLeadingMetric(report)));
    const source = createOverlaySource(sequence, setup, report);
    return { comparison, scene: createOverlayScene(source, comparison, true) };
  }, [latest]);
  return <RepOverlay {...overlay} {...size} phase={phase} focus={focus} />;
}

/** Shows the lifter's latest overlay, or an example before their first report. */
export function PaywallHero(): ReactNode {
  const { unit } = useSettings();
  const [size, setSize] = useState<Size | null>(null);
  const { data: latest, isPending } = useAppQuery(['latestReport'], findLatestReport);
  const headline = latest
    ? formatHeadline(
        getProfile(latest.setup.profileId),
        latest.report,
        findSetFinding(latest.report),
      )
    : EXAMPLE_HEADLINE;
  return (
    <Card style={styles.hero}>
      <View aria-hidden={isPending} style={[styles.titles, isPending && styles.hidden]}>
        <Text preset="overline" color="textSecondary" maxFontScale={1.3}>
          {latest ? `Your latest report · ${formatSet(latest.set, unit)}` : 'Example'}
        </Text>
        <StyledText preset="headline" maxFontScale={1.3} text={headline} />
      </View>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        <View style={StyleSheet.absoluteFill}>
          {size &&
            !isPending &&
            (latest ? <LatestOverlay {...size} latest={latest} /> : <ExampleOverlay {...size} />)}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginBottom: SPACING.lg, paddingBottom: SPACING.sm },
  titles: { gap: 2 },
  hidden: { opacity: 0 },
  stage: { flexGrow: 1, minHeight: MIN_STAGE_HEIGHT },
});
