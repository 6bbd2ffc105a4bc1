import { Pressable, StyleSheet } from 'react-native';

import { useIsPastDoubleTap } from '@/hooks/useIsPastDoubleTap';
import { colors } from '@/theme';

/** Dims the screen behind an overlay and blocks touches to it. */
export function Scrim({ onPress }: { onPress?(): void }) {
  const isPastDoubleTap = useIsPastDoubleTap();
  return (
    <Pressable
      role="button"
      aria-label="Dismiss"
      aria-hidden={!onPress}
      onPress={() => isPastDoubleTap && onPress?.()}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
});
