import {
  calculateKcalInPackage,
  convertToKcal,
  type EnergyUnit,
} from '../energy';
import { findMeasure } from '../units';
import { parseNumberField, type PackageSize } from './values';

export interface NutritionLabel {
  basis: 'per100' | 'perServing';
  energy: string;
  energyUnit: EnergyUnit;
  /** Used with 'per100', when the item's unit is not itself a weight or a volume. */
  packageSize: PackageSize;
  /** Used with 'perServing'. */
  servingCount: string;
}

/** Returns the kcal in one `unit`, or null while a required field is empty or not a number. */
export function calculateKcalFromLabel(
  label: NutritionLabel,
  unit: string,
): number | null {
  const kcal = convertToKcal(
    parseNumberField(label.energy) ?? NaN,
    label.energyUnit,
  );
  const unitMeasure = findMeasure(unit);
  const packageMeasure = findMeasure(label.packageSize.unit);

  let kcalPerUnit = NaN;
  if (label.basis === 'perServing') {
    kcalPerUnit = kcal * (parseNumberField(label.servingCount) ?? NaN);
  } else if (unitMeasure) {
    kcalPerUnit = calculateKcalInPackage(kcal, unitMeasure);
  } else if (packageMeasure) {
    kcalPerUnit = calculateKcalInPackage(
      kcal,
      packageMeasure,
      parseNumberField(label.packageSize.text) ?? NaN,
    );
  }
  return Number.isFinite(kcalPerUnit) ? kcalPerUnit : null;
}
