import { useRecyclingState } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
  type SwipeableProps,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ConsumeButton } from '@/components/ConsumeButton';
import { ItemRow } from '@/components/ItemRow';
import type { Item } from '@/domain/model';
import { useItemActions } from '@/hooks/useItemActions';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useToday } from '@/hooks/useToday';
import { colors, radius } from '@/theme';

import { SwipeDeleteButton } from './SwipeDeleteButton';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SwipeableItemRowProps {
  item: Item;
  isFirst: boolean;
  isLast: boolean;
}

/** One segment of a category's card. Each row draws its own part of the border. */
export const SwipeableItemRow = memo(function ItemRowSegment({
  item,
  isFirst,
  isLast,
}: SwipeableItemRowProps) {
  const today = useToday();
  const navigation = useRootNavigation();
  const { consumeOne, confirmDelete } = useItemActions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [item.id]);

  // The list recycles rows, so an open swipe would move to another item.
  // A key would also prevent that, but it remounts every row that scrolls in.
  useLayoutEffect(() => swipeableRef.current?.reset(), [item.id]);

  function requestDelete(): void {
    swipeableRef.current?.close();
    void confirmDelete(item);
  }

  function openEditor(): void {
    if (!isSwiped) {
      navigation.navigate('ItemEditor', { itemId: item.id });
    }
  }

  const renderDeleteButton: SwipeableProps['renderRightActions'] = (
    _progress,
    translation,
  ) => (
    <SwipeDeleteButton
      itemName={item.name}
      isRevealed={isSwiped}
      translation={translation}
      onPress={requestDelete}
    />
  );

  return (
    <View
      style={[styles.segment, isFirst && styles.first, isLast && styles.last]}
    >
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={isFirst && styles.withoutDivider}
        renderRightActions={renderDeleteButton}
        onSwipeableWillOpen={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
      >
        <ItemRow
          testID="inventory-row"
          item={item}
          today={today}
          onPress={openEditor}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={requestDelete}
          control={
            <ConsumeButton item={item} onPress={() => consumeOne(item)} />
          }
        />
      </ReanimatedSwipeable>
    </View>
  );
});

const styles = StyleSheet.create({
  segment: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  withoutDivider: { marginTop: -1 },
});
