import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes } from '@/theme';

/** Scrolls horizontally to the screen's edges. Its parent must be padded by the gutter. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: sizes.gutter },
});
