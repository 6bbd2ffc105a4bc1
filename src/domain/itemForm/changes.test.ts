import { createFoodItem, createWaterItem } from '../../../test/factories';
import {
  isAmountStale,
  selectEarlierItem,
  selectStaple,
  setCategory,
  setPackageSize,
  setUnit,
} from './changes';
import { createDefaultDraft, toDraft, toFormValues } from './values';

const RICE = {
  name: 'White rice',
  synonyms: [],
  kcalPer100g: 365,
  isDrained: false,
  ndbNumber: '20044',
};
const TUNA = {
  name: 'Canned tuna',
  synonyms: [],
  kcalPer100g: 86,
  isDrained: true,
  ndbNumber: '15121',
};

const emptyForm = toFormValues(createDefaultDraft('food', 30));
const createFoodForm = (unit, kcalPerUnit) =>
  toFormValues(createFoodItem({ unit, kcalPerUnit }));
const createWaterForm = (unit, litresPerUnit) =>
  toFormValues(createWaterItem({ unit, litresPerUnit }));

describe('setUnit', () => {
  it.each([
    ['kg', 3650, 'g', '3.65'],
    ['kg', 3650, 'lb', '1655.61'],
    ['lb', 1600, 'oz', '100'],
    ['L', 8000, 'mL', '8'],
  ])(
    'converts kcal per %s (%d) to %s',
    (unit, kcalPerUnit, nextUnit, expected) => {
      expect(
        setUnit(createFoodForm(unit, kcalPerUnit), nextUnit).amountPerUnit,
      ).toBe(expected);
    },
  );

  it('converts from the entered figure while a unit is typed letter by letter', () => {
    const values = ['k', '', 'l', 'lb', 'l', '', 'g'].reduce(
      setUnit,
      createFoodForm('kg', 3650),
    );

    expect(values.amountPerUnit).toBe('3.65');
  });

  it.each([
    ['kg', 'cans', true],
    ['kg', 'L', true],
    ['cans', 'boxes', true],
    ['cans', 'Can', false],
    ['kg', 'g', false],
  ])(
    'from %s to %s leaves the figure stale: %p',
    (unit, nextUnit, expected) => {
      expect(isAmountStale(setUnit(createFoodForm(unit, 500), nextUnit))).toBe(
        expected,
      );
    },
  );

  it.each([
    ['L', '1'],
    ['mL', '0.001'],
    ['gal', '3.78541'],
  ])('fills in the litres of water in one %s', (unit, expected) => {
    expect(setUnit(createWaterForm('bottles', 1.5), unit).amountPerUnit).toBe(
      expected,
    );
  });

  it('clears filled-in litres when the unit becomes a container', () => {
    expect(setUnit(createWaterForm('L', 1), 'bottles').amountPerUnit).toBe('');
  });

  it('asks about typed litres when the unit becomes a container', () => {
    const values = setUnit(createWaterForm('L', 1.5), 'bottles');

    expect(isAmountStale(values)).toBe(true);
  });
});

describe('setCategory', () => {
  it('drops the figure that no longer applies', () => {
    const draft = toDraft(setCategory(createFoodForm('cans', 500), 'water'));

    expect(draft).toMatchObject({
      kcalPerUnit: null,
      litresPerUnit: null,
      unit: 'cans',
    });
  });

  it('replaces the default unit', () => {
    expect(setCategory(emptyForm, 'ammunition').unit).toBe('rounds');
  });

  it('keeps the unit of a stored item', () => {
    expect(setCategory(createFoodForm('pcs', 500), 'water').unit).toBe('pcs');
  });

  it('keeps a chosen unit that is also the default', () => {
    expect(setCategory(setUnit(emptyForm, 'pcs'), 'medicine').unit).toBe('pcs');
  });

  it('restores the figure on a return to the category', () => {
    const values = ['water', 'fuel', 'food'].reduce(
      setCategory,
      createFoodForm('cans', 500),
    );

    expect(values.amountPerUnit).toBe('500');
  });

  it('converts a restored figure to the current unit', () => {
    const values = setUnit(
      setCategory(createFoodForm('kg', 3650), 'fuel'),
      'g',
    );

    expect(setCategory(values, 'food').amountPerUnit).toBe('3.65');
  });

  it('restores the unit of a staple on a return to food', () => {
    const values = ['water', 'food'].reduce(
      setCategory,
      selectStaple(emptyForm, RICE),
    );

    expect(toDraft(values)).toMatchObject({ unit: 'kg', kcalPerUnit: 3650 });
  });
});

describe('selectStaple', () => {
  it('keeps the unit of a stored item', () => {
    expect(selectStaple(createFoodForm('pcs', null), RICE).unit).toBe('pcs');
  });

  it('replaces the unit that another staple filled in', () => {
    expect(selectStaple(selectStaple(emptyForm, RICE), TUNA).unit).toBe('cans');
  });

  it('fills in kcal per kg and no expiry date', () => {
    expect(toDraft(selectStaple(emptyForm, RICE))).toMatchObject({
      name: 'White rice',
      unit: 'kg',
      kcalPerUnit: 3650,
      expiryDate: null,
    });
  });

  it('uses a weight unit that is already chosen', () => {
    expect(selectStaple(setUnit(emptyForm, 'oz'), RICE).amountPerUnit).toBe(
      '103.476',
    );
  });

  it('leaves the figure empty until a package weight is entered', () => {
    expect(selectStaple(emptyForm, TUNA)).toMatchObject({
      unit: 'cans',
      amountPerUnit: '',
    });
  });

  it('works the figure out from the package weight', () => {
    expect(
      setPackageSize(selectStaple(emptyForm, TUNA), { text: '150', unit: 'g' })
        .amountPerUnit,
    ).toBe('129');
  });

  it('forgets the package weight when the unit changes', () => {
    const values = setPackageSize(selectStaple(emptyForm, TUNA), {
      text: '150',
      unit: 'g',
    });

    expect(setUnit(values, 'boxes').amountPerUnit).toBe('');
  });
});

describe('selectEarlierItem', () => {
  it('copies the product but not the batch', () => {
    const earlierItem = createFoodItem({
      unit: 'bags',
      quantity: 9,
      expiryDate: '2028-01-01',
    });

    expect(toDraft(selectEarlierItem(emptyForm, earlierItem))).toMatchObject({
      name: 'Rice',
      unit: 'bags',
      kcalPerUnit: 2000,
      quantity: 1,
      expiryDate: null,
    });
  });

  it.each([
    ['', '5000112637922'],
    ['50487066', '50487066'],
  ])(
    'with the barcode %p entered, gives the barcode %p',
    (barcode, expected) => {
      const earlierItem = createFoodItem({ barcode: '5000112637922' });

      expect(
        selectEarlierItem({ ...emptyForm, barcode }, earlierItem).barcode,
      ).toBe(expected);
    },
  );

  it('converts the figure to the unit of a stored item', () => {
    const earlierItem = createFoodItem({ unit: 'kg', kcalPerUnit: 3650 });

    expect(
      toDraft(selectEarlierItem(createFoodForm('g', null), earlierItem)),
    ).toMatchObject({ unit: 'g', kcalPerUnit: 3.65 });
  });
});
