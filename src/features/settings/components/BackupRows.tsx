import { ListRow } from '@/components/ListRow';
import { useAppState } from '@/hooks/useAppStore';

import { formatBackupDate } from '../backupText';
import { useBackupActions } from '../hooks/useBackupActions';

export function BackupRows() {
  const lastBackupAt = useAppState(state => state.settings.lastBackupAt);
  const { startExport, startImport } = useBackupActions();

  return (
    <>
      <ListRow
        icon="save-outline"
        title="Export backup"
        subtitle={
          lastBackupAt === null
            ? 'No backup yet'
            : `Last backup ${formatBackupDate(lastBackupAt)}`
        }
        onPress={startExport}
      />
      <ListRow
        icon="folder-open-outline"
        title="Import backup"
        subtitle="Replace or merge"
        onPress={startImport}
      />
    </>
  );
}
