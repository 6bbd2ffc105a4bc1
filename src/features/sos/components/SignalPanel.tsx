import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { MorsePattern } from '@/components/MorsePattern';
import { formatSignalDuration } from '@/domain/morse';
import { colors, COMPACT_MAX_FONT_SCALE, radius, spacing } from '@/theme';

import type { SosSignal, TorchStatus } from '../sosSignal';

const MODE_LABELS: Record<TorchStatus, string> = {
  starting: 'Starting the flashlight…',
  ready: 'Flashlight and vibration',
  unavailable: 'Flashlight unavailable — vibration only',
};

const LETTER_SPACING = 10;

interface SignalPanelProps {
  signal: SosSignal;
  canUseTorch: boolean;
  isCompact: boolean;
}

export function SignalPanel({
  signal,
  canUseTorch,
  isCompact,
}: SignalPanelProps) {
  const { symbolIndex, isOn, elapsedSeconds, torchStatus } = useStore(
    signal.state,
  );
  return (
    <View
      testID="signal-panel"
      style={[styles.panel, isCompact && styles.compactPanel]}
    >
      <View style={styles.title}>
        <AppText
          variant="overline"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.duration}
        >
          Signalling · {formatSignalDuration(elapsedSeconds)}
        </AppText>
        <AppText
          role="heading"
          variant={isCompact ? 'figureLarge' : 'display'}
          color="primary"
          style={styles.letters}
        >
          SOS
        </AppText>
      </View>
      <MorsePattern symbolIndex={symbolIndex} isOn={isOn} />
      <AppText
        aria-live="polite"
        variant="caption"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {MODE_LABELS[canUseTorch ? torchStatus : 'unavailable']}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Opaque, so that it stays legible over the flash.
  panel: {
    gap: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
  compactPanel: { gap: spacing.sm, paddingVertical: spacing.sm },
  title: { alignItems: 'center' },
  duration: { fontVariant: ['tabular-nums'] },
  // The padding balances the spacing that follows the last letter.
  letters: { letterSpacing: LETTER_SPACING, paddingLeft: LETTER_SPACING },
});
