import { BackupError } from './backupError';
import { checkJsonSize, checkUnpackedSize } from './backupLimits';

export const BACKUP_JSON_NAME = 'backup.json';
export const BACKUP_PHOTO_DIRECTORY = 'photos';

/** Every zip file starts with the letters `PK`. JSON cannot. */
export const ZIP_SIGNATURE = [0x50, 0x4b];

interface Entry {
  path: string;
  size: number;
  isEncrypted: boolean;
}

/** Entry paths within an archive. */
export interface BackupLayout {
  jsonPath: string;
  /** Null when the archive has no photo directory. */
  photoDirectory: string | null;
}

export function hasZipSignature(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function checkEntryPath({ path }: Entry): void {
  // Windows PowerShell writes these. Android unpacks them to directories, and iOS does not.
  if (path.includes('\\')) {
    throw new BackupError(
      'backslashPaths',
      `Entry path ${path} has a backslash`,
    );
  }
  if (path.split('/').includes('..')) {
    throw new BackupError(
      'damagedArchive',
      `Entry path ${path} leaves the archive`,
    );
  }
}

function isBackupJson(path: string): boolean {
  const segments = path.split('/');
  return (
    segments[segments.length - 1] === BACKUP_JSON_NAME &&
    !segments.includes('__MACOSX')
  );
}

function findJsonEntry(entries: readonly Entry[]): Entry {
  const matches = entries.filter(entry => isBackupJson(entry.path));
  const [jsonEntry] = matches;
  if (jsonEntry === undefined) {
    throw new BackupError(
      'notABackup',
      `No entry is named ${BACKUP_JSON_NAME}`,
      `This zip has no ${BACKUP_JSON_NAME} in it.`,
    );
  }
  if (matches.length > 1) {
    throw new BackupError(
      'severalBackups',
      `${matches.length} entries are named ${BACKUP_JSON_NAME}`,
    );
  }
  return jsonEntry;
}

/**
 * Finds the backup among `entries` and checks the size limits. A zip that was
 * unpacked and packed again may have a wrapping directory and extra files.
 */
export function findBackupLayout(entries: readonly Entry[]): BackupLayout {
  entries.forEach(checkEntryPath);
  const jsonEntry = findJsonEntry(entries);
  if (entries.some(entry => entry.isEncrypted)) {
    throw new BackupError('encryptedArchive', 'An entry is encrypted');
  }
  checkJsonSize(jsonEntry.size);
  checkUnpackedSize(entries.reduce((total, entry) => total + entry.size, 0));

  const photoDirectory =
    jsonEntry.path.slice(0, -BACKUP_JSON_NAME.length) + BACKUP_PHOTO_DIRECTORY;
  const hasPhotos = entries.some(entry =>
    entry.path.startsWith(`${photoDirectory}/`),
  );
  return {
    jsonPath: jsonEntry.path,
    photoDirectory: hasPhotos ? photoDirectory : null,
  };
}
