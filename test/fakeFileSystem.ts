import { strToU8 } from 'fflate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileSystem } from '@/services/files';

export type FileOperation =
  | 'makeDirectory'
  | 'listDirectory'
  | 'getFileSize'
  | 'copyFile'
  | 'remove'
  | 'readBytes'
  | 'writeText';

export interface FakeFileSystemState {
  documentDirectory: string;
  /** Contents by absolute path. The parents of each file exist implicitly. */
  files: Record<string, Uint8Array>;
  /** Paths passed to makeDirectory. */
  directories: string[];
  /** Every call of these operations rejects. */
  failingOperations: FileOperation[];
}

export interface FakeFileSystem extends FileSystem {
  state: StoreApi<FakeFileSystemState>;
  /** Writes a file and its parents, as a camera or a picker does. Never fails. */
  writeBytes(path: string, bytes: Uint8Array): void;
  /** Like writeBytes, for many files in one state update. */
  writeFiles(files: Record<string, Uint8Array>): void;
  /** Returns the path of every file under `directory`, at any depth. */
  listFiles(directory: string): string[];
  /** Moves the document directory with its files, as an iOS app update does. */
  moveDocumentDirectory(path: string): void;
}

const PNG_FIRST_BYTE = 0x89;
const SVG_FIRST_BYTE = 0x3c;

function isWithin(path: string, directory: string): boolean {
  return path === directory || path.startsWith(`${directory}/`);
}

function getParent(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function getImageType(bytes: Uint8Array): string {
  if (bytes[0] === PNG_FIRST_BYTE) {
    return 'image/png';
  }
  return bytes[0] === SVG_FIRST_BYTE ? 'image/svg+xml' : 'image/jpeg';
}

function toDataUri(bytes: Uint8Array): string {
  const binary = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
  return `data:${getImageType(bytes)};base64,${btoa(binary)}`;
}

/** An in-memory file system that fails wherever Android or iOS would. */
export function createFakeFileSystem(): FakeFileSystem {
  const temporaryDirectory = '/cache';
  const state = createStore<FakeFileSystemState>(() => ({
    documentDirectory: '/documents',
    files: {},
    directories: [],
    failingOperations: [],
  }));
  const dataUris = new WeakMap<Uint8Array, string>();

  function listPaths(): string[] {
    const { documentDirectory, directories, files } = state.getState();
    return [
      documentDirectory,
      temporaryDirectory,
      ...directories,
      ...Object.keys(files),
    ];
  }

  function checkOperation(operation: FileOperation, path: string): void {
    if (state.getState().failingOperations.includes(operation)) {
      throw new Error(`EIO: ${operation} failed for '${path}'`);
    }
  }

  function checkParent(path: string): void {
    const parent = getParent(path);
    if (!listPaths().some(existingPath => isWithin(existingPath, parent))) {
      throw new Error(`ENOENT: no such directory '${parent}'`);
    }
  }

  function readFile(path: string): Uint8Array {
    const bytes = state.getState().files[path];
    if (bytes === undefined) {
      throw new Error(`ENOENT: no such file '${path}'`);
    }
    return bytes;
  }

  function writeFiles(files: Record<string, Uint8Array>): void {
    state.setState(current => ({ files: { ...current.files, ...files } }));
  }

  /** A failing write leaves the first half of `bytes`, as a full disk does. */
  function writeFile(
    operation: FileOperation,
    path: string,
    bytes: Uint8Array,
  ): void {
    checkParent(path);
    const isFailing = state.getState().failingOperations.includes(operation);
    writeFiles({
      [path]: isFailing ? bytes.slice(0, bytes.length / 2) : bytes,
    });
    checkOperation(operation, path);
  }

  return {
    state,
    temporaryDirectory,
    get documentDirectory() {
      return state.getState().documentDirectory;
    },
    async makeDirectory(path) {
      checkOperation('makeDirectory', path);
      const { directories } = state.getState();
      if (!directories.includes(path)) {
        state.setState({ directories: [...directories, path] });
      }
    },
    async listDirectory(path) {
      checkOperation('listDirectory', path);
      const names = listPaths()
        .filter(existingPath => existingPath.startsWith(`${path}/`))
        .map(childPath => childPath.slice(path.length + 1).replace(/\/.*/, ''));
      return [...new Set(names)];
    },
    async getFileSize(path) {
      checkOperation('getFileSize', path);
      return readFile(path).length;
    },
    async copyFile(sourcePath, destinationPath) {
      if (destinationPath in state.getState().files) {
        throw new Error(`EEXIST: file already exists '${destinationPath}'`);
      }
      writeFile('copyFile', destinationPath, readFile(sourcePath));
    },
    async remove(path) {
      checkOperation('remove', path);
      state.setState(({ files, directories }) => ({
        files: Object.fromEntries(
          Object.entries(files).filter(([key]) => !isWithin(key, path)),
        ),
        directories: directories.filter(key => !isWithin(key, path)),
      }));
    },
    async readBytes(path, maxByteCount) {
      checkOperation('readBytes', path);
      const bytes = readFile(path);
      if (maxByteCount !== undefined && bytes.length === 0) {
        throw new Error(`Android cannot read part of the empty file '${path}'`);
      }
      return bytes.slice(0, maxByteCount);
    },
    async writeText(path, text) {
      writeFile('writeText', path, strToU8(text));
    },
    toImageUri(path) {
      const bytes = state.getState().files[path];
      if (bytes === undefined) {
        // An empty image makes <Image> call onError, as a missing file does.
        return 'data:,';
      }
      const dataUri = dataUris.get(bytes) ?? toDataUri(bytes);
      dataUris.set(bytes, dataUri);
      return dataUri;
    },
    writeFiles,
    writeBytes(path, bytes) {
      writeFiles({ [path]: bytes });
    },
    listFiles(directory) {
      return Object.keys(state.getState().files).filter(path =>
        isWithin(path, directory),
      );
    },
    moveDocumentDirectory(path) {
      const { documentDirectory, files, directories } = state.getState();
      const movePath = (oldPath: string): string =>
        isWithin(oldPath, documentDirectory)
          ? path + oldPath.slice(documentDirectory.length)
          : oldPath;
      state.setState({
        documentDirectory: path,
        directories: directories.map(movePath),
        files: Object.fromEntries(
          Object.entries(files).map(([key, bytes]) => [movePath(key), bytes]),
        ),
      });
    },
  };
}
