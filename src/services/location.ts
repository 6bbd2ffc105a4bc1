import type { LocationFix } from '@/domain/model';
import type { LocationPermission } from '@/domain/position';

export interface LocationListener {
  /** iOS reports nothing until it has either a fix or a refusal. */
  onPermission(permission: LocationPermission): void;
  /** About once a second. The first fix can be an old, cached one. */
  onFix(fix: LocationFix): void;
  /** Android only. The watch is dead; a new one works once location is on. */
  onSwitchedOff(): void;
}

export interface Location {
  /** Shows the system dialog. The next watch reports the answer. Never rejects. */
  requestPermission(): Promise<void>;
  /** Asks again if an iOS "Allow Once" has expired. Otherwise does nothing. */
  renewPermission(): void;
  /** Never prompts. One watch at a time. Returns the function that stops it. */
  watch(listener: LocationListener): () => void;
}
