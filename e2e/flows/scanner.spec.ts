import { openScanner } from '../support/camera';
import { expect, getButton, getField, test } from '../support/test';

test('restocks a known item from the panel with two taps and a date', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?scenario=household');
  await openScanner(page);

  await page.getByRole('button', { name: 'Scan code' }).click();
  await getButton(page, 'Add another of this').click();
  await getButton(page, '+2 years').click();
  await getButton(page, 'Save and scan next').click();

  await expect(page.getByText('Saved Canned tuna')).toBeVisible();
  await expect(
    page.getByText('Hold the barcode inside the frame'),
  ).toBeVisible();
});

test('takes a typed code when the panel denies the camera', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?scenario=household');
  await page
    .getByRole('combobox', { name: 'Camera permission' })
    .selectOption('denied');
  await openScanner(page);

  await getField(page, 'Enter code manually').fill('50487066');
  await getButton(page, 'Continue').click();

  await expect(getField(page, 'Barcode')).toHaveValue('50487066');
});
