import { StyleSheet, View } from 'react-native';

import { colors, CONTROL_MAX_FONT_SCALE, spacing } from '@/theme';

import { AppText } from './AppText';

interface StatRowProps {
  stats: readonly { value: string; label: string }[];
  isLarge?: boolean;
}

/** Figures with captions, side by side between dividers. */
export function StatRow({ stats, isLarge = false }: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={[styles.stat, index > 0 && styles.divided]}
        >
          <AppText
            variant={isLarge ? 'figureLarge' : 'figure'}
            color={isLarge ? 'primary' : 'text'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stat: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
