export interface ArchiveEntry {
  /** Relative to the root of the archive. A directory ends with a slash. */
  path: string;
  /** Unpacked size in bytes. */
  size: number;
  isEncrypted: boolean;
}

/** Receives the completed fraction, from 0 to 1. */
export type ArchiveProgressListener = (fraction: number) => void;

/** Zip files. The work runs outside the JavaScript thread. */
export interface Archive {
  /** Rejects when `archivePath` is not a complete zip file. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Packs the contents of `sourceDirectory`. `archivePath` must not exist. */
  createArchive(
    sourceDirectory: string,
    archivePath: string,
    onProgress: ArchiveProgressListener,
  ): Promise<void>;
  /**
   * Unpacks the file or directory `entryPath`, keeping that path below
   * `outputDirectory`. Rejects when nothing matches, or when a match would be
   * written outside `outputDirectory`.
   */
  extractEntry(
    archivePath: string,
    entryPath: string,
    outputDirectory: string,
    onProgress?: ArchiveProgressListener,
  ): Promise<void>;
}
