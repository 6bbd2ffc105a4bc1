import { ListRow } from '@/components/ListRow';
import { useOverlays } from '@/components/overlay/useOverlays';
import { useAppStore } from '@/hooks/useAppStore';

import { describeErasure } from '../backupText';
import { EraseDialog } from './EraseDialog';

export function EraseRow() {
  const store = useAppStore();
  const overlays = useOverlays();

  function openDialog(): void {
    const state = store.getState();
    const message = describeErasure(state.status === 'ready' ? state : null);
    void overlays.open(close => (
      <EraseDialog message={message} onClose={() => close(null)} />
    ));
  }

  return (
    <ListRow
      icon="trash-outline"
      tone="danger"
      title="Erase all data"
      trailing={null}
      onPress={openDialog}
    />
  );
}
