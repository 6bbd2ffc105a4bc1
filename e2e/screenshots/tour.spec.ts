import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import { getButton, getField } from '../support/test';

async function openCard(page: Page, cardIndex: number): Promise<void> {
  for (let index = 0; index < cardIndex; index++) {
    await getButton(page, 'Next').click();
  }
}

['dashboard', 'inventory', 'squad', 'sos', 'guides'].forEach((name, index) =>
  captureState(`tour-${index + 1}-${name}`, 'fresh-install', page =>
    openCard(page, index),
  ),
);

captureState('tour-sos-playing', 'fresh-install', async page => {
  await openCard(page, 3);
  await getButton(page, 'Play the pattern').click();
  await page.waitForTimeout(1200);
});

captureState('tour-guides-no-results', 'fresh-install', async page => {
  await openCard(page, 4);
  await getField(page, 'Search guides').fill('zzz');
});

captureState('tour-storage-full', 'fresh-install', async page => {
  await page.evaluate(() =>
    window.fakes.storage.state.setState({ isWriteFailing: true }),
  );
  await getButton(page, 'Skip').click();
});
