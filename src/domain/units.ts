import { formatNumber } from './formatting';
import type { Category } from './model';

export const SUGGESTED_UNITS: Record<Category, readonly [string, ...string[]]> =
  {
    food: [
      'pcs',
      'cans',
      'jars',
      'packs',
      'boxes',
      'bags',
      'kg',
      'g',
      'lb',
      'oz',
    ],
    water: ['L', 'bottles', 'gal', 'mL', 'cans', 'jugs'],
    medicine: ['tablets', 'capsules', 'doses', 'packs', 'bottles', 'mL', 'pcs'],
    ammunition: ['rounds', 'boxes', 'shells'],
    fuel: ['L', 'gal', 'kg', 'lb', 'tanks', 'canisters', 'pcs'],
  };

export interface Measure {
  dimension: 'weight' | 'volume';
  /** Grams for a weight, litres for a volume. */
  size: number;
}

const MEASURES: readonly (Measure & { pattern: RegExp })[] = [
  { pattern: /^(kgs?|kilos?|kilograms?)$/, dimension: 'weight', size: 1000 },
  { pattern: /^(g|grams?)$/, dimension: 'weight', size: 1 },
  { pattern: /^(lbs?|pounds?)$/, dimension: 'weight', size: 453.59237 },
  { pattern: /^(oz|ounces?)$/, dimension: 'weight', size: 28.349523125 },
  { pattern: /^(l|ltrs?|litres?|liters?)$/, dimension: 'volume', size: 1 },
  { pattern: /^(ml|millilit(re|er)s?)$/, dimension: 'volume', size: 0.001 },
  {
    pattern: /^(us )?(gals?|gallons?)$/,
    dimension: 'volume',
    size: 3.785411784,
  },
];

/** Returns null for a unit that counts packages, such as `cans`. */
export function findMeasure(unit: string): Measure | null {
  const name = unit.trim().toLowerCase().replace(/\.$/, '');
  return MEASURES.find(measure => measure.pattern.test(name)) ?? null;
}

/** Returns the litres in one `unit`, or null when it is not a volume. */
export function getLitresInUnit(unit: string): number | null {
  const measure = findMeasure(unit);
  return measure?.dimension === 'volume' ? measure.size : null;
}

const SINGULAR_UNITS = new Map([
  ['pcs', 'piece'],
  ['boxes', 'box'],
  ['pouches', 'pouch'],
  ...[
    'can',
    'tin',
    'jar',
    'pack',
    'bag',
    'bar',
    'bucket',
    'bottle',
    'jug',
    'tablet',
    'capsule',
    'dose',
    'roll',
    'round',
    'shell',
    'tank',
    'canister',
  ].map((singular): [string, string] => [`${singular}s`, singular]),
]);

/** A unit outside the known list is returned as typed. */
export function toSingularUnit(unit: string): string {
  return SINGULAR_UNITS.get(unit) ?? unit;
}

/** `12 cans`, `1 can`, `2.5 kg`. */
export function formatQuantity(quantity: number, unit: string): string {
  const unitText = quantity === 1 ? toSingularUnit(unit) : unit;
  return `${formatNumber(quantity, 6)} ${unitText}`.trim();
}

/** Names one `unit` after "per": `kg`, `can`, or `unit (sachets)` for an unknown plural. */
export function formatUnitName(unit: string): string {
  const singular = toSingularUnit(unit.trim());
  if (singular === '') {
    return 'unit';
  }
  return singular.endsWith('s') ? `unit (${singular})` : singular;
}
