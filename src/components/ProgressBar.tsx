import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, radius } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1; clamped. */
  fraction: number;
  markerFraction?: number;
}

function toPercentage(fraction: number): DimensionValue {
  return `${Math.min(Math.max(fraction, 0), 1) * 100}%`;
}

/** Decorative: the adjacent text states the value. */
export function ProgressBar({ fraction, markerFraction }: ProgressBarProps) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: toPercentage(fraction) }]} />
      {markerFraction !== undefined && (
        <View style={[styles.marker, { left: toPercentage(markerFraction) }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  fill: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  marker: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
});
