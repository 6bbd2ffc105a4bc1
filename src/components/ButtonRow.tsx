import { createContext, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

export const IsInButtonRowContext = createContext(false);

/** Lays out Buttons side by side, at equal width and height. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <IsInButtonRowContext value>
      <View style={styles.row}>{children}</View>
    </IsInButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
