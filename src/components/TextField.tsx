import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps
  extends
    Omit<AppTextInputProps, 'style' | 'children'>,
    Pick<FieldProps, 'error' | 'hint' | 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** A unit after the value. */
  suffix?: string;
  /** A button at the end of the box. */
  control?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  style,
  icon,
  suffix,
  control,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      error={error}
      hint={hint}
      style={style}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.error,
          Boolean(control) && styles.withControl,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textMuted" />}
        <AppTextInput
          aria-label={label}
          {...inputProps}
          style={inputProps.multiline && styles.multiline}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix !== undefined && (
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {suffix}
          </AppText>
        )}
        {control}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.primary },
  error: { borderColor: colors.danger },
  withControl: { paddingRight: 0 },
  multiline: {
    minHeight: 88,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
