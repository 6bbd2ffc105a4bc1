import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { CPR_BEATS_PER_MINUTE } from '@/domain/guideMetronome';
import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
} from '@/theme';

import { useMetronome } from '../hooks/useMetronome';

/** The flash carries the beat and moves nothing, so Reduce Motion keeps it. */
const FLASH_ON = { duration: 0, reduceMotion: ReduceMotion.Never };
const FLASH_OFF = { duration: 400, reduceMotion: ReduceMotion.Never };

export function MetronomeBar() {
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));
  const showBeat = useCallback(() => {
    flashOpacity.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(1, FLASH_ON),
        withTiming(0, FLASH_OFF),
      ),
    );
  }, [flashOpacity]);
  const { isRunning, toggle } = useMetronome(showBeat);

  return (
    <View style={styles.bar}>
      <View>
        <IconCircle name="heart" size={sizes.touchTarget} />
        <Animated.View
          testID="metronome-flash"
          style={[styles.flash, flashStyle]}
        >
          <Icon name="heart" size={32} color="onPrimary" />
        </Animated.View>
      </View>
      <View style={styles.text}>
        <AppText variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {isRunning ? 'Push in time' : 'CPR beat'}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {CPR_BEATS_PER_MINUTE} a minute
        </AppText>
      </View>
      <Button
        label={isRunning ? 'Stop' : 'Start'}
        icon={isRunning ? 'stop' : 'play'}
        variant={isRunning ? 'secondary' : 'primary'}
        onPress={toggle}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flash: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
  button: { minWidth: 104 },
});
