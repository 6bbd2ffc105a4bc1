import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** Marks the main card of a screen. */
  isAccented?: boolean;
}

export function Card({ isAccented = false, style, ...viewProps }: CardProps) {
  return (
    <View
      {...viewProps}
      style={[styles.card, isAccented && styles.accented, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  accented: { borderColor: colors.borderAccent },
});
