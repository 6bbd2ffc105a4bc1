import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, COMPACT_MAX_FONT_SCALE, radius, spacing } from '@/theme';

interface ToolTileProps {
  icon: IconName;
  label: string;
  hint?: string;
  isPrimary?: boolean;
  onPress(): void;
}

export function ToolTile({
  icon,
  label,
  hint,
  isPrimary = false,
  onPress,
}: ToolTileProps) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={[styles.tile, isPrimary && styles.primary]}
    >
      <Icon name={icon} size={24} color={isPrimary ? 'onPrimary' : 'primary'} />
      <AppText
        variant={isPrimary ? 'header' : 'small'}
        color={isPrimary ? 'onPrimary' : 'text'}
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 72,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  label: { paddingHorizontal: 2, letterSpacing: -0.2 },
  primary: {
    gap: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
});
