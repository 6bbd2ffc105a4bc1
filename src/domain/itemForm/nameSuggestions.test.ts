import { STAPLES } from '@/assets/staples';

import { createFoodItem } from '../../../test/factories';
import { buildNameIndex, suggestNames } from './nameSuggestions';

function suggest(query, items = []) {
  return suggestNames(buildNameIndex(items, STAPLES), query);
}

it('suggests earlier items before staples', () => {
  const [first, second] = suggest('ric', [
    createFoodItem({ name: 'Sushi rice' }),
  ]);

  expect([first.name, second.name]).toEqual(['Sushi rice', 'White rice']);
});

it('suggests the newest of several items with one name', () => {
  const items = [
    createFoodItem({
      name: 'Stew',
      unit: 'jars',
      updatedAt: '2027-02-01T00:00:00.000Z',
    }),
    createFoodItem({ name: 'stew', unit: 'cans' }),
  ];

  expect(
    suggest('stew', items).flatMap(suggestion => suggestion.item?.unit ?? []),
  ).toEqual(['jars']);
});

it('finds a staple by its synonyms', () => {
  expect(suggest('tinned tuna')[0].name).toBe('Canned tuna in water');
});

it('matches word prefixes only', () => {
  expect(suggest('ice').map(suggestion => suggestion.name)).not.toContain(
    'White rice',
  );
});

it.each(['', 'r', '--'])('suggests nothing for %p', query => {
  expect(suggest(query)).toEqual([]);
});
