import { v4 } from 'uuid';

import { addDaysToDate } from '@/domain/isoDate';
import { createItemFromDraft } from '@/domain/item';
import type { IsoDate, Item } from '@/domain/model';

import { createHouseholdItems } from './householdItems';

const BRANDS = [
  'Alpine',
  'Harvest',
  'Océan',
  'Prairie',
  'Summit',
  'Valley',
  'Nordic',
  'Coastal',
];

/** The Park-Miller generator. Returns integers from 0 to `limit - 1`. */
function createRandom(seed: number): (limit: number) => number {
  let state = seed;
  return limit => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

/** Varies the household's items in name, quantity, date, barcode and notes. Equal seeds give equal items. */
export function generateItems(
  itemCount: number,
  today: IsoDate,
  seed: number = 1,
): Item[] {
  const getRandom = createRandom(seed);
  const templates = createHouseholdItems(today);
  const now = new Date();

  return Array.from({ length: itemCount }, () => {
    const template = templates[getRandom(templates.length)] as Item;
    const id = v4({
      random: Uint8Array.from({ length: 16 }, () => getRandom(256)),
    });
    const draft = {
      ...template,
      name: `${BRANDS[getRandom(BRANDS.length)]} ${template.name} ${getRandom(1000)}`,
      quantity: getRandom(40),
      barcode:
        getRandom(2) === 0
          ? String(4_000_000_000_000 + getRandom(2_000_000_000))
          : null,
      expiryDate:
        getRandom(5) === 0 ? null : addDaysToDate(today, getRandom(1900) - 60),
      notes:
        getRandom(4) === 0 ? 'Sealed. Rotate the oldest to the front.' : '',
    };
    return createItemFromDraft(draft, id, now);
  });
}
