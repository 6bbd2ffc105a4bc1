import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { useServices } from '@/hooks/useAppStore';
import type { TorchPermission } from '@/hooks/useTorchPermission';
import { colors } from '@/theme';

/** Asks for camera permission, or opens the settings once that was refused. */
export function FlashlightButton({
  permission,
  requestPermission,
}: Omit<TorchPermission, 'hasTorch'>) {
  const { linking } = useServices();
  // Android's status stays 'undetermined' after a first refusal.
  const [wasRefused, setWasRefused] = useState(false);

  async function enableFlashlight(): Promise<void> {
    if (permission === 'denied' || wasRefused) {
      await linking.openSettings();
    } else {
      setWasRefused((await requestPermission()) === 'denied');
    }
  }

  return (
    <Button
      variant="secondary"
      icon="flashlight"
      label="Use flashlight"
      onPress={enableFlashlight}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 60,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.background,
  },
});
