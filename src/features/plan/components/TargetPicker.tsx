import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useOverlays } from '@/components/overlay/useOverlays';
import { reportSaveFailure } from '@/components/toast';
import { parseDecimal } from '@/domain/decimal';
import {
  DEVICE_DECIMAL_SEPARATOR,
  formatCount,
  formatEditableNumber,
} from '@/domain/formatting';
import { targetDaysSchema } from '@/domain/validation';
import { useAppStore } from '@/hooks/useAppStore';
import { updateSettings } from '@/store/settingsActions';

import { TargetTile } from './TargetTile';

const PRESET_DAY_COUNTS = [3, 14, 30, 90];

export function TargetPicker({ targetDays }: { targetDays: number }) {
  const store = useAppStore();
  const overlays = useOverlays();
  const isCustom = !PRESET_DAY_COUNTS.includes(targetDays);

  function saveTarget(dayCount: number): Promise<void> {
    return updateSettings(store, { targetDays: dayCount });
  }

  function promptForTarget(): Promise<boolean> {
    return overlays.prompt({
      icon: 'flag-outline',
      title: 'Set your target',
      message: 'How long should your food and water last?',
      field: { label: 'Target', suffix: 'days', keyboardType: 'number-pad' },
      initialText: formatEditableNumber(targetDays),
      onSubmit: text =>
        saveTarget(
          targetDaysSchema.validateSync(
            parseDecimal(text, DEVICE_DECIMAL_SEPARATOR),
          ),
        ),
    });
  }

  return (
    <View style={styles.picker}>
      <AppText role="heading" variant="label">
        {isCustom
          ? `Be ready for ${formatCount(targetDays, 'day')}`
          : 'Be ready for'}
      </AppText>
      <View style={styles.tiles}>
        {PRESET_DAY_COUNTS.map(dayCount => (
          <TargetTile
            key={dayCount}
            dayCount={dayCount}
            isSelected={dayCount === targetDays}
            onPress={() => saveTarget(dayCount).catch(reportSaveFailure)}
          />
        ))}
        <TargetTile
          dayCount={null}
          isSelected={isCustom}
          onPress={promptForTarget}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  tiles: { flexDirection: 'row', gap: 6 },
});
