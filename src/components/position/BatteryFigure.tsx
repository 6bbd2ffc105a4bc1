import { StyleSheet, View } from 'react-native';

import {
  type BatteryReading,
  CHARGING_STATE_LABELS,
  isBatteryLow,
} from '@/domain/battery';
import { COMPACT_MAX_FONT_SCALE, type ColorName } from '@/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const MIN_FULL_ICON_PERCENT = 80;

function getIconName(reading: BatteryReading): IconName {
  if (reading.chargingState === 'charging') {
    return 'battery-charging-outline';
  }
  if (isBatteryLow(reading)) {
    return 'battery-dead-outline';
  }
  return reading.percent >= MIN_FULL_ICON_PERCENT
    ? 'battery-full-outline'
    : 'battery-half-outline';
}

export function BatteryFigure({ reading }: { reading: BatteryReading | null }) {
  if (reading === null) {
    return (
      <AppText
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        Battery unknown
      </AppText>
    );
  }
  const color: ColorName = isBatteryLow(reading) ? 'danger' : 'primary';
  const label = [
    `Battery ${reading.percent}%`,
    CHARGING_STATE_LABELS[reading.chargingState],
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <View accessible role="img" aria-label={label} style={styles.figure}>
      <Icon name={getIconName(reading)} size={24} color={color} />
      <AppText
        variant="header"
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.percent}
      >
        {reading.percent}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  percent: { fontVariant: ['tabular-nums'] },
});
