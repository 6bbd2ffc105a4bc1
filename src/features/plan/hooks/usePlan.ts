import { useMemo } from 'react';

import { calculateDailyNeed } from '@/domain/dailyNeed';
import {
  buildOutlook,
  listItemsMissingData,
  type Outlook,
} from '@/domain/forecastOutlook';
import type { Item } from '@/domain/model';
import {
  listPurchases,
  listRestocks,
  type ShoppingList,
} from '@/domain/shoppingList';
import { calculateShortfall } from '@/domain/shortfall';
import { useAppState } from '@/hooks/useAppStore';
import { useItemsWhileFocused } from '@/hooks/useItemsWhileFocused';
import { useToday } from '@/hooks/useToday';

export interface Plan {
  targetDays: number;
  /** Null when the squad is empty. */
  outlook: Outlook | null;
  shoppingList: ShoppingList;
  itemsMissingData: readonly Item[];
}

/** A change of target repeats none of the work that depends on the item count. */
export function usePlan(): Plan {
  const today = useToday();
  const squad = useAppState(state => state.squad);
  const items = useItemsWhileFocused();
  const targetDays = useAppState(state => state.settings.targetDays);

  const outlook = useMemo(
    () => buildOutlook(squad, items, today),
    [squad, items, today],
  );
  const restocks = useMemo(() => listRestocks(items, today), [items, today]);
  const itemsMissingData = useMemo(
    () => listItemsMissingData(items, today),
    [items, today],
  );

  const usableTotals = {
    kcal: outlook?.food.usableAmount ?? 0,
    litres: outlook?.water.usableAmount ?? 0,
  };
  const purchases = listPurchases(
    calculateShortfall(calculateDailyNeed(squad), usableTotals, targetDays),
  );
  return {
    targetDays,
    outlook,
    shoppingList: { targetDays, purchases, restocks },
    itemsMissingData,
  };
}
