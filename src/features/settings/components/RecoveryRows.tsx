import { ListRow } from '@/components/ListRow';

import { useBackupActions } from '../hooks/useBackupActions';
import { EraseRow } from './EraseRow';

/** Ordered from the safest action to the most destructive. */
export function RecoveryRows() {
  const { startRawDataExport, startImport } = useBackupActions();

  return (
    <>
      <ListRow
        icon="download-outline"
        title="Save the raw data"
        subtitle="Do this first: a copy of what is stored"
        onPress={startRawDataExport}
      />
      <ListRow
        icon="folder-open-outline"
        title="Import a backup"
        subtitle="Replaces the stored data"
        onPress={startImport}
      />
      <EraseRow />
    </>
  );
}
