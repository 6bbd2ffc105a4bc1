import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { showToast } from '@/components/toast';
import { useAppState, useAppStore } from '@/hooks/useAppStore';
import { useTorchPermission } from '@/hooks/useTorchPermission';
import { updateDeviceState } from '@/store/settingsActions';
import { spacing } from '@/theme';

/** Asks once, ahead of need: a permission dialog pauses a running SOS on Android. */
export function FlashlightOffer() {
  const store = useAppStore();
  const hasOffered = useAppState(
    state => state.deviceState.hasOfferedFlashlight,
  );
  const { hasTorch, permission, requestPermission } = useTorchPermission();
  const [isAnswered, setIsAnswered] = useState(false);

  if (hasOffered || isAnswered || !hasTorch || permission !== 'undetermined') {
    return null;
  }

  async function closeOffer(): Promise<void> {
    setIsAnswered(true);
    try {
      await updateDeviceState(store, { hasOfferedFlashlight: true });
    } catch {
      // Without the stored flag, the next launch only makes the offer again.
    }
  }

  async function acceptOffer(): Promise<void> {
    void closeOffer();
    if ((await requestPermission()) === 'granted') {
      showToast('SOS can now use the flashlight');
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle name="flashlight-outline" />
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            Let SOS use the flashlight
          </AppText>
          <AppText variant="caption" color="textMuted">
            It needs camera access. Allow it now, so that nothing holds you up
            in an emergency.
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button variant="secondary" label="Not now" onPress={closeOffer} />
        <Button label="Allow" onPress={acceptOffer} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
