import type { BatteryReading } from '@/domain/battery';

export interface Battery {
  /** Resolves null when the phone reports no level. Never rejects. */
  read(): Promise<BatteryReading | null>;
}
