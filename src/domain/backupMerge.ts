import type { Backup } from './backup';
import { checkItemCount, checkMemberCounts } from './backupLimits';
import type { HouseholdData, Item, Settings, SquadMember } from './model';

export type ImportMode = 'replace' | 'merge';

/** The household after an import, before any photo is copied. */
export interface ImportPlan {
  squad: readonly SquadMember[];
  settings: Settings;
  /** Items on the phone that stay as they are. */
  keptItems: readonly Item[];
  /** Items taken from the backup. Their `photoUris` name files in the archive. */
  importedItems: readonly Item[];
}

function planReplacement(backup: Backup): ImportPlan {
  return {
    squad: backup.squad,
    settings: {
      ...backup.settings,
      // Whoever imports a backup is already past the tour.
      tourCompleted: true,
      lastBackupAt: backup.exportedAt,
    },
    keptItems: [],
    importedItems: backup.items,
  };
}

/** The phone wins a tie. Members have no `updatedAt`, so each match is a tie. */
function planMerge(current: HouseholdData, backup: Backup): ImportPlan {
  const memberIds = new Set(current.squad.map(member => member.id));
  const squad = [
    ...current.squad,
    ...backup.squad.filter(member => !memberIds.has(member.id)),
  ];

  const updateTimes = new Map(
    current.items.map(item => [item.id, item.updatedAt]),
  );
  const importedItems = backup.items.filter(item => {
    const updatedAt = updateTimes.get(item.id);
    return updatedAt === undefined || item.updatedAt > updatedAt;
  });
  const importedIds = new Set(importedItems.map(item => item.id));
  const keptItems = current.items.filter(item => !importedIds.has(item.id));

  checkMemberCounts(squad, 'Merging would make');
  checkItemCount(keptItems.length + importedItems.length, 'Merging would make');
  return { squad, settings: current.settings, keptItems, importedItems };
}

/** Throws a BackupError when the result would exceed a squad or item limit. */
export function planImport(
  mode: ImportMode,
  current: HouseholdData,
  backup: Backup,
): ImportPlan {
  return mode === 'replace'
    ? planReplacement(backup)
    : planMerge(current, backup);
}

/**
 * Returns the `photoUris` to store for `importedItem`. When the file names
 * photos and holds none of them, as a bare JSON file does, the photos of the
 * matching `currentItem` stay, because they may be the only copies.
 */
export function choosePhotoNames(
  importedItem: Item,
  copiedNames: string[],
  currentItem: Item | undefined,
): string[] {
  const areAllMissing =
    importedItem.photoUris.length > 0 && copiedNames.length === 0;
  return areAllMissing && currentItem ? currentItem.photoUris : copiedNames;
}
