import { BackupError } from './backupError';
import { formatNumber } from './formatting';
import { MEMBER_TYPE_LABELS } from './labels';
import {
  MAX_ARCHIVE_BYTES,
  MAX_BACKUP_JSON_BYTES,
  MAX_ITEM_COUNT,
  MAX_MEMBERS_PER_TYPE,
} from './limits';
import { MEMBER_TYPES } from './model';

// Export, import and merge share these checks. Each throws a BackupError.

/** Starts the sentence that reports the count to the user. */
export type CountSubject = 'This backup has' | 'Merging would make';

export function checkItemCount(itemCount: number, subject: CountSubject): void {
  if (itemCount > MAX_ITEM_COUNT) {
    throw new BackupError(
      'tooManyItems',
      `itemCount ${itemCount} exceeds ${MAX_ITEM_COUNT}`,
      `${subject} ${formatNumber(itemCount)}.`,
    );
  }
}

export function checkMemberCounts(
  squad: readonly { type?: unknown }[],
  subject: CountSubject,
): void {
  for (const type of MEMBER_TYPES) {
    const memberCount = squad.filter(member => member.type === type).length;
    if (memberCount > MAX_MEMBERS_PER_TYPE) {
      throw new BackupError(
        'tooManyMembers',
        `memberCount ${memberCount} of type ${type} exceeds ${MAX_MEMBERS_PER_TYPE}`,
        `${subject} ${formatNumber(memberCount)} of the type “${MEMBER_TYPE_LABELS[type]}”.`,
      );
    }
  }
}

export function checkJsonSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_JSON_BYTES) {
    throw new BackupError(
      'jsonTooLarge',
      `JSON byteCount ${byteCount} exceeds ${MAX_BACKUP_JSON_BYTES}`,
    );
  }
}

export function checkUnpackedSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new BackupError(
      'archiveTooLarge',
      `Unpacked byteCount ${byteCount} exceeds ${MAX_ARCHIVE_BYTES}`,
    );
  }
}
