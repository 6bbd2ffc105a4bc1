import { createFoodItem } from '../../test/factories';
import {
  buildInventoryIndex,
  EMPTY_FILTER,
  filterInventory,
} from './inventoryList';

const TODAY = '2027-03-10';

const items = [
  createFoodItem({
    id: 'dates',
    name: 'Dates',
    expiryDate: '2027-03-09',
    storageLocation: 'pantry',
  }),
  createFoodItem({
    name: 'Crème de marrons',
    storageLocation: 'Pantry',
    createdAt: '2027-02-01T00:00:00.000Z',
  }),
  createFoodItem({ name: 'beans', expiryDate: '2029-01-01', quantity: 0 }),
  createFoodItem({ name: 'Cress', expiryDate: TODAY }),
];

function getView(filter, sortOrder = 'name') {
  return filterInventory(
    buildInventoryIndex(items, sortOrder),
    { ...EMPTY_FILTER, ...filter },
    TODAY,
  );
}

function listNames(filter, sortOrder) {
  return getView(filter, sortOrder).groups.flatMap(group =>
    group.items.map(item => item.name),
  );
}

it.each([
  ['name', ['beans', 'Crème de marrons', 'Cress', 'Dates']],
  ['expiry', ['Dates', 'Cress', 'beans', 'Crème de marrons']],
  ['newest', ['Crème de marrons', 'beans', 'Cress', 'Dates']],
])('sorts by %s', (sortOrder, expected) => {
  expect(listNames({}, sortOrder)).toEqual(expected);
});

it.each(['creme', 'CRÈME', 'cre\u0300me', ' marrons creme '])(
  'finds Crème de marrons with the query %p',
  query => {
    expect(listNames({ query })).toEqual(['Crème de marrons']);
  },
);

it('matches a storage location in any case', () => {
  expect(listNames({ storageLocation: 'Pantry' })).toEqual([
    'Crème de marrons',
    'Dates',
  ]);
});

it('shows only the selected ids', () => {
  expect(
    listNames({ selection: { label: 'Alert', itemIds: ['dates', 'deleted'] } }),
  ).toEqual(['Dates']);
});

it('counts every status while one is selected', () => {
  expect(getView({ status: 'soon' }).statusCounts).toEqual({
    ok: 1,
    soon: 1,
    expired: 1,
    usedUp: 1,
  });
});
