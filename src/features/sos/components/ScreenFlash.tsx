import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors } from '@/theme';

import type { SosSignal } from '../sosSignal';

/** Stands in for the torch. It lies behind the content, which stays legible. */
export function ScreenFlash({ signal }: { signal: SosSignal }) {
  const isLit = useStore(
    signal.state,
    ({ isOn, torchStatus }) => isOn && torchStatus !== 'ready',
  );
  return (
    <View
      testID="screen-flash"
      style={[StyleSheet.absoluteFill, isLit && styles.lit]}
    />
  );
}

const styles = StyleSheet.create({
  lit: { backgroundColor: colors.text },
});
