import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openNewItem } from '../support/inventory';
import { addAdult } from '../support/squad';
import { getButton, getField, openTab } from '../support/test';

async function startItem(
  page: Page,
  name: string,
  quantity: string,
): Promise<void> {
  await openNewItem(page);
  await getField(page, 'Name').fill(name);
  await getField(page, 'Quantity').fill(quantity);
}

captureState('dashboard', 'household');

captureState('dashboard-end', 'household', page =>
  getButton(page, /already expired/).scrollIntoViewIfNeeded(),
);

captureState('dashboard-no-squad', 'empty');

captureState('survival-card-no-stock', 'empty', addAdult);

captureState('survival-card-expiry-loss', 'large-inventory&itemCount=10000');

captureState('survival-card-9999-days', 'empty', async page => {
  await addAdult(page);
  await startItem(page, 'Rations', '9999.9');
  await getField(page, /^Calories per/).fill('2500');
  await getButton(page, 'Save').click();
  await startItem(page, 'Cistern', '29999.7');
  await page.getByRole('radio', { name: 'Water' }).click();
  await getButton(page, 'Save').click();
  await openTab(page, 'Dashboard');
});
