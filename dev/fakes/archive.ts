import { unzipSync, zipSync } from 'fflate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Archive, ArchiveEntry } from '@/services/archive';

import type { FakeFileSystem } from '../../test/fakeFileSystem';

export interface FakeArchiveState {
  /** Makes createArchive and extractEntry reject, as a full disk does. */
  isFailing: boolean;
}

export interface FakeArchive extends Archive {
  state: StoreApi<FakeArchiveState>;
}

/** Reads and writes real zip files in the fake file system. */
export function createFakeArchive(files: FakeFileSystem): FakeArchive {
  const state = createStore<FakeArchiveState>(() => ({ isFailing: false }));

  function checkSpace(): void {
    if (state.getState().isFailing) {
      throw new Error('ENOSPC: no space left on device');
    }
  }

  return {
    state,
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await files.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, size: originalSize, isEncrypted: false });
          return false;
        },
      });
      return entries;
    },
    async createArchive(sourceDirectory, archivePath, onProgress) {
      checkSpace();
      const contents: Record<string, Uint8Array> = {};
      for (const path of files.listFiles(sourceDirectory)) {
        contents[path.slice(sourceDirectory.length + 1)] =
          await files.readBytes(path);
      }
      files.writeBytes(archivePath, zipSync(contents, { level: 1 }));
      onProgress(1);
    },
    async extractEntry(archivePath, entryPath, outputDirectory, onProgress) {
      checkSpace();
      const matches = Object.entries(
        unzipSync(await files.readBytes(archivePath), {
          filter: ({ name }) => `${name}/`.startsWith(`${entryPath}/`),
        }),
      );
      if (matches.length === 0) {
        throw new Error(`Entry ${entryPath} was not found in the archive`);
      }
      if (matches.some(([name]) => name.split('/').includes('..'))) {
        throw new Error(`An entry of ${entryPath} leaves ${outputDirectory}`);
      }
      files.writeFiles(
        Object.fromEntries(
          matches
            .filter(([name]) => !name.endsWith('/'))
            .map(([name, bytes]) => [`${outputDirectory}/${name}`, bytes]),
        ),
      );
      onProgress?.(1);
    },
  };
}
