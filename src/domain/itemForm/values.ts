import { parseDecimal } from '../decimal';
import { DEVICE_DECIMAL_SEPARATOR, formatEditableNumber } from '../formatting';
import type { Category, IsoDate, ItemDraft } from '../model';
import type { Staple } from '../staple';
import { getLitresInUnit, SUGGESTED_UNITS } from '../units';

const SIGNIFICANT_DIGIT_COUNT = 6;

export interface PackageSize {
  text: string;
  unit: string;
}

/** An `amountPerUnit` that was entered or confirmed, and the unit at that time. */
interface AmountBasis {
  amount: string;
  unit: string;
}

/** The Item Editor's state. Numbers are text, as typed. */
export interface ItemFormValues {
  name: string;
  category: Category;
  quantity: string;
  unit: string;
  /** While false, a category or a name suggestion may replace `unit`. */
  isUnitChosen: boolean;
  /** kcal for food, litres for water, and empty for other categories. */
  amountPerUnit: string;
  amountBasis: AmountBasis;
  /** Restored when the user returns to a category. Never saved. */
  amountBasisByCategory: Partial<Record<Category, AmountBasis>>;
  /** While set, `amountPerUnit` is derived from it. */
  staple: Staple | null;
  packageSize: PackageSize;
  expiryDate: IsoDate | null;
  /** True for a new batch of a dated product, until a date or None is chosen. */
  isExpiryPending: boolean;
  reminderDays: string;
  storageLocation: string;
  barcode: string;
  notes: string;
}

export const EMPTY_PACKAGE_SIZE: PackageSize = { text: '', unit: 'g' };

/** Returns null for empty text, and NaN for text that is not a number, which validation rejects. */
export function parseNumberField(text: string): number | null {
  return text.trim() === ''
    ? null
    : (parseDecimal(text, DEVICE_DECIMAL_SEPARATOR) ?? NaN);
}

/** Formats a computed amount for a field. */
export function formatComputedAmount(amount: number | null): string {
  const isNumber = amount !== null && Number.isFinite(amount);
  return isNumber
    ? formatEditableNumber(Number(amount.toPrecision(SIGNIFICANT_DIGIT_COUNT)))
    : '';
}

/** Returns the litres in one `unit` for water, and empty text otherwise. */
export function getImpliedAmount(category: Category, unit: string): string {
  return category === 'water'
    ? formatComputedAmount(getLitresInUnit(unit))
    : '';
}

export function createDefaultDraft(
  category: Category,
  reminderDays: number,
): ItemDraft {
  const [unit] = SUGGESTED_UNITS[category];
  return {
    name: '',
    category,
    quantity: 1,
    unit,
    kcalPerUnit: null,
    litresPerUnit: category === 'water' ? getLitresInUnit(unit) : null,
    barcode: null,
    expiryDate: null,
    reminderDays,
    storageLocation: null,
    notes: '',
  };
}

export function toFormValues(draft: ItemDraft): ItemFormValues {
  const amounts: Partial<Record<Category, number | null>> = {
    food: draft.kcalPerUnit,
    water: draft.litresPerUnit,
  };
  const amountPerUnit = formatEditableNumber(amounts[draft.category] ?? null);
  return {
    name: draft.name,
    category: draft.category,
    quantity: formatEditableNumber(draft.quantity),
    unit: draft.unit,
    // Only a blank form has no name.
    isUnitChosen: draft.name !== '',
    amountPerUnit,
    amountBasis: { amount: amountPerUnit, unit: draft.unit },
    amountBasisByCategory: {},
    staple: null,
    packageSize: EMPTY_PACKAGE_SIZE,
    expiryDate: draft.expiryDate,
    isExpiryPending: false,
    reminderDays: formatEditableNumber(draft.reminderDays),
    storageLocation: draft.storageLocation ?? '',
    barcode: draft.barcode ?? '',
    notes: draft.notes,
  };
}

/** The result is not yet validated: an unparsable number is NaN. */
export function toDraft(values: ItemFormValues): ItemDraft {
  const amountPerUnit = parseNumberField(values.amountPerUnit);
  return {
    name: values.name.trim(),
    category: values.category,
    quantity: parseNumberField(values.quantity) ?? NaN,
    unit: values.unit.trim(),
    kcalPerUnit: values.category === 'food' ? amountPerUnit : null,
    litresPerUnit: values.category === 'water' ? amountPerUnit : null,
    barcode: values.barcode.trim() || null,
    expiryDate: values.expiryDate,
    reminderDays: parseNumberField(values.reminderDays) ?? NaN,
    storageLocation: values.storageLocation.trim() || null,
    notes: values.notes.trim(),
  };
}
