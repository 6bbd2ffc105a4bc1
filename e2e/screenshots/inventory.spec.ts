import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import { saveLongName, swipeRowLeft } from '../support/inventory';
import { getButton, getField, openTab } from '../support/test';

function captureInventory(
  stateName: string,
  reachState?: (page: Page) => Promise<unknown>,
): void {
  captureState(stateName, 'household', async page => {
    await openTab(page, 'Inventory');
    await reachState?.(page);
  });
}

captureInventory('inventory');

captureState('inventory-empty', 'empty', page => openTab(page, 'Inventory'));

captureInventory('inventory-no-results', page =>
  getField(page, 'Search supplies').fill('caviar'),
);

captureInventory('inventory-filtered', page =>
  getButton(page, 'Soon 2').click(),
);

captureInventory('inventory-hint-and-used-up', page =>
  getField(page, 'Search supplies').fill('canned'),
);

captureInventory('inventory-add', page =>
  getButton(page, 'Add supplies').click(),
);

captureInventory('inventory-sort', page => getButton(page, 'Sort').click());

captureInventory('inventory-location', page =>
  getButton(page, 'Any location').click(),
);

captureInventory('inventory-undo', page =>
  getButton(page, 'Use one: Crackers').click(),
);

captureInventory('inventory-long-name', async page => {
  await saveLongName(page);
  await getButton(page, /^Use one: Wholegrain/).click();
});

captureInventory('inventory-swiped', page => swipeRowLeft(page, /^Crackers/));

captureInventory('inventory-delete', async page => {
  await swipeRowLeft(page, /^Crackers/);
  await getButton(page, 'Delete Crackers').click();
});
