import { expect, getButton, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/?scenario=household');
  await getButton(page, 'Plan').click();
});

test('a new target reaches the survival card', async ({ page }) => {
  await getButton(page, '3 days').click();
  await getButton(page, 'Back').click();

  await expect(
    page.getByText('Water runs out first · Target of 3 days met'),
  ).toBeVisible();
});

test('buying the listed water meets the target', async ({ page }) => {
  await getButton(page, /^23.4 L of water/).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Target met', { exact: true })).toBeVisible();
});

test('the chart draws both supplies', async ({ page }) => {
  await expect(
    page
      .getByRole('img', { name: /^Chart of usable days/ })
      .locator('polyline'),
  ).toHaveCount(2);
});
