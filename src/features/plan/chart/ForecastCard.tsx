import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { Outlook } from '@/domain/forecastOutlook';
import { SUPPLIES } from '@/domain/forecastStock';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { describeCrossing } from '../planText';
import { ChartLegend } from './ChartLegend';
import { ForecastChart } from './ForecastChart';

interface ForecastCardProps {
  outlook: Outlook;
  targetDays: number;
}

export function ForecastCard({ outlook, targetDays }: ForecastCardProps) {
  const today = useToday();
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="overline" color="textMuted">
        Usable days if you replace nothing
      </AppText>
      <ChartLegend targetDays={targetDays} />
      <ForecastChart outlook={outlook} targetDays={targetDays} today={today} />
      <View style={styles.crossings}>
        {SUPPLIES.map(supply => {
          const { text, date } = describeCrossing(
            supply,
            outlook[supply].timeline,
            targetDays,
            today,
          );
          return (
            <AppText key={supply} variant="caption">
              {text}
              {date !== undefined && <AppText variant="label">{date}</AppText>}.
            </AppText>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  crossings: { gap: 2, marginTop: spacing.xs },
});
