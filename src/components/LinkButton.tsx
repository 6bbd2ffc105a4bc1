import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_MAX_FONT_SCALE } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  trailingIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** A small text action at the end of a row: "See all", "Undo". */
export function LinkButton({
  label,
  onPress,
  trailingIcon,
  style,
}: LinkButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.link, style]}
    >
      <AppText
        variant="label"
        color="primary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
});
