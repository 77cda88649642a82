import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { Icon } from '@/ui/content/Icon';
import { ListRow } from '@/ui/controls/ListRow';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { updateSettings } from '@/useCases/settings';
import { useAction } from './hooks/useAction';
import { useNotificationPermission } from './hooks/useNotificationPermission';
import { useSettings } from './hooks/useSettings';

const SETTINGS_FAILURE_MESSAGE = 'The phone’s settings did not open. Open them yourself.';

/** The switch, which requests the permission, and whatever the system still has to allow. */
export function RestNotificationSetting(): ReactNode {
  const { isRestNotificationEnabled: isEnabled } = useSettings();
  const { openExactAlarmSettings } = useServices().notifications;
  const permission = useNotificationPermission();
  const switchAction = useAction(async (services, isRestNotificationEnabled: boolean) => {
    if (isRestNotificationEnabled) await services.notifications.requestPermission();
    // The setting is kept after a refusal, so that allowing it in the system's settings is enough.
    await updateSettings(services, { isRestNotificationEnabled });
  }, 'That setting was not saved. Try again.');
  const allowAction = useAction(async ({ notifications }) => {
    // After a restore on a new phone the system has never asked, and its settings list no switch.
    if (await notifications.requestPermission()) await permission.refetch();
    else await notifications.openSystemSettings();
  }, SETTINGS_FAILURE_MESSAGE);
  const alarmAction = useAction(async () => openExactAlarmSettings?.(), SETTINGS_FAILURE_MESSAGE);
  return (
    <View>
      <SwitchRow
        title="Notify when rest ends"
        subtitle="With the screen locked or in another app"
        isOn={isEnabled}
        onChange={switchAction.run}
      />
      {isEnabled && permission.data === false && (
        <ListRow
          leading={<Icon icon={BellOff} color="flagged" />}
          title="Allow notifications"
          titleColor="flagged"
          subtitle="Your phone blocks them for Formline, so rest ends silently."
          onPress={allowAction.run}
        />
      )}
      {isEnabled && permission.data && openExactAlarmSettings && (
        <ListRow
          leading={<Icon icon={AlarmClock} />}
          title="Get it on time"
          subtitle="Android can deliver it late, unless Formline is allowed under Alarms and reminders."
          onPress={alarmAction.run}
        />
      )}
    </View>
  );
}
