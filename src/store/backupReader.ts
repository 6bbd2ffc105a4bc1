import { decodeBackupText, parseBackup, type Backup } from '@/domain/backup';
import {
  findBackupLayout,
  hasZipSignature,
  ZIP_SIGNATURE,
} from '@/domain/backupArchive';
import { BackupError, type BackupErrorCode } from '@/domain/backupError';
import { checkJsonSize } from '@/domain/backupLimits';
import type { Services } from '@/services';
import type { FileSystem } from '@/services/files';

import { listPhotoPaths } from './photoFiles';
import { createYieldingListener, type TransferListener } from './progress';

export interface OpenedBackup {
  backup: Backup;
  /** The unpacked path of each photo that the file holds, by its name. */
  photoPaths: ReadonlyMap<string, string>;
}

function rethrowAs(code: BackupErrorCode): (error: unknown) => never {
  return error => {
    throw new BackupError(code, `Reading the archive failed: ${error}`);
  };
}

async function isZipFile(files: FileSystem, path: string): Promise<boolean> {
  return (
    (await files.getFileSize(path)) > 0 &&
    hasZipSignature(await files.readBytes(path, ZIP_SIGNATURE.length))
  );
}

async function readJsonFile(
  files: FileSystem,
  path: string,
  onProgress: TransferListener,
): Promise<Backup> {
  onProgress('checking');
  checkJsonSize(await files.getFileSize(path));
  const text = decodeBackupText(await files.readBytes(path));
  return parseBackup(
    text,
    createYieldingListener(fraction => onProgress('checking', fraction)),
  );
}

/** The photos are unpacked last, so that an invalid backup is refused quickly. */
async function openArchive(
  { archive, files }: Services,
  archivePath: string,
  outputDirectory: string,
  onProgress: TransferListener,
): Promise<OpenedBackup> {
  const { jsonPath, photoDirectory } = findBackupLayout(
    await archive.listEntries(archivePath).catch(rethrowAs('damagedArchive')),
  );
  await archive
    .extractEntry(archivePath, jsonPath, outputDirectory)
    .catch(rethrowAs('extractionFailed'));
  const backup = await readJsonFile(
    files,
    `${outputDirectory}/${jsonPath}`,
    onProgress,
  );
  if (photoDirectory === null) {
    return { backup, photoPaths: new Map() };
  }

  await archive
    .extractEntry(archivePath, photoDirectory, outputDirectory, fraction =>
      onProgress('unpacking', fraction),
    )
    .catch(rethrowAs('extractionFailed'));
  const directory = `${outputDirectory}/${photoDirectory}`;
  return { backup, photoPaths: await listPhotoPaths(files, directory) };
}

/** Validates the zip or JSON file at `path`, and unpacks it into `outputDirectory`. */
export async function openBackupFile(
  services: Services,
  path: string,
  outputDirectory: string,
  onProgress: TransferListener,
): Promise<OpenedBackup> {
  if (await isZipFile(services.files, path)) {
    return openArchive(services, path, outputDirectory, onProgress);
  }
  const backup = await readJsonFile(services.files, path, onProgress);
  return { backup, photoPaths: new Map() };
}
