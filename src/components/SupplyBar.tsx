import { StyleSheet, View } from 'react-native';

import { formatDays } from '@/domain/formatting';
import { CATEGORY_LABELS } from '@/domain/labels';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { CATEGORY_ICONS } from './iconNames';
import { ProgressBar } from './ProgressBar';

interface SupplyBarProps {
  category: 'food' | 'water';
  /** Null when there is no estimate. */
  dayCount: number | null;
  /** Marked at the middle of the bar. */
  targetDays: number;
}

export function SupplyBar({ category, dayCount, targetDays }: SupplyBarProps) {
  const label = CATEGORY_LABELS[category];
  const value = dayCount === null ? '—' : formatDays(dayCount);
  return (
    <View
      accessible
      aria-label={`${label}: ${dayCount === null ? 'no estimate' : value}`}
      style={styles.bar}
    >
      <View style={styles.labels}>
        <Icon name={CATEGORY_ICONS[category]} size={18} color="primary" />
        <AppText variant="title" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="title" style={styles.value}>
          {value}
        </AppText>
      </View>
      <ProgressBar
        fraction={(dayCount ?? 0) / (targetDays * 2)}
        markerFraction={dayCount === null ? undefined : 0.5}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
