import { listPhotoNames } from '@/domain/backup';
import type { HouseholdCounts, ImportPreview } from '@/domain/backupPreview';
import { formatCount, formatDate } from '@/domain/formatting';
import { toIsoDate } from '@/domain/isoDate';
import type { HouseholdData, IsoTimestamp } from '@/domain/model';

type Phone = NonNullable<ImportPreview['phone']>;

export const WRITE_FAILURE = 'The file could not be written — storage full?';

export function formatBackupDate(timestamp: IsoTimestamp): string {
  return formatDate(toIsoDate(new Date(timestamp)));
}

/** `34 items and 4 squad members`. */
export function formatCounts(counts: HouseholdCounts): string {
  return `${formatCount(counts.itemCount, 'item')} and ${formatCount(counts.memberCount, 'squad member')}`;
}

export function describeResult(counts: HouseholdCounts): string {
  return `Result: ${formatCount(counts.itemCount, 'item')}, ${formatCount(counts.memberCount, 'member')}`;
}

export function hasRecords(counts: HouseholdCounts): boolean {
  return counts.itemCount + counts.memberCount > 0;
}

export function describeMissingPhotos(missingPhotoCount: number): string {
  return missingPhotoCount === 1
    ? '1 photo is missing from the file.'
    : `${formatCount(missingPhotoCount, 'photo')} are missing from the file.`;
}

export function describeMerge({ merge, memberCount }: Phone): string {
  if (merge.refusal !== null) {
    return merge.refusal;
  }
  const { addedItemCount, updatedItemCount, addedMemberCount } = merge;
  if (addedItemCount + updatedItemCount + addedMemberCount === 0) {
    return 'This phone already has everything in the backup. Nothing will change.';
  }
  const sentences = [
    addedItemCount > 0 && `Adds ${formatCount(addedItemCount, 'item')}.`,
    updatedItemCount > 0 &&
      `Updates ${formatCount(updatedItemCount, 'item')} that the backup has a newer version of.`,
    addedMemberCount > 0 && memberCount > 0
      ? `Your squad grows from ${memberCount} to ${merge.memberCount}: check that nobody is counted twice.`
      : 'Your settings stay as they are.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function describeReplacement(phone: Phone | null): string {
  if (phone === null) {
    return 'The data and photos now on this phone will be gone for good. Save the raw data first if you may need it.';
  }
  return hasRecords(phone)
    ? `The ${formatCounts(phone)} now on this phone will be replaced, along with photos and settings.`
    : 'Restores the items, squad and settings in the backup.';
}

/** `data` is null when the stored data could not be loaded. */
export function describeErasure(data: HouseholdData | null): string {
  const loss = data
    ? `${formatCount(data.items.length, 'item')}, ${formatCount(listPhotoNames(data.items).length, 'photo')} and ${formatCount(data.squad.length, 'squad member')}`
    : 'Every item, photo and squad member';
  return `${loss} will be gone for good, with your settings and alerts.`;
}
