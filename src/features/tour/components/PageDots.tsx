import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/theme';

interface PageDotsProps {
  pageCount: number;
  pageIndex: number;
}

export function PageDots({ pageCount, pageIndex }: PageDotsProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Card ${pageIndex + 1} of ${pageCount}`}
      aria-live="polite"
      style={styles.row}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.selected]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.inactive,
  },
  selected: { width: 24, backgroundColor: colors.primary },
});
