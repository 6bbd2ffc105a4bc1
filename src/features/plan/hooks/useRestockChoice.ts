import type { Choice } from '@/components/overlay/ChoiceSheet';
import { useOverlays } from '@/components/overlay/useOverlays';
import type { Item } from '@/domain/model';
import { useItemActions } from '@/hooks/useItemActions';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const CHOICES: readonly Choice<'replace' | 'addAnother' | 'delete'>[] = [
  {
    value: 'replace',
    icon: 'refresh-outline',
    title: 'Replace it',
    subtitle: 'Enter the new expiry date and quantity',
  },
  {
    value: 'addAnother',
    icon: 'add-outline',
    title: 'Add another',
    subtitle: 'Keep this one and add a new one',
  },
  { value: 'delete', icon: 'trash-outline', title: 'Delete', tone: 'danger' },
];

/** Returns a function that asks what to do with an item, and does it. It never rejects. */
export function useRestockChoice(): (item: Item) => Promise<void> {
  const navigation = useRootNavigation();
  const overlays = useOverlays();
  const { confirmDelete } = useItemActions();

  return async item => {
    const choice = await overlays.choose({
      title: item.name,
      choices: CHOICES,
    });
    if (choice === 'replace') {
      navigation.navigate('ItemEditor', {
        itemId: item.id,
        isRestocking: true,
      });
    } else if (choice === 'addAnother') {
      navigation.navigate('ItemEditor', { templateItemId: item.id });
    } else if (choice === 'delete') {
      await confirmDelete(item);
    }
  };
}
