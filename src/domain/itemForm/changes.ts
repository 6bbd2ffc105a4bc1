import { calculateKcalInPackage } from '../energy';
import type { Category, ItemDraft } from '../model';
import type { Staple } from '../staple';
import { findMeasure, SUGGESTED_UNITS, toSingularUnit } from '../units';
import {
  EMPTY_PACKAGE_SIZE,
  formatComputedAmount,
  getImpliedAmount,
  parseNumberField,
  toFormValues,
  type ItemFormValues,
  type PackageSize,
} from './values';

// Each function returns the values after one edit that affects several fields.

function isSameUnit(first: string, second: string): boolean {
  const toKey = (unit: string): string =>
    toSingularUnit(unit.trim().toLowerCase());
  return toKey(first) === toKey(second);
}

/** Returns `amountBasis` expressed in the current unit, or null when only the user can know it. */
function deriveAmount({
  category,
  unit,
  amountBasis,
}: ItemFormValues): string | null {
  if (isSameUnit(unit, amountBasis.unit) && amountBasis.amount !== '') {
    return amountBasis.amount;
  }
  const impliedAmount = getImpliedAmount(category, unit);
  const amount = parseNumberField(amountBasis.amount);
  const wasImplied =
    formatComputedAmount(amount) ===
    getImpliedAmount(category, amountBasis.unit);
  if (impliedAmount !== '' || wasImplied || amount === null) {
    return impliedAmount;
  }
  const from = findMeasure(amountBasis.unit);
  const to = findMeasure(unit);
  if (!from || !to || from.dimension !== to.dimension) {
    return null;
  }
  return formatComputedAmount((amount * to.size) / from.size);
}

/** Returns true when `amountPerUnit` was entered for another unit and cannot be converted. */
export function isAmountStale(values: ItemFormValues): boolean {
  return deriveAmount(values) === null;
}

export function needsPackageSize({
  staple,
  unit,
}: Pick<ItemFormValues, 'staple' | 'unit'>): boolean {
  return staple !== null && findMeasure(unit)?.dimension !== 'weight';
}

export function setAmount(
  values: ItemFormValues,
  amount: string,
): ItemFormValues {
  return {
    ...values,
    amountPerUnit: amount,
    amountBasis: { amount, unit: values.unit },
    staple: null,
    packageSize: EMPTY_PACKAGE_SIZE,
  };
}

function applyStaple(
  values: ItemFormValues,
  staple: Staple,
  packageSize: PackageSize,
): ItemFormValues {
  const isPackaged = needsPackageSize({ staple, unit: values.unit });
  const measure = findMeasure(isPackaged ? packageSize.unit : values.unit);
  const size = isPackaged ? parseNumberField(packageSize.text) : 1;
  const kcal =
    measure && size !== null
      ? calculateKcalInPackage(staple.kcalPer100g, measure, size)
      : null;
  return {
    ...setAmount(values, formatComputedAmount(kcal)),
    staple,
    packageSize,
  };
}

export function setPackageSize(
  values: ItemFormValues,
  packageSize: PackageSize,
): ItemFormValues {
  return values.staple
    ? applyStaple(values, values.staple, packageSize)
    : values;
}

function applyAmountBasis(values: ItemFormValues): ItemFormValues {
  return {
    ...values,
    amountPerUnit: deriveAmount(values) ?? values.amountBasis.amount,
  };
}

export function setUnit(values: ItemFormValues, unit: string): ItemFormValues {
  const next = { ...values, unit, isUnitChosen: true };
  if (values.staple) {
    const text = isSameUnit(unit, values.unit) ? values.packageSize.text : '';
    return applyStaple(next, values.staple, { ...values.packageSize, text });
  }
  return applyAmountBasis(next);
}

/** Swaps the per-unit amount for that of `category`, and replaces a unit that the user has not chosen. */
export function setCategory(
  values: ItemFormValues,
  category: Category,
): ItemFormValues {
  if (category === values.category) {
    return values;
  }
  const amountBasis = values.amountBasisByCategory[category] ?? {
    amount: '',
    unit: SUGGESTED_UNITS[category][0],
  };
  return applyAmountBasis({
    ...setAmount(values, ''),
    category,
    unit: values.isUnitChosen ? values.unit : amountBasis.unit,
    amountBasis,
    amountBasisByCategory: {
      ...values.amountBasisByCategory,
      [values.category]: values.amountBasis,
    },
  });
}

export function selectStaple(
  values: ItemFormValues,
  staple: Staple,
): ItemFormValues {
  const usualUnit = /canned/i.test(staple.name) ? 'cans' : 'kg';
  const unit = values.isUnitChosen ? values.unit : usualUnit;
  return applyStaple(
    { ...values, name: staple.name, category: 'food', unit },
    staple,
    EMPTY_PACKAGE_SIZE,
  );
}

/** Copies what describes the product, and keeps what describes this batch. */
export function selectEarlierItem(
  values: ItemFormValues,
  item: ItemDraft,
): ItemFormValues {
  const earlier = toFormValues(item);
  return applyAmountBasis({
    ...earlier,
    quantity: values.quantity,
    unit: values.isUnitChosen ? values.unit : earlier.unit,
    isUnitChosen: values.isUnitChosen,
    expiryDate: values.expiryDate,
    isExpiryPending: values.isExpiryPending,
    barcode: values.barcode || earlier.barcode,
    notes: values.notes,
    storageLocation: values.storageLocation || earlier.storageLocation,
  });
}
