export interface Sharing {
  /**
   * Opens the system share sheet, and rejects when that fails. On iOS the promise
   * can stay pending after the user cancels, so no UI state may wait for it.
   */
  shareText(text: string): Promise<void>;
}
