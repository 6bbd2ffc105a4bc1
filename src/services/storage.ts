export interface KeyValueStorage {
  /** A missing key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: writes every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  clear(): Promise<void>;
}
