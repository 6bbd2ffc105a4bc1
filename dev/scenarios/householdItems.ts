import { addDaysToDate } from '@/domain/isoDate';
import { createItemFromDraft } from '@/domain/item';
import type { Category, IsoDate, Item } from '@/domain/model';

import { SAMPLE_BARCODE } from '../pictures/samplePictures';

type SampleRow = [
  name: string,
  quantity: number,
  unit: string,
  kcalOrLitresPerUnit: number | null,
  daysUntilExpiry: number | null,
  storageLocation: string | null,
];

const SAMPLE_ROWS: Record<Category, SampleRow[]> = {
  food: [
    ['Crackers', 3, 'boxes', 1050, -7, 'Pantry'],
    ['Canned tuna', 12, 'cans', 190, 9, 'Pantry'],
    ['Canned tuna', 6, 'cans', 190, 420, 'Basement'],
    ['White rice, long grain', 10, 'kg', 3650, 1620, 'Basement'],
    ['Rolled oats', 5, 'kg', 3790, 246, 'Basement'],
    ['Spaghetti', 12, 'packs', 1855, 160, 'Pantry'],
    ['Black beans', 24, 'cans', 385, 780, 'Pantry'],
    ['Red lentils', 4, 'kg', 3580, 900, 'Basement'],
    ['Peanut butter', 6, 'jars', 2680, 104, 'Pantry'],
    ['Olive oil', 3, 'bottles', 6100, 246, 'Pantry'],
    ['Honey', 2, 'jars', 1520, null, 'Pantry'],
    ['Milk powder', 2, 'kg', 4960, 310, 'Basement'],
    ['Chopped tomatoes', 18, 'cans', 85, 540, 'Pantry'],
    ['Corned beef', 8, 'cans', 850, 1100, 'Basement'],
    ['Energy bars', 24, 'bars', 240, 200, 'Go-bag'],
    ['Crème de marrons', 2, 'jars', 1250, 660, 'Pantry'],
    ['Home-canned stew', 6, 'jars', null, 280, 'Basement'],
    ['Canned peaches', 0, 'cans', 260, 380, 'Pantry'],
  ],
  water: [
    ['Bottled water', 16, 'bottles', 1.5, 51, 'Garage'],
    ['Jerry can', 4, 'cans', 20, null, 'Garage'],
  ],
  medicine: [
    ['Ibuprofen 200 mg', 48, 'tablets', null, 20, 'Go-bag'],
    ['Paracetamol 500 mg', 32, 'tablets', null, 510, 'Bathroom'],
    ['Antihistamine', 30, 'tablets', null, 365, 'Bathroom'],
    ['Rehydration salts', 10, 'packs', null, 700, 'Go-bag'],
    ['Sterile gauze', 20, 'packs', null, 1200, 'Go-bag'],
    ['Antiseptic wipes', 40, 'pcs', null, 450, 'Go-bag'],
    ['Water purification tablets', 50, 'tablets', null, 980, 'Go-bag'],
    ['Elastic bandage', 4, 'rolls', null, null, 'Bathroom'],
  ],
  ammunition: [
    ['12 gauge shells', 50, 'shells', null, null, 'Safe'],
    ['.22 LR', 500, 'rounds', null, null, 'Safe'],
  ],
  fuel: [
    ['Propane', 2, 'tanks', null, null, 'Shed'],
    ['Petrol, stabilised', 20, 'L', null, 190, 'Shed'],
    ['Butane', 8, 'canisters', null, null, 'Shed'],
    ['Lamp oil', 3, 'L', null, null, 'Shed'],
    ['Firewood', 12, 'bags', null, null, null],
  ],
};

function createSampleItem(
  category: Category,
  row: SampleRow,
  index: number,
  today: IsoDate,
): Item {
  const [
    name,
    quantity,
    unit,
    amountPerUnit,
    daysUntilExpiry,
    storageLocation,
  ] = row;
  const draft = {
    name,
    category,
    quantity,
    unit,
    storageLocation,
    kcalPerUnit: category === 'food' ? amountPerUnit : null,
    litresPerUnit: category === 'water' ? amountPerUnit : null,
    barcode: name === 'Canned tuna' ? SAMPLE_BARCODE : null,
    expiryDate:
      daysUntilExpiry === null ? null : addDaysToDate(today, daysUntilExpiry),
    reminderDays: 30,
    notes: '',
  };
  return createItemFromDraft(draft, `${category}-${index}`, new Date());
}

export function createHouseholdItems(today: IsoDate): Item[] {
  return Object.entries(SAMPLE_ROWS).flatMap(([category, rows]) =>
    rows.map((row, index) =>
      createSampleItem(category as Category, row, index, today),
    ),
  );
}
