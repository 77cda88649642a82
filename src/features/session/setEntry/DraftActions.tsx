import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Allowance } from '@/domain/allowance';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { formatDayAndMonth } from '@/ui/format/formatDate';
import { useIsKeyboardVisible } from '@/ui/hooks/useIsKeyboardVisible';
import { Column, Row } from '@/ui/layout/Stack';
import { CARD_GAP } from '@/ui/theme/tokens';

function describeAllowance({ isPro, canAnalyze, remainingCount, resetsOn }: Allowance): string {
  if (isPro) return 'Pro has no limit on analyses';
  if (!canAnalyze) {
    return `No free analyses left. Analyse this set from ${formatDayAndMonth(resetsOn)}, or now with Pro.`;
  }
  if (remainingCount === 1) return 'Uses your last free analysis this month';
  return `Uses 1 of your ${remainingCount} remaining analyses this month`;
}

interface DraftActionsProps {
  allowance: Allowance;
  isDisabled: boolean;
  /** False when the recorded keypoints would fail the analysis. */
  isMeasurable: boolean;
  onSave(isAnalysisRequested: boolean): void;
}

export function DraftActions({
  allowance,
  isDisabled,
  isMeasurable,
  onSave,
}: DraftActionsProps): ReactNode {
  const { canAnalyze } = allowance;
  // On a small phone the keyboard leaves room for the focused field and one button.
  const isKeyboardVisible = useIsKeyboardVisible();
  const secondaryAction = canAnalyze
    ? { label: 'Save for later', isDisabled, onPress: () => onSave(false) }
    : { label: 'See Pro', onPress: () => router.push('/paywall') };
  return (
    <>
      {!isKeyboardVisible && (
        <Row gap={CARD_GAP}>
          <Column isFlexible>
            <Text preset="caption" maxFontScale={1.3}>
              {canAnalyze && !isMeasurable
                ? 'No analysis is used if nothing can be measured'
                : describeAllowance(allowance)}
            </Text>
          </Column>
          <Button isSmall variant="tonal" {...secondaryAction} />
        </Row>
      )}
      <Button
        label={canAnalyze ? 'Save and analyse' : 'Save for later'}
        isDisabled={isDisabled}
        onPress={() => onSave(canAnalyze)}
      />
    </>
  );
}
