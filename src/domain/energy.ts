import type { Measure } from './units';

const KILOJOULES_PER_KCAL = 4.184;
const MILLILITRES_PER_LITRE = 1000;

export type EnergyUnit = 'kcal' | 'kJ';

export function convertToKcal(energy: number, unit: EnergyUnit): number {
  return unit === 'kJ' ? energy / KILOJOULES_PER_KCAL : energy;
}

/** Returns the kcal in `size` times `measure`, for a food with `kcalPer100` per 100 g or 100 mL. */
export function calculateKcalInPackage(
  kcalPer100: number,
  measure: Measure,
  size: number = 1,
): number {
  const gramsOrMillilitres =
    measure.dimension === 'weight'
      ? measure.size
      : measure.size * MILLILITRES_PER_LITRE;
  return (kcalPer100 * gramsOrMillilitres * size) / 100;
}
