import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import { saveLongName } from '../support/inventory';
import { addAdult } from '../support/squad';
import { getButton, getField, openTab } from '../support/test';

const LARGE_INVENTORY = 'large-inventory&itemCount=10000';

function openPlan(page: Page): Promise<void> {
  return getButton(page, 'Plan').click();
}

async function enterTarget(page: Page, text: string): Promise<void> {
  await openPlan(page);
  await getButton(page, 'Other').click();
  await getField(page, 'Target').fill(text);
  await getButton(page, 'Save').click();
}

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', { name })
    .evaluate(heading => heading.scrollIntoView());
}

captureState('plan', 'household', openPlan);

captureState('plan-lists', 'household', async page => {
  await openPlan(page);
  await scrollToHeading(page, 'Shopping list');
});

captureState('plan-target-met', 'household', async page => {
  await openPlan(page);
  await getButton(page, '3 days').click();
});

captureState('plan-custom-target', 'household', page =>
  enterTarget(page, '1095'),
);

captureState('plan-invalid-target', 'household', page =>
  enterTarget(page, '0'),
);

captureState('plan-item-choice', 'household', async page => {
  await openPlan(page);
  await getButton(page, /^Crackers, 3 boxes/).click();
});

captureState('plan-long-name', 'household', async page => {
  await saveLongName(page);
  await openTab(page, 'Dashboard');
  await openPlan(page);
  await getButton(page, /^Wholegrain/).click();
});

captureState('plan-date-missing', 'household', async page => {
  await openPlan(page);
  await getButton(page, /^Crackers, 3 boxes/).click();
  await getButton(page, /^Replace it/).click();
  await getButton(page, 'Save').click();
});

captureState('plan-no-squad', 'empty', openPlan);

captureState('plan-no-stock', 'empty', async page => {
  await addAdult(page);
  await openPlan(page);
});

captureState('plan-large-inventory', LARGE_INVENTORY, openPlan);

captureState('plan-unused-items', LARGE_INVENTORY, async page => {
  await openPlan(page);
  await scrollToHeading(page, 'If it started today');
});
