import {
  formatCount,
  formatDate,
  formatDaysUntil,
  formatKcal,
  formatLitres,
  formatNumber,
} from './formatting';
import type { IsoDate } from './model';
import {
  BOTTLE_LITRES,
  type Purchase,
  type Restock,
  type ShoppingList,
} from './shoppingList';
import { formatQuantity } from './units';

/** Android cannot pass more than about 1 MB to the share sheet. */
const MAX_SHARED_RESTOCK_COUNT = 500;

export interface EntryText {
  title: string;
  subtitle: string;
}

export function describePurchase(
  { supply, missingAmount, draft }: Purchase,
  targetDays: number,
): EntryText {
  const goal = `To reach ${formatCount(targetDays, 'day')}`;
  const quantity = formatQuantity(draft.quantity, draft.unit);
  return supply === 'water'
    ? {
        title: `${formatLitres(missingAmount)} of water`,
        subtitle: `${goal} · ${quantity} of ${formatLitres(BOTTLE_LITRES)}`,
      }
    : {
        title: `${formatKcal(missingAmount)} of food`,
        subtitle: `${goal} · ${quantity} of dry rice`,
      };
}

function describeRestockWith(
  restock: Restock,
  formatExpiry: (expiryDate: IsoDate) => string,
): EntryText {
  const { name, quantity, unit } = restock.item;
  if (restock.reason === 'usedUp') {
    return { title: name, subtitle: 'Used up' };
  }
  return {
    title: `${name}, ${formatQuantity(quantity, unit)}`,
    subtitle:
      restock.reason === 'expired'
        ? `Expired ${formatDate(restock.expiryDate)}`
        : `Expires ${formatExpiry(restock.expiryDate)}`,
  };
}

export function describeRestock(restock: Restock, today: IsoDate): EntryText {
  return describeRestockWith(restock, date => formatDaysUntil(date, today));
}

function formatLine({ title, subtitle }: EntryText): string {
  return `- ${title} (${subtitle})`;
}

/** Uses absolute dates, because the text can be read on a later day. */
export function formatShoppingList(list: ShoppingList, today: IsoDate): string {
  const restocks = list.restocks.slice(0, MAX_SHARED_RESTOCK_COUNT);
  const omittedCount = list.restocks.length - restocks.length;

  const lines = [
    `Stockdays shopping list, ${formatDate(today)}`,
    '',
    ...list.purchases.map(purchase =>
      formatLine(describePurchase(purchase, list.targetDays)),
    ),
    ...restocks.map(restock =>
      formatLine(describeRestockWith(restock, formatDate)),
    ),
  ];
  if (omittedCount > 0) {
    lines.push(`…and ${formatNumber(omittedCount)} more in the app`);
  }
  return lines.join('\n');
}
