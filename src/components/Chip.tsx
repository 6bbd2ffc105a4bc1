import { StyleSheet, View } from 'react-native';

import { colors, CONTROL_MAX_FONT_SCALE, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  trailingIcon,
}: ChipProps) {
  const contentColor = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText
          variant="label"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={14} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 38,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.round,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
