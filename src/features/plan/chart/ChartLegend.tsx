import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { formatNumber } from '@/domain/formatting';
import { CATEGORY_LABELS } from '@/domain/labels';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  spacing,
  type ColorName,
} from '@/theme';

import { SERIES_COLORS } from './seriesColors';

const SWATCH_WIDTH = 15;

/** Hidden from screen readers, which get the chart's text equivalent. */
export function ChartLegend({ targetDays }: { targetDays: number }) {
  return (
    <View aria-hidden style={styles.legend}>
      <LegendEntry label={CATEGORY_LABELS.food} color={SERIES_COLORS.food} />
      <LegendEntry label={CATEGORY_LABELS.water} color={SERIES_COLORS.water} />
      <LegendEntry
        label={`Target ${formatNumber(targetDays)}`}
        color={SERIES_COLORS.target}
        isDashed
      />
    </View>
  );
}

interface LegendEntryProps {
  label: string;
  color: ColorName;
  isDashed?: boolean;
}

function LegendEntry({ label, color, isDashed = false }: LegendEntryProps) {
  return (
    <View style={styles.entry}>
      <Svg width={SWATCH_WIDTH} height={2}>
        <Line
          x1={0}
          x2={SWATCH_WIDTH}
          y1={1}
          y2={1}
          stroke={colors[color]}
          strokeWidth={2}
          strokeDasharray={isDashed ? '3 3' : undefined}
        />
      </Svg>
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
