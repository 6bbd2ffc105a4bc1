import { StyleSheet, View } from 'react-native';

import { SOS_LETTERS } from '@/domain/morse';
import { type ColorName, colors, radius, spacing } from '@/theme';

const SYMBOLS_PER_LETTER = 3;

interface MorsePatternProps {
  /** The symbol being sent, from 0 to 8. Omit it to show the whole pattern. */
  symbolIndex?: number;
  /** False during the gap that follows the symbol. */
  isOn?: boolean;
}

function getSymbolColor(
  index: number,
  { symbolIndex = Infinity, isOn = true }: MorsePatternProps,
): ColorName {
  if (index > symbolIndex) {
    return 'borderAccent';
  }
  return index === symbolIndex && isOn ? 'text' : 'primary';
}

/** SOS in Morse: sent symbols are orange, the current one white, the rest dim. */
export function MorsePattern(props: MorsePatternProps) {
  return (
    <View
      accessible
      role="img"
      aria-label="SOS in Morse code: three short, three long, three short"
      style={styles.pattern}
    >
      {SOS_LETTERS.map((symbols, letterIndex) => (
        <View key={letterIndex} style={styles.letter}>
          {symbols.map((symbol, offset) => {
            const index = letterIndex * SYMBOLS_PER_LETTER + offset;
            const backgroundColor = colors[getSymbolColor(index, props)];
            return (
              <View
                key={index}
                testID="morse-symbol"
                style={[styles[symbol], { backgroundColor }]}
              />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  letter: { flexDirection: 'row', gap: 6 },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  dash: { width: 34, height: 12, borderRadius: radius.round },
});
