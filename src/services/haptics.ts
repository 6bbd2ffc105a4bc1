export interface Haptics {
  /** A light confirmation of a tap, a scan or a save. */
  playTap(): void;
  /** A strong, short beat for the CPR metronome. */
  playBeat(): void;
  /** One continuous vibration, for a Morse symbol. */
  vibrate(durationMs: number): void;
  cancelVibration(): void;
}
