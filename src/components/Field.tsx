import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';

export interface FieldProps extends PropsWithChildren {
  label?: string;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a form control, and its error or hint below. */
export function Field({ label, error, hint, style, children }: FieldProps) {
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {children}
      {error !== undefined ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="danger"
        >
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
