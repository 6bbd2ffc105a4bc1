import { CATEGORIES, type Category } from '../model';
import { toLookupKey } from './columns';

/** Words with two readings, such as "drinks" or "gas mask", are left to the user. */
const SYNONYMS: Record<Category, string> = {
  food: 'food, foods, groceries, grocery, rations, canned food, canned goods, dry goods, lebensmittel, essen, nourriture, comida, alimentos',
  water: 'water, drinking water, bottled water, wasser, eau, agua',
  medicine:
    'medicine, medicines, med, meds, medical, medication, medications, medical supplies, first aid, medizin, medikamente, medicaments, medicina',
  ammunition: 'ammunition, ammo, munition, munitions, municion',
  fuel: 'fuel, fuels, brennstoff, kraftstoff, carburant, combustible',
};

const CATEGORIES_BY_KEY = new Map(
  CATEGORIES.flatMap(category =>
    SYNONYMS[category]
      .split(', ')
      .map((synonym): [string, Category] => [toLookupKey(synonym), category]),
  ),
);

export function findCategory(text: string): Category | null {
  return CATEGORIES_BY_KEY.get(toLookupKey(text)) ?? null;
}
