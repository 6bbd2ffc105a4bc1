import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { colors, radius, spacing } from '@/theme';

interface ShutterButtonProps {
  isReady: boolean;
  isBusy: boolean;
  onPress(): void;
}

export function ShutterButton({
  isReady,
  isBusy,
  onPress,
}: ShutterButtonProps) {
  return (
    <Touchable
      aria-label="Shutter"
      aria-busy={isBusy}
      disabled={!isReady || isBusy}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={[styles.disc, !isReady && styles.inactiveDisc]}>
        {isBusy && <ActivityIndicator color={colors.onPrimary} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radius.round,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  inactiveDisc: { backgroundColor: colors.inactive },
});
