import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PagerProps } from '@/services/pager';

/** Scroll offsets are fractional, so a page counts as settled within this distance. */
const SETTLED_TOLERANCE_PT = 2;

export function FakePager({ pageIndex, onPageSelected, children }: PagerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: pageIndex * size.width, animated: false });
  }, [pageIndex, size.width]);

  function selectSettledPage(offset: number): void {
    const nearestIndex = Math.round(offset / size.width);
    if (Math.abs(offset - nearestIndex * size.width) < SETTLED_TOLERANCE_PT) {
      onPageSelected(nearestIndex);
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="pager"
      style={styles.pager}
      horizontal
      pagingEnabled
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      onScroll={event => selectSettledPage(event.nativeEvent.contentOffset.x)}
    >
      {children.map(page => (
        <View key={page.key} style={[styles.page, size]}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { overflow: 'hidden' },
});
