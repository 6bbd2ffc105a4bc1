import { formatNumber } from './formatting';
import {
  MAX_ARCHIVE_BYTES,
  MAX_BACKUP_JSON_BYTES,
  MAX_ITEM_COUNT,
  MAX_MEMBERS_PER_TYPE,
} from './limits';

const EXPLANATIONS = {
  invalidJson:
    'This file is not a backup, or it is damaged: it is neither a zip nor valid JSON. Choose a file saved with Export backup.',
  notABackup:
    'This file is not a Stockdays backup. Choose a file saved with Export backup.',
  newerVersion:
    'This backup was made by a newer version of Stockdays. Update the app and try again.',
  unsupportedVersion: 'This backup is in a format that Stockdays cannot read.',
  invalidRecord: 'One record is not valid.',
  duplicateId: 'Two records have the same id.',
  tooManyItems: `Stockdays holds up to ${formatNumber(MAX_ITEM_COUNT)} items.`,
  tooManyMembers: `A squad has up to ${MAX_MEMBERS_PER_TYPE} members of each type.`,
  jsonTooLarge: `A backup’s data can be up to ${MAX_BACKUP_JSON_BYTES / 1024 ** 2} MB, not counting photos.`,
  archiveTooLarge: `A backup can be up to ${MAX_ARCHIVE_BYTES / 1024 ** 3} GB with its photos.`,
  damagedArchive:
    'This zip is damaged or incomplete. Copy it to the phone again, or choose another backup.',
  encryptedArchive:
    'This zip has a password. Unpack it, zip it again without one, and import that.',
  backslashPaths:
    'This zip was packed with a tool that phones cannot read. Import the original zip, or unpack this one and zip it again with File Explorer or Finder.',
  severalBackups:
    'This zip holds more than one backup. Unpack it and zip just the one to import.',
  extractionFailed:
    'The zip could not be unpacked. It may be damaged, or the phone’s storage may be full.',
} as const;

export type BackupErrorCode = keyof typeof EXPLANATIONS;

export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** The cause in the user's words, followed by the record or figure at fault. */
  readonly userMessage: string;

  constructor(code: BackupErrorCode, message: string, userDetail?: string) {
    super(message);
    this.name = 'BackupError';
    this.code = code;
    this.userMessage = userDetail
      ? `${EXPLANATIONS[code]} ${userDetail}`
      : EXPLANATIONS[code];
  }
}
