import { expect, getButton, getField, openTab, test } from '../support/test';

test.use({ viewport: { width: 1100, height: 900 } });

test('an alert fired from the panel opens its item', async ({ page }) => {
  const panel = page.getByRole('region', { name: 'Alerts' });
  await page.goto('/?scenario=empty');
  await openTab(page, 'Inventory');
  await getButton(page, 'Add').click();
  await getField(page, 'Name').fill('Oat bars');
  await getButton(page, '+1 year').click();
  await getButton(page, 'Save').click();
  await expect(panel.getByLabel('Pending alerts')).toHaveText('2');

  await panel.getByRole('button', { name: /^Fire/ }).first().click();
  await panel.getByRole('button', { name: /^Tap/ }).click();

  await expect(getField(page, 'Name')).toHaveValue('Oat bars');
});

test('denying permission in the panel cancels the alerts and shows the banner', async ({
  page,
}) => {
  await page.goto('/?scenario=household');
  await openTab(page, 'Inventory');
  await expect(page.getByLabel('Pending alerts')).not.toHaveText('0');

  await page.getByLabel('Notification permission').selectOption('denied');

  await expect(
    page.getByText('Expiry alerts are off. Badges still work.'),
  ).toBeVisible();
  await expect(page.getByLabel('Pending alerts')).toHaveText('0');
});
