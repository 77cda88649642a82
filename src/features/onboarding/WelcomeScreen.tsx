import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import { useSettings } from '@/components/hooks/useSettings';
import { TransferSteps } from '@/components/transfer/TransferSteps';
import { useTransferFlow } from '@/components/transfer/useTransferFlow';
import { MAX_WEEKLY_TARGET, MIN_WEEKLY_TARGET } from '@/domain/settings';
import { WEIGHT_UNITS } from '@/domain/weight';
import { useServices } from '@/services/ServicesContext';
import { Icon, type Glyph } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Button } from '@/ui/controls/Button';
import { ListRow } from '@/ui/controls/ListRow';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { StepperRow } from '@/ui/controls/StepperRow';
import { ToastOutlet } from '@/ui/feedback/Toast';
import { ListCard } from '@/ui/layout/Card';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CARD_GAP, RADII, SPACING } from '@/ui/theme/tokens';
import { useTheme } from '@/ui/theme/useTheme';
import { completeOnboarding, updateSettings } from '@/useCases/settings';
import { FilmingSteps } from './FilmingSteps';
import { WelcomeHero } from './WelcomeHero';

const UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));
const SAVE_FAILURE_MESSAGE = 'Your choices were not saved. Try again.';

function Notice({
  icon,
  title,
  message,
}: {
  icon: Glyph;
  title: string;
  message: string;
}): ReactNode {
  return (
    <Row accessible align="flex-start" gap={CARD_GAP}>
      <Icon icon={icon} size={17} color="textSecondary" />
      <Text preset="caption">
        <Text preset="captionStrong">{title}</Text> {message}
      </Text>
    </Row>
  );
}

const NOTICES = (
  <>
    <Notice
      icon={Info}
      title="A training aid, not medical advice."
      message="Not a medical or diagnostic tool. All results are estimates."
    />
    <Notice
      icon={Lock}
      title="Everything stays on this phone."
      message="No account, no uploads, no face recognition."
    />
  </>
);

export function WelcomeScreen(): ReactNode {
  const services = useServices();
  const { colors, isLargeText } = useTheme();
  // Continue is always in view, so what must not be missed moves up on a screen that scrolls.
  const isScrolling = useBreakpoints().isCompactHeight || isLargeText;
  const settings = useSettings();
  const [weeklyTarget, setWeeklyTarget] = useState(settings.weeklyTarget);
  const [unit, setUnit] = useState(settings.unit);
  // The root stack leaves this screen once isOnboarded is saved.
  const saveAction = useAction(
    () => completeOnboarding(services, { unit, weeklyTarget }),
    SAVE_FAILURE_MESSAGE,
  );
  const finishAction = useAction(
    () => updateSettings(services, { isOnboarded: true }),
    SAVE_FAILURE_MESSAGE,
  );
  const flow = useTransferFlow({
    // Kilograms is only the default, so a history in pounds replaces it.
    onImported: ({ log }) =>
      updateSettings(services, { weeklyTarget, unit: log.unit === 'lb' ? 'lb' : unit }),
  });
  const isFinished = flow.step.name === 'imported' || flow.step.name === 'restored';
  const historyCard = (
    <ListCard>
      <ListRow
        title="Bring your history"
        subtitle={'Strong, Hevy, FitNotes\nor a Formline backup'}
        leading={
          !isLargeText && (
            <View style={[styles.tile, { backgroundColor: colors.surfaceRaised }]}>
              <Icon icon={Download} color="accent" />
            </View>
          )
        }
        onPress={flow.chooseFile}
      />
    </ListCard>
  );

  return (
    <Screen
      contentStyle={styles.content}
      footer={<Button label="Continue" onPress={saveAction.run} />}
    >
      <WelcomeHero />
      {isLargeText && NOTICES}
      <FilmingSteps />
      {isScrolling && !isLargeText && NOTICES}
      {isScrolling && historyCard}
      <ListCard>
        <StepperRow
          title="Sessions a week"
          value={weeklyTarget}
          range={{ min: MIN_WEEKLY_TARGET, max: MAX_WEEKLY_TARGET, step: 1 }}
          formatValue={String}
          onChange={setWeeklyTarget}
        />
        <ListRow
          title="Weight unit"
          trailing={
            <SegmentedControl
              label="Weight unit"
              options={UNIT_OPTIONS}
              value={unit}
              onChange={setUnit}
              style={styles.unitControl}
            />
          }
        />
      </ListCard>
      {!isScrolling && historyCard}
      {!isScrolling && NOTICES}
      {flow.step.name !== 'idle' && (
        // This is the stack's only screen, so only a Modal can receive Android Back.
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={isFinished ? finishAction.run : flow.goBack}
        >
          <TransferSteps flow={flow} onDone={finishAction.run} />
          <ToastOutlet />
        </Modal>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingBottom: SPACING.lg },
  unitControl: { width: 136 },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
  },
});
