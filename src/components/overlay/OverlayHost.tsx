import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useAppStore';

import { createOverlayStack, OverlayStackContext } from './overlayStack';

/**
 * Shows dialogs and sheets above `children`. They are ordinary views, because
 * iOS cannot present a picker while a native modal is still closing.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const { lifecycle } = useServices();
  const [stack] = useState(createOverlayStack);
  const entries = useStore(stack.entries);
  const topEntry = entries[entries.length - 1];

  useEffect(
    () => topEntry && lifecycle.interceptBack(topEntry.dismiss),
    [lifecycle, topEntry],
  );

  // collapsable keeps the native view tree stable when aria-hidden changes, and
  // gives VoiceOver's escape gesture a native ancestor of the overlay to reach.
  return (
    <OverlayStackContext value={stack}>
      <View
        collapsable={false}
        aria-hidden={topEntry !== undefined}
        style={styles.content}
      >
        {children}
      </View>
      {entries.map(entry => (
        <View
          key={entry.key}
          collapsable={false}
          aria-hidden={entry !== topEntry}
          onAccessibilityEscape={entry.dismiss}
          style={StyleSheet.absoluteFill}
        >
          {entry.content}
        </View>
      ))}
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
