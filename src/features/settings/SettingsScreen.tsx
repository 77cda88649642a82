import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppQuery } from '@/components/hooks/useAppQuery';
import { useChangeSettings } from '@/components/hooks/useChangeSettings';
import { useSettings } from '@/components/hooks/useSettings';
import { PlateSheet } from '@/components/PlateSheet';
import { RestDurationRow } from '@/components/RestDurationRow';
import { RestNotificationSetting } from '@/components/RestNotificationSetting';
import { MAX_WEEKLY_TARGET, MIN_WEEKLY_TARGET } from '@/domain/settings';
import { formatBytes } from '@/domain/storage';
import { WEIGHT_UNITS } from '@/domain/weight';
import { Icon } from '@/ui/content/Icon';
import { Text } from '@/ui/content/Text';
import { Chevron, ListRow } from '@/ui/controls/ListRow';
import { SegmentedControl } from '@/ui/controls/SegmentedControl';
import { StepperRow } from '@/ui/controls/StepperRow';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { ListCard } from '@/ui/layout/Card';
import { LargeHeader } from '@/ui/layout/NavigationBar';
import { Screen } from '@/ui/layout/Screen';
import { Row } from '@/ui/layout/Stack';
import { SPACING } from '@/ui/theme/tokens';
import { getVideoUsage } from '@/useCases/filming/storage';
import { useLastBackupText } from './backup/useLastBackupText';
import { DeleteAllDataSheet } from './DeleteAllDataSheet';
import { PlanCard } from './PlanCard';

const UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <>
      <Text preset="overline" role="heading" style={styles.groupTitle}>
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </>
  );
}

function VideoUsageRow(): ReactNode {
  const usage = useAppQuery(['videoUsage'], getVideoUsage, { isPreviousDataKept: true }).data;
  return (
    <ListRow
      title="Videos on this phone"
      onPress={() => router.navigate('/storage')}
      trailing={
        <Row gap={SPACING.xs}>
          {usage && <Text color="textSecondary">{formatBytes(usage.byteCount)}</Text>}
          <Chevron />
        </Row>
      }
    />
  );
}

function BackupRow(): ReactNode {
  return (
    <ListRow
      title="Backup and export"
      subtitle={useLastBackupText()}
      onPress={() => router.navigate('/backup')}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const settings = useSettings();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const [isPlateSheetOpen, setIsPlateSheetOpen] = useState(false);
  const changeSettings = useChangeSettings();

  return (
    <Screen isTab header={<LargeHeader title="Settings" />}>
      <PlanCard />
      <SettingsGroup title="Training">
        <ListRow
          title="Unit"
          trailing={
            <SegmentedControl
              label="Weight unit"
              options={UNIT_OPTIONS}
              value={settings.unit}
              onChange={(unit) => changeSettings({ unit })}
              style={styles.unitControl}
            />
          }
        />
        <StepperRow
          title="Weekly target"
          subtitle="Sessions a week"
          value={settings.weeklyTarget}
          range={{ min: MIN_WEEKLY_TARGET, max: MAX_WEEKLY_TARGET, step: 1 }}
          formatValue={String}
          onChange={(weeklyTarget) => changeSettings({ weeklyTarget })}
        />
        <RestDurationRow
          subtitle="Unless an exercise has its own"
          durationSec={settings.restDurationSec}
          onChange={(restDurationSec) => changeSettings({ restDurationSec })}
        />
        <RestNotificationSetting />
        <ListRow
          title="Plates"
          subtitle={settings.plateWeights[settings.unit].join(' · ') || 'None'}
          onPress={() => setIsPlateSheetOpen(true)}
        />
      </SettingsGroup>
      <SettingsGroup title="Live cue · once a set at most">
        <SwitchRow
          title="Voice cue"
          isOn={settings.isVoiceCueEnabled}
          onChange={(isVoiceCueEnabled) => changeSettings({ isVoiceCueEnabled })}
        />
        <SwitchRow
          title="Haptics"
          isOn={settings.isHapticsEnabled}
          onChange={(isHapticsEnabled) => changeSettings({ isHapticsEnabled })}
        />
      </SettingsGroup>
      <SettingsGroup title="Your data">
        <VideoUsageRow />
        <BackupRow />
        <ListRow
          title="Bring your history"
          subtitle="Strong, Hevy, FitNotes or a backup"
          onPress={() => router.navigate('/import-history')}
        />
        <ListRow
          title="Delete all data"
          titleColor="danger"
          trailing={<Icon icon={Trash} size={18} color="danger" />}
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </SettingsGroup>
      <Text preset="caption" style={styles.notice}>
        A training aid, not a medical or diagnostic tool. All results are estimates.
      </Text>
      <SettingsGroup title="About">
        <ListRow title="Error log" onPress={() => router.navigate('/error-log')} />
        <ListRow title="Terms of use" onPress={() => router.navigate('/legal/terms')} />
        <ListRow title="Privacy" onPress={() => router.navigate('/legal/privacy')} />
        <ListRow title="Credits" onPress={() => router.navigate('/legal/credits')} />
      </SettingsGroup>
      {isPlateSheetOpen && <PlateSheet onClose={() => setIsPlateSheetOpen(false)} />}
      {isDeleteSheetOpen && <DeleteAllDataSheet onClose={() => setIsDeleteSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupTitle: { marginTop: 18, marginBottom: SPACING.sm, marginHorizontal: SPACING.lg },
  unitControl: { width: 136 },
  notice: { marginTop: 14, marginHorizontal: SPACING.lg },
});
