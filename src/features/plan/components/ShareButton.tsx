import { IconButton } from '@/components/IconButton';
import { showErrorToast } from '@/components/toast';
import { countEntries, type ShoppingList } from '@/domain/shoppingList';
import { formatShoppingList } from '@/domain/shoppingListText';
import { useServices } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useToday';

export function ShareButton({ list }: { list: ShoppingList }) {
  const { sharing } = useServices();
  const today = useToday();

  function shareList(): void {
    sharing
      .shareText(formatShoppingList(list, today))
      .catch(() => showErrorToast('Could not share the list. Try again.'));
  }

  return (
    <IconButton
      icon="share-outline"
      label="Share shopping list"
      isDisabled={countEntries(list) === 0}
      onPress={shareList}
    />
  );
}
