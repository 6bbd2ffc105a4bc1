import { getExpiryStatus } from './expiry';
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

/** Lists expired and soon-expiring items by date, then used-up items by name. */
export function listRestocks(
  items: readonly Item[],
  today: IsoDate,
): Restock[] {
  const dated: Extract<Restock, { expiryDate: IsoDate }>[] = [];
  const usedUp: Restock[] = [];

  for (const item of items) {
    if (item.quantity === 0) {
      usedUp.push({ reason: 'usedUp', item });
    } else if (item.expiryDate !== null) {
      const status = getExpiryStatus(item, today);
      if (status !== 'ok') {
        dated.push({ reason: status, item, expiryDate: item.expiryDate });
      }
    }
  }

  dated.sort((first, second) =>
    compareText(first.expiryDate, second.expiryDate),
  );
  usedUp.sort((first, second) =>
    compareText(
      normalizeText(first.item.name),
      normalizeText(second.item.name),
    ),
  );
  return [...dated, ...usedUp];
}

export function countEntries(list: ShoppingList): number {
  return list.purchases.length + list.restocks.length;
}
