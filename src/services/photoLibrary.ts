export interface PickedPhotos {
  /** Resized temporary JPEG files without GPS tags, which the caller removes. */
  paths: string[];
  /** The number of selected images that could not be decoded. */
  unreadableCount: number;
}

export interface PhotoLibrary {
  /**
   * Opens the system picker, which needs no permission, for up to `maxCount`
   * images. Cancelling resolves no paths. Rejects when the picker fails or
   * `maxCount` is below 1.
   */
  pickPhotos(maxCount: number): Promise<PickedPhotos>;
}
