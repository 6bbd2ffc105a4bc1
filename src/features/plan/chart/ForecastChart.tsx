import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Outlook } from '@/domain/forecastOutlook';
import { formatNumber } from '@/domain/formatting';
import type { IsoDate } from '@/domain/model';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/theme';

import { describeChart } from '../planText';
import { buildValueAxis, listTickDates } from './chartGeometry';
import { ForecastPlot, PLOT_HEIGHT } from './ForecastPlot';

// An IsoDate parses as UTC midnight, so it is formatted in UTC too.
const monthFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  timeZone: 'UTC',
});

interface ForecastChartProps {
  outlook: Outlook;
  targetDays: number;
  today: IsoDate;
}

export function ForecastChart({
  outlook,
  targetDays,
  today,
}: ForecastChartProps) {
  const [plotWidth, setPlotWidth] = useState(0);
  const axis = buildValueAxis(
    outlook.food.usableDays,
    outlook.water.usableDays,
    targetDays,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(outlook, targetDays, today)}
      style={styles.chart}
    >
      <View style={styles.valueLabels}>
        {axis.ticks.map(tick => (
          <AxisLabel
            key={tick}
            text={
              formatNumber(tick) +
              (axis.isClipped && tick === axis.maxDays ? '+' : '')
            }
          />
        ))}
      </View>
      <View style={styles.plotColumn}>
        <View
          style={styles.plot}
          onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
        >
          {plotWidth > 0 && (
            <ForecastPlot
              outlook={outlook}
              targetDays={targetDays}
              axis={axis}
              width={plotWidth}
            />
          )}
        </View>
        <View style={styles.dateLabels}>
          {listTickDates(today).map(date => (
            <AxisLabel
              key={date}
              text={
                date === today ? 'Now' : monthFormat.format(Date.parse(date))
              }
            />
          ))}
        </View>
      </View>
    </View>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  valueLabels: {
    height: PLOT_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
  dateLabels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
  },
});
