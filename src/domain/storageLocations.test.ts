import { createItem } from '../../test/factories';
import {
  listStorageLocations,
  suggestStorageLocations,
} from './storageLocations';

it('lists each location once, alphabetically', () => {
  const items = ['Shed', null, 'attic', 'Shed'].map(storageLocation =>
    createItem({ storageLocation }),
  );

  expect(listStorageLocations(items)).toEqual(['attic', 'Shed']);
});

it.each([
  ['ga', ['Garage']],
  ['', ['Garage', 'Shed']],
  ['Shed', ['Garage']],
])('suggests locations for the text %p', (text, expected) => {
  expect(suggestStorageLocations(['Garage', 'Shed'], text)).toEqual(expected);
});
