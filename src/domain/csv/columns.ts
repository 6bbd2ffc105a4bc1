import { normalizeText } from '../searchText';
import type { ColumnMapping, CsvField } from './types';

/** The headings of an export, in column order. */
export const FIELD_HEADINGS: Record<CsvField, string> = {
  name: 'Name',
  category: 'Category',
  quantity: 'Quantity',
  unit: 'Unit',
  kcalPerUnit: 'Calories per unit',
  litresPerUnit: 'Litres per unit',
  expiryDate: 'Expiry date',
  reminderDays: 'Reminder days',
  storageLocation: 'Location',
  barcode: 'Barcode',
  notes: 'Notes',
};

export const CSV_FIELDS = Object.keys(FIELD_HEADINGS) as CsvField[];
const REQUIRED_FIELDS: readonly CsvField[] = ['name', 'quantity'];

const addPerUnitSuffixes = (nouns: string): string =>
  [' per unit', ' unit', ' each', ' per item', '']
    .flatMap(suffix => nouns.split(', ').map(noun => noun + suffix))
    .join(', ');

/** When several columns fit one field, the earlier synonym wins. */
const SYNONYMS: Record<CsvField, string> = {
  name: 'name, item name, product name, item, items, product, products, supply, supplies, food item, article, item description, description, artikel, produkt, bezeichnung, nom, produit, nombre, producto',
  category:
    'category, categories, cat, item category, type, item type, group, kind, kategorie, categorie, categoria',
  quantity:
    'quantity, qty, quantity on hand, qty on hand, on hand, in stock, count, amount, stock, menge, anzahl, quantite, cantidad',
  unit: 'unit, units, uom, unit of measure, measure, unit type, einheit, unite, unidad',
  kcalPerUnit: addPerUnitSuffixes('calories, kcal, cal, cals, kalorien'),
  litresPerUnit: addPerUnitSuffixes(
    'litres, liters, litre, liter, l, volume l',
  ),
  expiryDate:
    'expiry date, expiration date, expiry, expiration, expires, expires on, expire date, exp date, exp, use by, use by date, best before, best before date, best before end, best by, best by date, bb, bbd, bbe, mhd, ablaufdatum, haltbar bis, peremption, caducidad',
  reminderDays: 'reminder days, reminder, reminder lead time, remind days',
  storageLocation:
    'location, storage location, storage, stored in, where, place, shelf, lagerort, ort, emplacement, ubicacion',
  barcode: 'barcode, ean, ean 13, upc, upc a, upc code, ean code, gtin',
  notes:
    'notes, note, comments, comment, remarks, memo, details, description, notiz, notizen, bemerkung, notas',
};

/** Case, accents, spaces and punctuation do not distinguish headings. */
export function toLookupKey(text: string): string {
  return normalizeText(text).replace(/[\s!-/:-@[-`{-~]/g, '');
}

const SYNONYM_KEYS = CSV_FIELDS.map(field => ({
  field,
  keys: SYNONYMS[field].split(', ').map(toLookupKey),
}));

const QUALIFIER_PATTERN = /[([]([^()[\]]*)[)\]]\s*$/;

/** Returns `kg` for the heading `Quantity (kg)`, and '' without brackets. */
export function getHeadingQualifier(heading: string): string {
  return QUALIFIER_PATTERN.exec(heading)?.[1]?.trim() ?? '';
}

/** `Calories (per 100 g)` and `Litres (total)` are not amounts per unit. */
const FIELDS_WITHOUT_QUALIFIER: readonly CsvField[] = [
  'kcalPerUnit',
  'litresPerUnit',
];

/** Maps each field to at most one of `headings`. */
export function suggestMapping(headings: readonly string[]): ColumnMapping {
  const fullKeys = headings.map(toLookupKey);
  const baseKeys = headings.map(heading =>
    toLookupKey(heading.replace(QUALIFIER_PATTERN, '')),
  );
  const mapping: (CsvField | null)[] = headings.map(() => null);

  for (const { field, keys } of SYNONYM_KEYS) {
    const headingKeys = FIELDS_WITHOUT_QUALIFIER.includes(field)
      ? fullKeys
      : baseKeys;
    const columnIndex = keys
      .map(key => headingKeys.indexOf(key))
      .find(index => index >= 0 && mapping[index] === null);
    if (columnIndex !== undefined) {
      mapping[columnIndex] = field;
    }
  }
  return mapping;
}

export function findMissingFields(mapping: ColumnMapping): CsvField[] {
  return REQUIRED_FIELDS.filter(field => !mapping.includes(field));
}

/** Moves `field` to `columnIndex`. Only notes can come from several columns. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: CsvField | null,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return currentField === field && field !== 'notes' ? null : currentField;
  });
}

/** Returns the spreadsheet letter of `columnIndex`: A, B, …, Z, AA. */
export function getColumnLetter(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26
    ? letter
    : getColumnLetter(Math.floor(columnIndex / 26) - 1) + letter;
}
