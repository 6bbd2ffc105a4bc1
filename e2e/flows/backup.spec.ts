import { readFile } from 'node:fs/promises';

import { chooseFile } from '../support/backupFiles';
import { expect, getButton, getField, openTab, test } from '../support/test';

test('a downloaded backup restores an erased app', async ({ page }) => {
  await page.goto('/?scenario=household');
  await getButton(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Export backup/).click();
  const zip = await readFile(await (await download).path());

  await getButton(page, 'Erase all data').click();
  await getField(page, 'Type ERASE to confirm').fill('ERASE');
  await getButton(page, 'Erase').click();
  await getButton(page, 'Skip').click();

  await getButton(page, 'Settings').click();
  await chooseFile(page, /^Import backup/, zip);
  await expect(page.getByLabel('2 photos', { exact: true })).toBeVisible();
  await getButton(page, 'Replace').click();
  await expect(page.getByText(/^Backup restored/)).toBeVisible();

  await page.reload();
  await openTab(page, 'Squad');
  await expect(page.getByLabel('Child: 2')).toBeVisible();
});

test('Retry opens the app once storage works again', async ({ page }) => {
  await page.goto('/?scenario=storage-error');
  await expect(page.getByText('Could not open your data')).toBeVisible();

  await page.evaluate(() =>
    window.fakes.storage.state.setState({ isReadFailing: false }),
  );
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});
