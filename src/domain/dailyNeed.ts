import type { MemberType, SquadMember } from './model';
import { removeFloatError } from './rounding';

export interface DailyNeed {
  dailyKcal: number;
  dailyLitres: number;
}

/** Need per person. The water rates cover drinking only. */
export const RATE_TABLE: Record<MemberType, DailyNeed> = {
  adultMale: { dailyKcal: 2500, dailyLitres: 3.0 },
  adultFemale: { dailyKcal: 2000, dailyLitres: 2.5 },
  child: { dailyKcal: 1600, dailyLitres: 1.8 },
  toddler: { dailyKcal: 1000, dailyLitres: 1.0 },
};

export function calculateDailyNeed(
  members: readonly Pick<SquadMember, 'type'>[],
): DailyNeed {
  let dailyKcal = 0;
  let dailyLitres = 0;
  for (const member of members) {
    dailyKcal += RATE_TABLE[member.type].dailyKcal;
    dailyLitres += RATE_TABLE[member.type].dailyLitres;
  }
  return { dailyKcal, dailyLitres: removeFloatError(dailyLitres) };
}
