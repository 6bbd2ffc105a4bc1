export interface Linking {
  /** Opens the app's page in the system settings. Never rejects. */
  openSettings(): Promise<void>;
  /** Opens the nearest page to the phone's location switch. Never rejects. */
  openLocationSettings(): Promise<void>;
  /** Resolves false when no installed map app accepts the position. */
  openMap(latitude: number, longitude: number): Promise<boolean>;
}
