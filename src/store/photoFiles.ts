import type { Item } from '@/domain/model';
import type { Services } from '@/services';
import type { FileSystem } from '@/services/files';

/** A photo in an open editor: already stored, or new and still in a temporary file. */
export type PhotoDraft =
  { kind: 'stored'; fileName: string } | { kind: 'temporary'; path: string };

export function getPhotoDirectory(files: FileSystem): string {
  return `${files.documentDirectory}/photos`;
}

export function getPhotoPath(files: FileSystem, fileName: string): string {
  return `${getPhotoDirectory(files)}/${fileName}`;
}

/** Returns the path of each file in `directory`, by its name. */
export async function listPhotoPaths(
  files: FileSystem,
  directory: string,
): Promise<Map<string, string>> {
  const fileNames = await files.listDirectory(directory);
  return new Map(fileNames.map(name => [name, `${directory}/${name}`]));
}

/** Never rejects: a file that remains is removed after the next load. */
export async function removePhotos(
  files: FileSystem,
  fileNames: readonly string[],
): Promise<void> {
  for (const fileName of fileNames) {
    await files.remove(getPhotoPath(files, fileName)).catch(() => undefined);
  }
}

/** Copies `sourcePath` into the photo directory, and returns its new file name. */
export async function copyPhoto(
  { files, createId }: Services,
  sourcePath: string,
): Promise<string> {
  const extension =
    /\.[a-z0-9]{1,5}$/i.exec(sourcePath)?.[0].toLowerCase() ?? '.jpg';
  const fileName = `${createId()}${extension}`;
  try {
    await files.makeDirectory(getPhotoDirectory(files));
    await files.copyFile(sourcePath, getPhotoPath(files, fileName));
  } catch (error) {
    await removePhotos(files, [fileName]);
    throw error;
  }
  return fileName;
}

/** Never rejects. Call it inside a transaction, so that no save is between copy and commit. */
export async function removeUnreferencedPhotos(
  files: FileSystem,
  items: readonly Item[],
): Promise<void> {
  const fileNames = await files
    .listDirectory(getPhotoDirectory(files))
    .catch(() => []);
  if (fileNames.length === 0) {
    return;
  }
  const referencedNames = new Set(items.flatMap(item => item.photoUris));
  await removePhotos(
    files,
    fileNames.filter(fileName => !referencedNames.has(fileName)),
  );
}
