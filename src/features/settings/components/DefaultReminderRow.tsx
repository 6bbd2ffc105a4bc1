import { ListRow } from '@/components/ListRow';
import { useOverlays } from '@/components/overlay/useOverlays';
import { parseDecimal } from '@/domain/decimal';
import { DEVICE_DECIMAL_SEPARATOR, formatCount } from '@/domain/formatting';
import { reminderDaysSchema } from '@/domain/validation';
import { useAppState, useAppStore } from '@/hooks/useAppStore';
import { updateSettings } from '@/store/settingsActions';

export function DefaultReminderRow() {
  const store = useAppStore();
  const overlays = useOverlays();
  const dayCount = useAppState(state => state.settings.defaultReminderDays);

  function openPrompt(): void {
    void overlays.prompt({
      icon: 'notifications-outline',
      title: 'Default reminder',
      message: 'New items start with this. Saved items keep their own.',
      field: {
        label: 'Days before expiry',
        suffix: 'days',
        keyboardType: 'number-pad',
      },
      initialText: String(dayCount),
      onSubmit: text =>
        updateSettings(store, {
          defaultReminderDays: reminderDaysSchema.validateSync(
            parseDecimal(text, DEVICE_DECIMAL_SEPARATOR),
          ),
        }),
    });
  }

  return (
    <ListRow
      icon="notifications-outline"
      title="Default reminder"
      subtitle={
        dayCount === 0
          ? 'On the expiry day only'
          : `${formatCount(dayCount, 'day')} before expiry`
      }
      onPress={openPrompt}
    />
  );
}
