import { CATEGORY_ICONS } from '@/components/iconNames';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { formatCount } from '@/domain/formatting';
import { countEntries, type ShoppingList } from '@/domain/shoppingList';
import { describePurchase, describeRestock } from '@/domain/shoppingListText';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useToday } from '@/hooks/useToday';

import { useRestockChoice } from '../hooks/useRestockChoice';
import { PagedRows } from './PagedRows';

export function ShoppingListSection({ list }: { list: ShoppingList }) {
  const navigation = useRootNavigation();
  const today = useToday();
  const chooseRestockAction = useRestockChoice();
  const entryCount = countEntries(list);

  if (entryCount === 0) {
    return (
      <ListSection title="Shopping list">
        <ListRow
          icon="cart-outline"
          title="Nothing to buy"
          subtitle="Nothing is expired, expiring soon or used up"
        />
      </ListSection>
    );
  }
  return (
    <ListSection title="Shopping list" detail={formatCount(entryCount, 'item')}>
      {list.purchases.map(purchase => (
        <ListRow
          key={purchase.supply}
          icon={CATEGORY_ICONS[purchase.supply]}
          {...describePurchase(purchase, list.targetDays)}
          onPress={() =>
            navigation.navigate('ItemEditor', { initialValues: purchase.draft })
          }
        />
      ))}
      <PagedRows
        entries={list.restocks}
        renderRow={restock => (
          <ListRow
            key={restock.item.id}
            icon={CATEGORY_ICONS[restock.item.category]}
            {...describeRestock(restock, today)}
            onPress={() => chooseRestockAction(restock.item)}
          />
        )}
      />
    </ListSection>
  );
}
