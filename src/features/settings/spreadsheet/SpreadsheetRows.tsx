import { ListRow } from '@/components/ListRow';
import { useOverlays } from '@/components/overlay/useOverlays';
import { showToast } from '@/components/toast';
import { formatCount } from '@/domain/formatting';
import { useAppStore } from '@/hooks/useAppStore';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { exportSpreadsheet } from '@/store/spreadsheetExport';

import { WRITE_FAILURE } from '../backupText';
import { createProgressOverlay } from '../components/createProgressOverlay';

export function SpreadsheetRows() {
  const store = useAppStore();
  const overlays = useOverlays();
  const navigation = useRootNavigation();

  async function startExport(): Promise<void> {
    const progress = createProgressOverlay(overlays, {
      icon: 'grid-outline',
      title: 'Exporting spreadsheet',
    });
    try {
      const itemCount = await exportSpreadsheet(store, progress.report).finally(
        progress.close,
      );
      if (itemCount === 0) {
        showToast('Empty spreadsheet saved. Fill it in, then import it.');
      } else if (itemCount !== null) {
        showToast(`Spreadsheet saved: ${formatCount(itemCount, 'item')}`);
      }
    } catch {
      await overlays.showMessage({
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: 'Could not export',
        message: WRITE_FAILURE,
      });
    }
  }

  return (
    <>
      <ListRow
        icon="grid-outline"
        title="Export spreadsheet"
        subtitle="CSV, opens in Excel or Numbers"
        onPress={startExport}
      />
      <ListRow
        icon="download-outline"
        title="Import spreadsheet"
        subtitle="See a preview first"
        onPress={() => navigation.navigate('SpreadsheetImport')}
      />
    </>
  );
}
