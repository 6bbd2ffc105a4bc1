import { isExpired } from '../expiry';
import type { IsoDate, SquadMember } from '../model';
import { summarizeSupply } from '../supplySummary';
import { isMissingSupplyData } from '../survivalEstimate';
import { isAmountStale } from './changes';
import { toDraft, type ItemFormValues } from './values';

/** Describes what the edited item adds to the supplies. Undefined while that is unknown. */
export function describeTotal(
  values: ItemFormValues,
  members: readonly SquadMember[],
  today: IsoDate,
): string | undefined {
  const draft = toDraft(values);
  if (isMissingSupplyData(draft)) {
    return 'Needed to count this item towards your days';
  }
  const hasInvalidNumber = [
    draft.quantity,
    draft.kcalPerUnit,
    draft.litresPerUnit,
  ].some(Number.isNaN);
  const summary = summarizeSupply(
    draft.category,
    [{ ...draft, expiryDate: null }],
    members,
    today,
  );
  if (summary === null || hasInvalidNumber || isAmountStale(values)) {
    return undefined;
  }
  const total = `${summary.amount} in total`;
  if (isExpired(draft, today)) {
    return `${total} · expired, so not counted`;
  }
  return summary.duration === null
    ? total
    : `${total} · ${summary.duration} for your squad`;
}
