import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, COMPACT_MAX_FONT_SCALE } from '@/theme';

interface SwipeDeleteButtonProps {
  itemName: string;
  isRevealed: boolean;
  /** The row's horizontal offset, negative while it is swiped left. */
  translation: SharedValue<number>;
  onPress(): void;
}

export function SwipeDeleteButton({
  itemName,
  isRevealed,
  translation,
  onPress,
}: SwipeDeleteButtonProps) {
  // At a fractional pixel density, its fill would show around the closed row.
  const visibility = useAnimatedStyle(() => ({
    opacity: translation.value < 0 ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden={!isRevealed} style={visibility}>
      <Touchable
        aria-label={`Delete ${itemName}`}
        onPress={onPress}
        style={styles.button}
      >
        <Icon name="trash-outline" color="onPrimary" />
        <AppText
          variant="label"
          color="onPrimary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Delete
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    width: 84,
    alignItems: 'center',
    backgroundColor: colors.danger,
  },
});
