import type { FileSystem } from '@/services/files';

interface TemporaryFileServices {
  files: FileSystem;
  createId(): string;
}

/** Never rejects: a leftover is removed at the next start-up. */
export async function removeTemporaryPath(
  files: FileSystem,
  path: string,
): Promise<void> {
  await files.remove(path).catch(() => undefined);
}

/** Empties the temporary directory, including what a killed app left. Never rejects. */
export async function removeTemporaryFiles(files: FileSystem): Promise<void> {
  const directory = files.temporaryDirectory;
  const names = await files.listDirectory(directory).catch(() => []);
  for (const name of names) {
    await removeTemporaryPath(files, `${directory}/${name}`);
  }
}

/** Runs `task` with a new, empty directory, and removes it however `task` ends. */
export async function withTemporaryDirectory<Result>(
  { files, createId }: TemporaryFileServices,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${files.temporaryDirectory}/${createId()}`;
  try {
    await files.makeDirectory(directory);
    return await task(directory);
  } finally {
    await removeTemporaryPath(files, directory);
  }
}
