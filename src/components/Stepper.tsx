import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useAppStore';
import { colors, radius } from '@/theme';

import { IconButton } from './IconButton';

interface StepperProps {
  decrementLabel: string;
  incrementLabel: string;
  canDecrement: boolean;
  canIncrement: boolean;
  onStep(delta: 1 | -1): void;
  hasError?: boolean;
}

/** Minus and plus buttons around `children`, which show or edit the value. */
export function Stepper({
  decrementLabel,
  incrementLabel,
  canDecrement,
  canIncrement,
  onStep,
  hasError = false,
  children,
}: PropsWithChildren<StepperProps>) {
  const { haptics } = useServices();

  function handleStep(delta: 1 | -1): void {
    haptics.playTap();
    onStep(delta);
  }

  return (
    <View style={[styles.stepper, hasError && styles.error]}>
      <IconButton
        icon="remove"
        size={20}
        label={decrementLabel}
        isDisabled={!canDecrement}
        onPress={() => handleStep(-1)}
      />
      {children}
      <IconButton
        icon="add"
        size={20}
        color="primary"
        label={incrementLabel}
        isDisabled={!canIncrement}
        onPress={() => handleStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.control,
  },
  error: { borderColor: colors.danger },
});
