/** Every path is absolute, without a `file://` scheme or percent-encoding. */
export interface FileSystem {
  /** Private and persistent. On iOS the path changes when the app updates. */
  readonly documentDirectory: string;
  /** Private; the system may empty it. */
  readonly temporaryDirectory: string;
  /** Creates missing parents, and excludes `path` from cloud backup. */
  makeDirectory(path: string): Promise<void>;
  /** Returns entry names; empty when `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  getFileSize(path: string): Promise<number>;
  /** `destinationPath` must not exist. A failure can leave a partial file. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Reads the whole file, or at most `maxByteCount` bytes of a non-empty one. */
  readBytes(path: string, maxByteCount?: number): Promise<Uint8Array>;
  /** Writes UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  /** Returns the URI under which an `<Image>` loads `path`. */
  toImageUri(path: string): string;
}
