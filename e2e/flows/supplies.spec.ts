import { openNewItem, swipeRowLeft } from '../support/inventory';
import { expect, getButton, getField, openTab, test } from '../support/test';

test('a typed squad and supplies give the right days after a reload', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Skip').click();
  await getButton(page, 'Go to Squad').click();
  for (const type of ['adult male', 'adult female', 'child', 'child']) {
    await getButton(page, `Add ${type}`).click();
  }

  await openNewItem(page);
  await getField(page, 'Name').pressSequentially('ric');
  await getButton(page, 'White rice').click();
  await getField(page, 'Quantity').fill('10');
  await getButton(page, 'Save').click();

  await openNewItem(page);
  await getField(page, 'Name').fill('Tap water');
  await page.getByRole('radio', { name: 'Water' }).click();
  await getField(page, 'Quantity').fill('20');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Tap water/)).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('Food: 4.7 days')).toBeVisible();
  await expect(page.getByLabel('Supplies last 2.1 days')).toBeVisible();
});

test('a swipe and a confirmation delete an item', async ({ page }) => {
  await page.goto('/?scenario=household');
  await openTab(page, 'Inventory');

  await swipeRowLeft(page, /^Crackers/);
  await getButton(page, 'Delete Crackers').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Expired 0')).toBeVisible();
});

test('an open swipe does not move to the item that reuses its row', async ({
  page,
}) => {
  await page.goto('/?scenario=household');
  await openTab(page, 'Inventory');
  await swipeRowLeft(page, /^Crackers/);
  await expect(getButton(page, 'Delete Crackers')).toBeVisible();

  await getButton(page, 'OK 31').click();

  await expect(getButton(page, /^Crackers/)).toBeHidden();
  await expect
    .poll(() =>
      page
        .getByTestId('inventory-row')
        .evaluateAll(
          rows =>
            rows.filter(row => row.getBoundingClientRect().left < 0).length,
        ),
    )
    .toBe(0);
});

test('the Inventory mounts at most 60 of 5,000 rows', async ({ page }) => {
  await page.goto('/?scenario=large-inventory');
  await openTab(page, 'Inventory');

  await expect(page.getByTestId('inventory-row').first()).toBeVisible();
  expect(await page.getByTestId('inventory-row').count()).toBeLessThanOrEqual(
    60,
  );
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('2.000 is two thousand', async ({ page }) => {
    await page.goto('/?scenario=empty');
    await openNewItem(page);

    await getField(page, 'Quantity').fill('1,5');
    await getField(page, /^Calories per/).fill('2.000');

    await expect(page.getByText('3.000 kcal in total')).toBeVisible();
  });
});
