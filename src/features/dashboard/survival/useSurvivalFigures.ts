import { useMemo } from 'react';

import { calculateDailyNeed, type DailyNeed } from '@/domain/dailyNeed';
import { calculateUsableTotals, type UsableDays } from '@/domain/forecast';
import { calculateShortfall } from '@/domain/shortfall';
import {
  calculateSurvivalEstimate,
  convertTotalsToDays,
  type SupplyTotals,
  type SurvivalEstimate,
} from '@/domain/survivalEstimate';
import { useAppState } from '@/hooks/useAppStore';
import { useItemsWhileFocused } from '@/hooks/useItemsWhileFocused';
import { useToday } from '@/hooks/useToday';

export interface SurvivalFigures {
  memberCount: number;
  need: DailyNeed;
  estimate: SurvivalEstimate;
  usableDays: UsableDays;
  shortfall: SupplyTotals;
}

/** Returns null when the squad is empty. */
export function useSurvivalFigures(targetDays: number): SurvivalFigures | null {
  const today = useToday();
  const squad = useAppState(state => state.squad);
  const items = useItemsWhileFocused();

  return useMemo(() => {
    const need = calculateDailyNeed(squad);
    const usableTotals = calculateUsableTotals(need, items, today);
    const estimate = calculateSurvivalEstimate(squad, items, today);
    const usableDays = convertTotalsToDays(squad, usableTotals);
    if (estimate === null || usableDays === null) {
      return null;
    }
    const shortfall = calculateShortfall(need, usableTotals, targetDays);
    return { memberCount: squad.length, need, estimate, usableDays, shortfall };
  }, [squad, items, today, targetDays]);
}
