import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { formatCount, formatNumber } from '@/domain/formatting';
import { colors, COMPACT_MAX_FONT_SCALE, radius, spacing } from '@/theme';

interface TargetTileProps {
  /** Null for the tile that asks for any other number. */
  dayCount: number | null;
  isSelected: boolean;
  onPress(): void;
}

export function TargetTile({ dayCount, isSelected, onPress }: TargetTileProps) {
  const textProps = {
    color: isSelected ? 'onPrimary' : 'text',
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  } as const;
  return (
    <Touchable
      aria-label={dayCount === null ? 'Other' : formatCount(dayCount, 'day')}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {dayCount !== null && (
        <AppText variant="figure" {...textProps}>
          {formatNumber(dayCount)}
        </AppText>
      )}
      <AppText variant={dayCount === null ? 'label' : 'small'} {...textProps}>
        {dayCount === null ? 'Other' : 'days'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
