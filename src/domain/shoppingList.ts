import { getStockStatus, NO_EXPIRY_SORT_KEY } from './expiry';
import type { Supply } from './forecastStock';
import type { IsoDate, Item, ItemDraft } from './model';
import { ceilToTenth, removeFloatError } from './rounding';
import { compareText, normalizeText } from './searchText';
import type { SupplyTotals } from './survivalEstimate';

export const BOTTLE_LITRES = 1.5;
/** Dry white rice, USDA entry 20044. */
export const RICE_KCAL_PER_KG = 3650;

/** A shortfall as a product that shops sell. */
export interface Purchase {
  supply: Supply;
  /** kcal for food, litres for water. */
  missingAmount: number;
  draft: Pick<
    ItemDraft,
    'name' | 'category' | 'quantity' | 'unit' | 'kcalPerUnit' | 'litresPerUnit'
  >;
}

export type Restock =
  | { reason: 'expired' | 'soon'; item: Item; expiryDate: IsoDate }
  | { reason: 'usedUp'; item: Item };

export interface ShoppingList {
  targetDays: number;
  purchases: readonly Purchase[];
  restocks: readonly Restock[];
}

/** Rounds up to whole bottles and to 0.1 kg. Water comes first. */
export function listPurchases(shortfall: SupplyTotals): Purchase[] {
  const water: Purchase = {
    supply: 'water',
    missingAmount: shortfall.litres,
    draft: {
      name: 'Bottled water',
      category: 'water',
      quantity: Math.ceil(removeFloatError(shortfall.litres / BOTTLE_LITRES)),
      unit: 'bottles',
      kcalPerUnit: null,
      litresPerUnit: BOTTLE_LITRES,
    },
  };
  const food: Purchase = {
    supply: 'food',
    missingAmount: shortfall.kcal,
    draft: {
      name: 'White rice',
      category: 'food',
      quantity: ceilToTenth(shortfall.kcal / RICE_KCAL_PER_KG),
      unit: 'kg',
      kcalPerUnit: RICE_KCAL_PER_KG,
      litresPerUnit: null,
    },
  };
  return [water, food].filter(purchase => purchase.missingAmount > 0);
}

function getRestock(item: Item, today: IsoDate): Restock | null {
  const reason = getStockStatus(item, today);
  if (reason === 'usedUp') {
    return { reason, item };
  }
  const { expiryDate } = item;
  return reason === 'ok' || expiryDate === null
    ? null
    : { reason, item, expiryDate };
}

/** Lists expired and soon-expiring items by date, then used-up items. Ties go by name. */
export function listRestocks(
  items: readonly Item[],
  today: IsoDate,
): Restock[] {
  const entries: { restock: Restock; sortKey: string }[] = [];
  for (const item of items) {
    const restock = getRestock(item, today);
    if (restock !== null) {
      const dateKey =
        restock.reason === 'usedUp' ? NO_EXPIRY_SORT_KEY : restock.expiryDate;
      entries.push({ restock, sortKey: dateKey + normalizeText(item.name) });
    }
  }
  return entries
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(entry => entry.restock);
}

export function countEntries(list: ShoppingList): number {
  return list.purchases.length + list.restocks.length;
}
