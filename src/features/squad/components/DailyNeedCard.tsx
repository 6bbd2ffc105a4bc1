import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { StatRow } from '@/components/StatRow';
import { calculateDailyNeed } from '@/domain/dailyNeed';
import { formatNumber, formatTenths } from '@/domain/formatting';
import { useAppState } from '@/hooks/useAppStore';
import { spacing } from '@/theme';

export function DailyNeedCard() {
  const { dailyKcal, dailyLitres } = calculateDailyNeed(
    useAppState(state => state.squad),
  );
  return (
    <Card isAccented style={styles.card}>
      <AppText role="heading" variant="overline" color="textMuted">
        Daily need
      </AppText>
      <StatRow
        isLarge
        stats={[
          { value: formatNumber(dailyKcal), label: 'kcal / day' },
          { value: formatTenths(dailyLitres), label: 'L / day' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
