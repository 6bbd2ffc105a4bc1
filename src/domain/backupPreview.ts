import { listPhotoNames, type Backup } from './backup';
import { BackupError } from './backupError';
import { planImport } from './backupMerge';
import type { HouseholdData, IsoTimestamp } from './model';

export interface HouseholdCounts {
  itemCount: number;
  memberCount: number;
}

export type MergePreview =
  | { refusal: string }
  | (HouseholdCounts & {
      refusal: null;
      addedItemCount: number;
      updatedItemCount: number;
      addedMemberCount: number;
    });

/** What the user sees before choosing between replacing and merging. */
export interface ImportPreview {
  exportedAt: IsoTimestamp;
  /** Also the result of replacing. */
  file: HouseholdCounts;
  photoCount: number;
  missingPhotoCount: number;
  /** Null when the stored data could not be loaded, which rules out a merge. */
  phone: (HouseholdCounts & { merge: MergePreview }) | null;
}

function countRecords({ items, squad }: HouseholdData): HouseholdCounts {
  return { itemCount: items.length, memberCount: squad.length };
}

function previewMerge(current: HouseholdData, backup: Backup): MergePreview {
  try {
    const { keptItems, importedItems, squad } = planImport(
      'merge',
      current,
      backup,
    );
    const updatedItemCount = current.items.length - keptItems.length;
    return {
      refusal: null,
      itemCount: keptItems.length + importedItems.length,
      memberCount: squad.length,
      addedItemCount: importedItems.length - updatedItemCount,
      updatedItemCount,
      addedMemberCount: squad.length - current.squad.length,
    };
  } catch (error) {
    if (error instanceof BackupError) {
      return { refusal: error.userMessage };
    }
    throw error;
  }
}

export function previewImport(
  current: HouseholdData | null,
  backup: Backup,
  hasPhoto: (name: string) => boolean,
): ImportPreview {
  const photoNames = listPhotoNames(backup.items);
  const photoCount = photoNames.filter(hasPhoto).length;
  return {
    exportedAt: backup.exportedAt,
    file: countRecords(backup),
    photoCount,
    missingPhotoCount: photoNames.length - photoCount,
    phone: current && {
      ...countRecords(current),
      merge: previewMerge(current, backup),
    },
  };
}
