import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import type { UnusedItem } from '@/domain/forecast';
import { formatCount } from '@/domain/formatting';
import type { Item } from '@/domain/model';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { describeUnusedItem } from '../planText';
import { PagedRows } from './PagedRows';

interface UnusedItemSectionProps {
  title: string;
  unusedItems: readonly UnusedItem<Item>[];
}

export function UnusedItemSection({
  title,
  unusedItems,
}: UnusedItemSectionProps) {
  const navigation = useRootNavigation();

  if (unusedItems.length === 0) {
    return null;
  }
  return (
    <ListSection title={title} detail={formatCount(unusedItems.length, 'item')}>
      <PagedRows
        entries={unusedItems}
        renderRow={unusedItem => (
          <ListRow
            key={unusedItem.item.id}
            icon="hourglass-outline"
            {...describeUnusedItem(unusedItem)}
            onPress={() =>
              navigation.navigate('ItemEditor', { itemId: unusedItem.item.id })
            }
          />
        )}
      />
    </ListSection>
  );
}
