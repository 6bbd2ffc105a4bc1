import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useIsPastDoubleTap } from '@/hooks/useIsPastDoubleTap';
import { colors, radius, spacing } from '@/theme';

const MIN_RING_SIZE = 148;
const MAX_RING_SIZE = 260;
const RING_GAP_RATIO = 0.07;

/** As large as the free height allows. */
export function StopButton({ onPress }: { onPress(): void }) {
  const [ringSize, setRingSize] = useState(MIN_RING_SIZE);
  // Stop appears under the finger that opened SOS.
  const isEnabled = useIsPastDoubleTap();

  function fitRing({ nativeEvent }: LayoutChangeEvent): void {
    setRingSize(Math.min(nativeEvent.layout.height, MAX_RING_SIZE));
  }

  const ringStyle = {
    width: ringSize,
    height: ringSize,
    padding: ringSize * RING_GAP_RATIO,
  };
  return (
    <View onLayout={fitRing} style={styles.area}>
      <View style={[styles.ring, ringStyle]}>
        <Touchable
          aria-label="Stop"
          accessibilityHint="Ends the SOS signal"
          disabled={!isEnabled}
          onPress={() => onPress()}
          style={styles.button}
        >
          <View style={styles.square} />
          <AppText variant="figureLarge" color="onPrimary">
            Stop
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    flexBasis: MIN_RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that its size does not feed back into the measured height.
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.borderAccent,
    borderRadius: radius.round,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  square: {
    width: 26,
    height: 26,
    borderRadius: 4,
    backgroundColor: colors.onPrimary,
  },
});
