import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import {
  colors,
  CONTROL_MAX_FONT_SCALE,
  sizes,
  typography,
  type TextVariant,
} from '@/theme';

export interface AppTextInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A borderless input in the app's font and colors. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps) {
  // lineHeight is omitted: on iOS it shifts single-line text off centre.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, { fontFamily, fontSize }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
  },
});
