import { useAlertStatus } from '@/hooks/useAlertStore';
import { useServices } from '@/hooks/useAppStore';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** ListRows that open the system settings on which the delivery of alerts depends. */
export function AlertSettingsRows() {
  const { linking, notifications } = useServices();
  const { isDenied, isExact, hasDeliveryRestrictions } = useAlertStatus();
  const externalIcon = <Icon name="open-outline" size={18} color="textMuted" />;

  if (isDenied) {
    return (
      <ListRow
        icon="notifications-off-outline"
        title="Expiry alerts are off"
        subtitle="Allow notifications in your phone’s settings"
        trailing={externalIcon}
        onPress={linking.openSettings}
      />
    );
  }
  if (!hasDeliveryRestrictions) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="alarm-outline"
        title="Alerts on time"
        subtitle={
          isExact
            ? 'On. They arrive at 09:00'
            : 'Allow “Alarms & reminders”, or they can be an hour late'
        }
        trailing={
          isExact ? <Icon name="checkmark" color="primary" /> : externalIcon
        }
        onPress={notifications.openExactAlarmSettings}
      />
      <ListRow
        icon="pause-circle-outline"
        title="Keep alerts running"
        subtitle="Turn off “Pause app activity if unused”"
        trailing={externalIcon}
        onPress={linking.openSettings}
      />
    </>
  );
}
