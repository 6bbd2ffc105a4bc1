import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import { openItem, openNewItem } from '../support/inventory';
import { getButton, getField } from '../support/test';

type Steps = (page: Page) => Promise<unknown>;

function captureNewItem(stateName: string, reachState?: Steps): void {
  captureState(stateName, 'household', async page => {
    await openNewItem(page);
    await reachState?.(page);
  });
}

function captureTuna(stateName: string, reachState?: Steps): void {
  captureState(stateName, 'household', async page => {
    await openItem(page, /^Canned tuna/);
    await reachState?.(page);
  });
}

captureNewItem('editor-new');

captureNewItem('editor-suggestions', page =>
  getField(page, 'Name').fill('ric'),
);

captureNewItem('editor-staple', async page => {
  await getField(page, 'Name').fill('sweetcorn');
  await getButton(page, 'Canned sweetcorn').click();
  await getField(page, 'Drained weight per can').fill('285');
});

captureNewItem('editor-errors', async page => {
  await page.getByRole('radio', { name: 'Water' }).click();
  await getField(page, 'Quantity').fill('1e9');
  await getField(page, 'Unit').fill('drum');
  await getField(page, 'Litres per drum').fill('208');
  await getButton(page, 'Save').click();
});

captureTuna('editor');

captureTuna('editor-end', page =>
  getField(page, 'Notes').fill('Dented can at the back.'),
);

captureTuna('editor-units', page => getButton(page, 'Choose a unit').click());

captureTuna('editor-unit-changed', async page => {
  await getField(page, 'Unit').fill('packs');
  await getButton(page, 'Keep it').scrollIntoViewIfNeeded();
});

captureTuna('editor-from-label', async page => {
  await getButton(page, 'From label').click();
  await getField(page, 'Energy per 100 g').fill('113');
  await getField(page, 'Size of one can').fill('160');
});

captureTuna('editor-discard', async page => {
  await getField(page, 'Quantity').fill('3');
  await getButton(page, 'Cancel').click();
});

captureTuna('editor-save-failed', async page => {
  await page.evaluate(() =>
    window.fakes.storage.state.setState({ isWriteFailing: true }),
  );
  await getButton(page, 'Save').click();
});
