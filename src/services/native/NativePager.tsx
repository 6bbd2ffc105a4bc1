import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

import type { PagerProps } from '@/services/pager';

export function NativePager({
  pageIndex,
  onPageSelected,
  children,
}: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndex = useRef(pageIndex);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // Echoing a native selection back would interrupt the next swipe.
    if (pageIndex === nativePageIndex.current) {
      return;
    }
    nativePageIndex.current = pageIndex;
    if (isMotionReduced) {
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
    } else {
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex, isMotionReduced]);

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPageIndex}
      keyboardDismissMode="on-drag"
      onPageSelected={({ nativeEvent }) => {
        nativePageIndex.current = nativeEvent.position;
        onPageSelected(nativeEvent.position);
      }}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
