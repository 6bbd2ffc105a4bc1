import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import { getButton, getField, openTab } from '../support/test';

async function searchGuides(page: Page, query: string): Promise<void> {
  await openTab(page, 'Guides');
  await getField(page, 'Search guides').fill(query);
}

async function openGuide(page: Page, title: string): Promise<void> {
  await openTab(page, 'Guides');
  await getButton(page, new RegExp(`^${title},`)).click();
}

captureState('guides', 'empty', page => openTab(page, 'Guides'));

captureState('guides-search', 'empty', page =>
  searchGuides(page, 'not breathing'),
);

captureState('guides-no-results', 'empty', page =>
  searchGuides(page, 'xylophone'),
);

captureState('guides-storage-error', 'storage-error', page =>
  getButton(page, /^Guides/).click(),
);

captureState('guide-burns', 'empty', page => openGuide(page, 'Burns'));

captureState('guide-metronome', 'empty', async page => {
  await openGuide(page, 'CPR for adults');
  await getButton(page, 'Start').click();
});

captureState('guide-diagram', 'empty', async page => {
  await openGuide(page, 'Choking');
  await getButton(page, /^Baby under 1/).click();
});

captureState('guide-table', 'empty', async page => {
  await openGuide(page, 'Water purification');
  await page.getByText('8.25%').scrollIntoViewIfNeeded();
});
