import { Banner } from '@/components/Banner';
import { reportSaveFailure } from '@/components/toast';
import { isBackupReminderDue } from '@/domain/backupReminder';
import { useAppState, useAppStore } from '@/hooks/useAppStore';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useToday } from '@/hooks/useToday';
import { updateDeviceState } from '@/store/settingsActions';

export function BackupReminder() {
  const store = useAppStore();
  const navigation = useRootNavigation();
  const today = useToday();
  const isDue = useAppState(state =>
    isBackupReminderDue(state.items.length, state.deviceState, today),
  );

  function dismissReminder(): void {
    updateDeviceState(store, {
      backupReminderDismissedAt: new Date().toISOString(),
    }).catch(reportSaveFailure);
  }

  if (!isDue) {
    return null;
  }
  return (
    <Banner
      icon="save-outline"
      message="Your latest changes are only on this phone."
      action={{
        label: 'Back up',
        onPress: () => navigation.navigate('Settings'),
      }}
      dismissal={{ label: 'Dismiss backup reminder', onPress: dismissReminder }}
    />
  );
}
