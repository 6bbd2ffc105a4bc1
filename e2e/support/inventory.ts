import type { Page } from '@playwright/test';

import { getButton, getField, openTab } from './test';

const LONGEST_NAME =
  'Wholegrain rye crispbread with sunflower and pumpkin seeds 2';

export async function openNewItem(page: Page): Promise<void> {
  await openTab(page, 'Inventory');
  await getButton(page, 'Add supplies').click();
  await getButton(page, /^Add manually/).click();
}

export async function openItem(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Inventory');
  await getButton(page, name).first().click();
}

/** Gives the household's expired crackers a name of 60 characters. */
export async function saveLongName(page: Page): Promise<void> {
  await openItem(page, /^Crackers/);
  await getField(page, 'Name').fill(LONGEST_NAME);
  await getButton(page, 'Save').click();
}

export async function swipeRowLeft(page: Page, name: RegExp): Promise<void> {
  const row = getButton(page, name);
  await row.hover({ position: { x: 180, y: 20 } });
  const { x, y } = (await row.boundingBox()) ?? { x: 0, y: 0 };
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, { steps: 12 });
  await page.mouse.up();
}
