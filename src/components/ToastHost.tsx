import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastAnimationConfig,
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import {
  colors,
  CONTROL_MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import type { ToastAction } from './toast';

const NO_ANIMATION: ToastAnimationConfig = { type: 'timing', duration: 0 };

function ToastCard({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>) {
  // The card stays on screen while it slides out, so a second tap must be ignored.
  const [completedAction, setCompletedAction] = useState<ToastAction>();
  const isError = type === 'error';
  if (text1 === undefined) {
    return null;
  }

  function runAction(pendingAction: ToastAction): void {
    setCompletedAction(pendingAction);
    hide();
    pendingAction.onPress();
  }

  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.card, isError && styles.error]}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'danger' : 'primary'}
      />
      <AppText
        variant="label"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.message}
      >
        {text1}
      </AppText>
      {action && action !== completedAction && (
        <LinkButton label={action.label} onPress={() => runAction(action)} />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: params => <ToastCard {...params} />,
  error: params => <ToastCard {...params} />,
};

/** Toasts cover the header, where they hide neither the keyboard, the footer nor the tabs. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + 2}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    // Leaves the header's buttons reachable on both sides.
    width: '74%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  error: {
    borderColor: colors.borderDanger,
    backgroundColor: colors.dangerTint,
  },
  message: { flex: 1, paddingVertical: 6 },
});
