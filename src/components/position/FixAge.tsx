import { StyleSheet, View } from 'react-native';

import type { LocationFix } from '@/domain/model';
import { formatFixAge } from '@/domain/positionText';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface FixAgeProps {
  fix: LocationFix;
  /** Epoch milliseconds. */
  now: number;
}

/** Marks a fix as old. */
export function FixAge({ fix, now }: FixAgeProps) {
  return (
    <View style={styles.row}>
      <Icon name="time-outline" size={16} color="primary" />
      <AppText variant="label" color="primary" style={styles.text}>
        Last known position · {formatFixAge(fix, now)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
