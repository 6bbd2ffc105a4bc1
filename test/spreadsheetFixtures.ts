import type { ItemDraft } from '@/domain/model';

const NO_OPTIONAL_FIELDS = {
  kcalPerUnit: null,
  litresPerUnit: null,
  barcode: null,
  expiryDate: null,
  reminderDays: 30,
  notes: '',
};

/** What `PLAIN_CSV`, `EUROPEAN_EXCEL_CSV` and `US_EXCEL_CSV` all describe. */
export const SIX_DRAFTS: ItemDraft[] = [
  {
    ...NO_OPTIONAL_FIELDS,
    name: 'White rice',
    category: 'food',
    quantity: 12.5,
    unit: 'kg',
    kcalPerUnit: 3650,
    expiryDate: '2031-06-14',
    storageLocation: 'Basement',
    notes: 'Sealed bucket',
  },
  {
    ...NO_OPTIONAL_FIELDS,
    name: 'Beans, black',
    category: 'food',
    quantity: 24,
    unit: 'cans',
    kcalPerUnit: 385,
    expiryDate: '2029-02-28',
    storageLocation: 'Pantry',
    barcode: '036000291452',
  },
  {
    ...NO_OPTIONAL_FIELDS,
    name: 'Crème de marrons',
    category: 'food',
    quantity: 2,
    unit: 'jars',
    kcalPerUnit: 1250,
    expiryDate: '2028-11-03',
    storageLocation: 'Pantry',
  },
  {
    ...NO_OPTIONAL_FIELDS,
    name: 'Bottled water',
    category: 'water',
    quantity: 36,
    unit: 'bottles',
    litresPerUnit: 1.5,
    expiryDate: '2028-03-31',
    storageLocation: 'Garage',
  },
  {
    ...NO_OPTIONAL_FIELDS,
    name: 'Ibuprofen 200 mg',
    category: 'medicine',
    quantity: 48,
    unit: 'tablets',
    expiryDate: '2028-08-31',
    storageLocation: 'Go-bag',
  },
  {
    ...NO_OPTIONAL_FIELDS,
    name: 'Propane',
    category: 'fuel',
    quantity: 2,
    unit: 'tanks',
    storageLocation: 'Shed',
  },
];

export const PLAIN_CSV = [
  'Category,Name,Location,Quantity,Unit,Expiry date,Calories per unit,Litres per unit,Notes,Barcode',
  'Food,White rice,Basement,12.5,kg,2031-06-14,3650,,Sealed bucket,',
  'Food,"Beans, black",Pantry,24,cans,2029-02-28,385,,,036000291452',
  'Food,Crème de marrons,Pantry,2,jars,2028-11-03,1250,,,',
  'Water,Bottled water,Garage,36,bottles,2028-03-31,,1.5,,',
  'Medicine,Ibuprofen 200 mg,Go-bag,48,tablets,2028-08-31,,,,',
  'Fuel,Propane,Shed,2,tanks,,,,,',
].join('\n');

/** A byte order mark, a title, empty rows, semicolons and decimal commas. */
export const EUROPEAN_EXCEL_CSV = [
  '\ufeffCellar list;;;;;;;;;',
  ';;;;;;;;;',
  'Where;ITEM;Qty;Units;Type;Best before;kcal;Litres;Comment;EAN',
  'Basement;White rice;12,5;kg;food;14.06.2031;3650;;Sealed bucket;',
  'Pantry;Beans, black;24;cans;food;28.02.2029;385;;;036000291452',
  'Pantry;Crème de marrons;2;jars;food;03.11.2028;1250;;;',
  'Garage;Bottled water;36;bottles;water;31.03.2028;;1,5;;',
  ';;;;;;;;;',
  'Go-bag;Ibuprofen 200 mg;48;tablets;medicine;Aug 2028;;;;',
  'Shed;Propane;2;tanks;fuel;;;;;',
].join('\r\n');

/** Thousands separators, month-first dates and synonyms. */
export const US_EXCEL_CSV = [
  'UPC,Product,Amount,Unit,Expiration Date,Category,Liters,Calories,Notes,Location',
  ',White rice,12.5,kg,6/14/2031,Food,,"3,650",Sealed bucket,Basement',
  '036000291452,"Beans, black",24.0,cans,2/28/2029,Food,,385,,Pantry',
  ',Crème de marrons,2,jars,11/3/2028,Food,,"1,250",,Pantry',
  ',Bottled water,36,bottles,3/31/2028,Water,1.5,,,Garage',
  ',Ibuprofen 200 mg,48,tablets,08/2028,Meds,,,,Go-bag',
  ',Propane,2,tanks,n/a,Fuel,,,,Shed',
].join('\r\n');

/** Unknown headings, no category, dates that fit both orders, a bad quantity. */
export const AMBIGUOUS_CSV = [
  'thing,how much,keeps until,rack',
  'Oats,3,04/05/2029,Top',
  'Lentils,2,01/02/2030,Middle',
  'Honey,some,,Top',
].join('\n');

/** One row for most of the things that the preview has to point out. */
export const UNTIDY_CSV = [
  'Garage shelves,,,,,,',
  'Item,Category,Qty,Unit,Use by,Barcode,Price',
  'Chopped tomatoes,Food,12 cans,,Aug 2029,5.00011E+12,0.80',
  'Spring water,Water,15,gal,48013,,4.00',
  'Freeze-dried beef stroganoff with noodles and mushroom sauce,Food,6,pouches,25/12/45,36000291452,9.50',
  'Soap,Hygiene,8,bars,,,1.20',
  'Honey,Food,some,jars,31/02/2030,,',
  '"Batteries,Fuel,24,pcs,,,',
  'Total,,65,,,,15.50',
].join('\n');
