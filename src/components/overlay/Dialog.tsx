import type { PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRevealFocusedInput } from '@/hooks/useRevealFocusedInput';
import { colors, radius, spacing } from '@/theme';

import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconCircle, type Tone } from '../IconCircle';
import { Scrim } from './Scrim';
import { useAnnouncement } from './useAnnouncement';

export interface DialogContent {
  icon: IconName;
  title: string;
  message?: string;
}

interface DialogProps extends DialogContent, PropsWithChildren {
  tone?: Tone;
  /** Omit it to ignore taps outside the dialog. */
  onDismiss?(): void;
}

export function Dialog({
  icon,
  title,
  message,
  tone,
  onDismiss,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  const scrollProps = useRevealFocusedInput();
  useAnnouncement(title);
  const margins = {
    marginTop: insets.top + spacing.sm,
    marginBottom: insets.bottom + spacing.sm,
  };
  return (
    <Animated.View entering={FadeIn.duration(150)} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.centered}>
        <Scrim onPress={onDismiss} />
        <View role="dialog" aria-label={title} style={[styles.dialog, margins]}>
          <ScrollView
            {...scrollProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <View style={styles.heading}>
              <IconCircle name={icon} size={56} tone={tone} />
              <AppText
                role="heading"
                variant="subheading"
                align="center"
                style={styles.text}
              >
                {title}
              </AppText>
              {message !== undefined && (
                <AppText align="center" style={styles.text}>
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 400,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.dialog,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.lg, padding: 20 },
  heading: { alignItems: 'center', gap: spacing.sm },
  text: { alignSelf: 'stretch' },
});
