import { Banner } from '@/components/Banner';
import { formatCount } from '@/domain/formatting';
import type { Item } from '@/domain/model';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function MissingDataBanner({ items }: { items: readonly Item[] }) {
  const navigation = useRootNavigation();
  const [firstItem] = items;

  if (firstItem === undefined) {
    return null;
  }
  const isSingleItem = items.length === 1;
  const subject = isSingleItem
    ? `${firstItem.name} is`
    : `${formatCount(items.length, 'item')} are`;

  const openItems = (): void => {
    if (isSingleItem) {
      navigation.navigate('ItemEditor', { itemId: firstItem.id });
    } else {
      const selection = {
        label: 'No calorie/volume data',
        itemIds: items.map(item => item.id),
      };
      navigation.popTo('Tabs', { screen: 'Inventory', params: { selection } });
    }
  };

  return (
    <Banner
      icon="help-circle-outline"
      message={`${subject} left out: no calorie or volume data.`}
      action={{ label: 'Fix', onPress: openItems }}
    />
  );
}
