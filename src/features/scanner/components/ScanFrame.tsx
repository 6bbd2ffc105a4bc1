import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, radius, spacing } from '@/theme';

/** The aiming guide. Touches pass through it to focus and zoom the camera. */
export function ScanFrame() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={styles.spaceAbove} />
      <View style={styles.frame}>
        <View style={styles.line} />
      </View>
      <View style={styles.spaceBelow}>
        <View style={styles.hint}>
          <AppText variant="label" align="center">
            Hold the barcode inside the frame
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'none',
  },
  spaceAbove: { flex: 1 },
  spaceBelow: { flex: 2 },
  frame: {
    justifyContent: 'center',
    width: '84%',
    maxWidth: 360,
    aspectRatio: 1.5,
    paddingHorizontal: spacing.md,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radius.dialog,
  },
  line: { height: 2, backgroundColor: colors.primary },
  hint: {
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.dialog,
    backgroundColor: colors.scrim,
  },
});
