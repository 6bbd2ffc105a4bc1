import { useOverlays, type Overlays } from '@/components/overlay/useOverlays';
import { showToast } from '@/components/toast';
import { BackupError } from '@/domain/backupError';
import type { ImportMode } from '@/domain/backupMerge';
import { formatCount } from '@/domain/formatting';
import { useAppStore } from '@/hooks/useAppStore';
import type { AppStore } from '@/store/appStore';
import { exportBackup } from '@/store/backupExport';
import { importBackup } from '@/store/backupImport';
import { exportRawData } from '@/store/backupRawData';

import {
  describeMissingPhotos,
  formatCounts,
  WRITE_FAILURE,
} from '../backupText';
import { createProgressOverlay } from '../components/createProgressOverlay';
import { ImportChoiceSheet } from '../components/ImportChoiceSheet';

/** Each action reports its own progress, result and failure. */
export interface BackupActions {
  startExport(): void;
  startImport(): void;
  startRawDataExport(): void;
}

async function runExport(store: AppStore, overlays: Overlays): Promise<void> {
  const progress = createProgressOverlay(overlays, {
    icon: 'save-outline',
    title: 'Exporting backup',
  });
  const result = await exportBackup(store, progress.report).finally(
    progress.close,
  );
  if (result === null) {
    return;
  }
  const contents = `${formatCount(result.itemCount, 'item')} and ${formatCount(result.photoCount, 'photo')}`;
  if (result.missingPhotoCount === 0) {
    showToast(`Backup saved: ${contents}`);
  } else {
    await overlays.showMessage({
      icon: 'save-outline',
      title: 'Backup saved',
      message: `It holds ${contents}. ${formatCount(result.missingPhotoCount, 'photo')} could not be found on this phone.`,
    });
  }
}

async function runImport(store: AppStore, overlays: Overlays): Promise<void> {
  const progress = createProgressOverlay(overlays, {
    icon: 'folder-open-outline',
    title: 'Importing backup',
  });
  const result = await importBackup(store, {
    onProgress: progress.report,
    chooseMode(preview) {
      progress.close();
      return overlays.open<ImportMode>(close => (
        <ImportChoiceSheet preview={preview} onClose={close} />
      ));
    },
  }).finally(progress.close);
  if (result === null) {
    return;
  }
  const title = result.mode === 'merge' ? 'Backup merged' : 'Backup restored';
  if (result.missingPhotoCount === 0) {
    showToast(`${title}: ${formatCounts(result)}`);
  } else {
    await overlays.showMessage({
      icon: 'checkmark-outline',
      title,
      message: `You now have ${formatCounts(result)}. ${describeMissingPhotos(result.missingPhotoCount)}`,
    });
  }
}

async function runRawDataExport(
  store: AppStore,
  overlays: Overlays,
): Promise<void> {
  const progress = createProgressOverlay(overlays, {
    icon: 'download-outline',
    title: 'Saving raw data',
  });
  const result = await exportRawData(store, progress.report).finally(
    progress.close,
  );
  if (result === null) {
    return;
  }
  const unreadableCount = result.unreadableKeys.length;
  const partCount = unreadableCount + Object.keys(result.values).length;
  if (unreadableCount === 0) {
    showToast('Raw data saved');
  } else {
    await overlays.showMessage({
      icon: 'warning-outline',
      title: 'The saved file is incomplete',
      message: `It has your photos, but ${unreadableCount} of the ${partCount} parts of your data could not be read. Restart the phone and try again before you erase anything.`,
    });
  }
}

export function useBackupActions(): BackupActions {
  const store = useAppStore();
  const overlays = useOverlays();

  function showFailure(title: string, fallbackMessage: string) {
    return (error: unknown): Promise<void> => {
      const cause =
        error instanceof BackupError ? error.userMessage : fallbackMessage;
      return overlays.showMessage({
        icon: 'alert-circle-outline',
        tone: 'danger',
        title,
        message: `${cause}\n\nYour data is unchanged.`,
      });
    };
  }

  return {
    startExport() {
      runExport(store, overlays).catch(
        showFailure('Could not export', WRITE_FAILURE),
      );
    },
    startImport() {
      runImport(store, overlays).catch(
        showFailure(
          'Could not import',
          'The file could not be read or saved — storage full?',
        ),
      );
    },
    startRawDataExport() {
      runRawDataExport(store, overlays).catch(
        showFailure('Could not save the raw data', WRITE_FAILURE),
      );
    },
  };
}
