import { StyleSheet, View } from 'react-native';

import { formatDays, formatTenths } from '@/domain/formatting';
import { spacing } from '@/theme';

import { AppText } from './AppText';

/** `999.9` is the longest figure that fits beside its unit at display size on a 320 pt screen. */
const MAX_DISPLAY_LENGTH = 5;

/** The headline figure. A null `dayCount` means that there is no estimate. */
export function DaysFigure({ dayCount }: { dayCount: number | null }) {
  if (dayCount === null) {
    return (
      <AppText variant="display" color="textMuted" aria-label="No estimate">
        —
      </AppText>
    );
  }
  const figure = formatTenths(dayCount);
  return (
    <View
      accessible
      aria-label={`Supplies last ${formatDays(dayCount)}`}
      style={styles.row}
    >
      <AppText
        variant={figure.length > MAX_DISPLAY_LENGTH ? 'figureLarge' : 'display'}
        color="primary"
      >
        {figure}
      </AppText>
      <AppText variant="subheading">days</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
