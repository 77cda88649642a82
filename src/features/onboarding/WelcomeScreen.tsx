import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAction } from '@/components/hooks/useAction';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { Button } from '@/ui/controls/Button';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { NoticeRow } from '@/ui/feedback/NoticeRow';
import { ListCard } from '@/ui/layout/Card';
import { Screen } from '@/ui/layout/Screen';
import { SectionHeader } from '@/ui/layout/SectionHeader';
import { SPACING } from '@/ui/theme/tokens';
import { completeOnboarding } from '@/useCases/settings';
import { WeeklyTargetPicker } from './WeeklyTargetPicker';
import { WelcomeHero } from './WelcomeHero';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'Kilograms (kg)' },
  { value: 'lb', label: 'Pounds (lb)' },
] as const;

export function WelcomeScreen(): ReactNode {
  const [weeklyTarget, setWeeklyTarget] = useState(DEFAULT_SETTINGS.weeklyTarget);
  const [unit, setUnit] = useState(DEFAULT_SETTINGS.unit);
  // The root stack leaves this screen once the settings are saved.
  const saveAction = useAction(
    (services) => completeOnboarding(services, { unit, weeklyTarget }),
    'Your choices were not saved. Try again.',
  );

  return (
    <Screen footer={<Button label="Continue" onPress={saveAction.run} />}>
      <WelcomeHero />
      <ListCard>
        <NoticeRow
          icon={Info}
          iconColor="accent"
          title="A training aid, not medical advice"
          message="Formline is not a medical or diagnostic tool. All results are estimates."
          style={styles.notice}
        />
        <NoticeRow
          icon={Lock}
          iconColor="accent"
          title="Everything stays on this phone"
          message="No account, no uploads, no face recognition."
          style={styles.notice}
        />
      </ListCard>
      <SectionHeader
        title="Sessions a week"
        detail="Rest days never break a streak"
        style={styles.header}
      />
      <WeeklyTargetPicker value={weeklyTarget} onChange={setWeeklyTarget} />
      <SectionHeader title="Weight unit" style={styles.header} />
      <SegmentedControl
        label="Weight unit"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={setUnit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 14 },
  header: { marginTop: SPACING.xl },
});
