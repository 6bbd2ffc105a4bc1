export interface PickedDocument {
  name: string;
  /** A temporary private copy, which the caller removes. */
  path: string;
}

export interface DocumentPicker {
  /** Resolves null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Copies `path` to a location that the user picks. Resolves false on cancel. */
  saveDocument(path: string, mimeType: string): Promise<boolean>;
}
