import { Pressable, StyleSheet } from 'react-native';

import { colors } from '@/theme';

/** Dims the screen behind an overlay and blocks touches to it. */
export function Scrim({ onPress }: { onPress?(): void }) {
  return (
    <Pressable
      role="button"
      aria-label="Dismiss"
      aria-hidden={!onPress}
      onPress={() => onPress?.()}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
});
