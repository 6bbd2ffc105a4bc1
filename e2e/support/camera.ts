import type { Page } from '@playwright/test';

import type { FakeCameraState } from '../../dev/fakes/camera';
import { openItem } from './inventory';
import { getButton, openTab } from './test';

export async function setCameraState(
  page: Page,
  state: Partial<FakeCameraState>,
): Promise<void> {
  await page.evaluate(
    change => window.fakes.camera.state.setState(change),
    state,
  );
}

export async function openScanner(page: Page): Promise<void> {
  await openTab(page, 'Inventory');
  await getButton(page, 'Scan a barcode').click();
}

export async function scanCode(page: Page, barcode: string): Promise<void> {
  await page.waitForFunction(
    () => window.fakes.camera.state.getState().sessionCount === 1,
  );
  await page.evaluate(code => window.fakes.camera.scan(code, 10), barcode);
}

/** Opens the household's item with two photos. */
export async function openItemWithPhotos(page: Page): Promise<void> {
  await openItem(page, /^Canned tuna, 12 cans/);
  await getButton(page, 'Take photo').scrollIntoViewIfNeeded();
}
