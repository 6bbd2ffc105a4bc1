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
});

describe('setCategory', () => {
  it('drops the figure that no longer applies', () => {
    const draft = toDraft(
      setCategory(createFoodForm('cans', 500), 'water', true),
    );

    expect(draft).toMatchObject({
      kcalPerUnit: null,
      litresPerUnit: null,
      unit: 'cans',
    });
  });

  it('replaces the default unit', () => {
    expect(setCategory(emptyForm, 'ammunition', false).unit).toBe('rounds');
  });

  it('keeps the unit of a stored item', () => {
    expect(setCategory(createFoodForm('pcs', 500), 'water', true).unit).toBe(
      'pcs',
    );
  });
});

describe('selectStaple', () => {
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

it('selectEarlierItem copies the product but not the batch', () => {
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
