import { IconButton } from '@/components/IconButton';
import type { Choice } from '@/components/overlay/ChoiceSheet';
import { useOverlays } from '@/components/overlay/useOverlays';
import { ScreenHeader } from '@/components/ScreenHeader';
import { reportSaveFailure } from '@/components/toast';
import type { SortOrder } from '@/domain/model';
import { useAppStore } from '@/hooks/useAppStore';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { updateDeviceState } from '@/store/settingsActions';

const SORT_CHOICES: Choice<SortOrder>[] = [
  { value: 'expiry', title: 'Soonest expiry', icon: 'hourglass-outline' },
  { value: 'name', title: 'Name, A to Z', icon: 'text-outline' },
  { value: 'newest', title: 'Recently added', icon: 'time-outline' },
];

export function InventoryHeader({ canSort }: { canSort: boolean }) {
  const store = useAppStore();
  const overlays = useOverlays();
  const navigation = useRootNavigation();

  async function chooseSortOrder(): Promise<void> {
    const selectedValue = store.getState().deviceState.sortOrder;
    const sortOrder = await overlays.choose({
      title: 'Sort by',
      choices: SORT_CHOICES,
      selectedValue,
    });
    if (sortOrder) {
      await updateDeviceState(store, { sortOrder }).catch(reportSaveFailure);
    }
  }

  return (
    <ScreenHeader
      title="Inventory"
      left={
        canSort && (
          <IconButton
            icon="swap-vertical"
            label="Sort"
            onPress={chooseSortOrder}
          />
        )
      }
      right={
        <IconButton
          icon="barcode-outline"
          label="Scan a barcode"
          onPress={() => navigation.navigate('Scanner')}
        />
      }
    />
  );
}
