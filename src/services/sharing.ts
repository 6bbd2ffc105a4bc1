export interface Sharing {
  /** Opens the system share sheet. */
  shareText(text: string): Promise<void>;
}
