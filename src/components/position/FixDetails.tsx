import { StyleSheet, View } from 'react-native';

import type { LocationFix } from '@/domain/model';
import { formatAccuracy, formatAltitude } from '@/domain/positionText';
import { spacing } from '@/theme';

import { AppText } from '../AppText';

interface FixDetailsProps {
  fix: LocationFix;
  chargingLabel?: string | null;
}

function Detail({ label, value }: { label: string; value: string }) {
  return (
    <AppText variant="caption">
      {label} <AppText variant="label">{value}</AppText>
    </AppText>
  );
}

export function FixDetails({ fix, chargingLabel }: FixDetailsProps) {
  return (
    <View style={styles.details}>
      <Detail label="Altitude" value={formatAltitude(fix)} />
      <Detail label="Accuracy" value={formatAccuracy(fix)} />
      {chargingLabel && <AppText variant="caption">{chargingLabel}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
});
