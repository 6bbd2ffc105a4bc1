import { StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/AppMark';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '@/theme';

export function TourHeader({ onSkip }: { onSkip(): void }) {
  return (
    <View style={styles.header}>
      <AppMark size={22} />
      <AppText
        variant="header"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.name}
      >
        Stockdays
      </AppText>
      <Touchable aria-label="Skip" onPress={() => onSkip()} style={styles.skip}>
        <AppText variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Skip
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: sizes.gutter,
  },
  name: { flex: 1 },
  skip: { paddingHorizontal: sizes.gutter },
});
