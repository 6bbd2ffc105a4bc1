import { StyleSheet, View } from 'react-native';

import type { ItemDraft } from '@/domain/model';
import { colors, radius } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ConsumeButtonProps {
  item: Pick<ItemDraft, 'name' | 'quantity'>;
  onPress(): void;
}

/** The minus button of an item row. */
export function ConsumeButton({ item, onPress }: ConsumeButtonProps) {
  const isUsedUp = item.quantity === 0;
  return (
    <Touchable
      aria-label={`Use one: ${item.name}`}
      disabled={isUsedUp}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={styles.circle}>
        <Icon name="remove" size={20} color={isUsedUp ? 'inactive' : 'text'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.round,
  },
});
