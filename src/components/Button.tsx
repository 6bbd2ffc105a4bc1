import { useContext } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  colors,
  CONTROL_MAX_FONT_SCALE,
  radius,
  spacing,
  type ColorName,
} from '@/theme';

import { AppText } from './AppText';
import { IsInButtonRowContext } from './ButtonRow';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onPrimary',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const isInRow = useContext(IsInButtonRowContext);
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variantStyles[variant],
        isInRow && styles.inRow,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} size={20} color={labelColor} />
      )}
      <AppText
        variant="title"
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radius.control,
  },
  inRow: { flex: 1 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});

const variantStyles = StyleSheet.create({
  primary: { backgroundColor: colors.primary },
  secondary: { borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.danger },
  text: {},
});
