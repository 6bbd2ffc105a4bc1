import type { Page } from '@playwright/test';

import { getButton, openTab } from './test';

/** Adds one adult male and returns to the Dashboard. */
export async function addAdult(page: Page): Promise<void> {
  await openTab(page, 'Squad');
  await getButton(page, 'Add adult male').click();
  await openTab(page, 'Dashboard');
}
