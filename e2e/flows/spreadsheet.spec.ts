import { readFile } from 'node:fs/promises';

import { AMBIGUOUS_CSV, US_EXCEL_CSV } from '../../test/spreadsheetFixtures';
import {
  chooseSpreadsheet,
  mapColumn,
  openImportFromSettings,
} from '../support/spreadsheet';
import { expect, getButton, openTab, test } from '../support/test';

test('a Windows-1252 file fills the empty Inventory', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await openTab(page, 'Inventory');
  await getButton(page, /spreadsheet/).click();

  await chooseSpreadsheet(
    page,
    'stock.csv',
    Buffer.from(US_EXCEL_CSV, 'latin1'),
  );
  await getButton(page, 'Import 6 items').click();

  await expect(getButton(page, /^Crème de marrons, 2 jars/)).toBeVisible();
});

test('an ambiguous file imports after its questions are answered', async ({
  page,
}) => {
  await page.goto('/?scenario=empty');
  await openImportFromSettings(page);
  await chooseSpreadsheet(page, 'list.csv', AMBIGUOUS_CSV);

  await mapColumn(page, 'thing', 'Name');
  await mapColumn(page, 'how much', 'Quantity');
  await mapColumn(page, 'keeps until', 'Expiry date');
  await getButton(page, '4 May 2029').click();
  await getButton(page, 'Food').click();
  await getButton(page, 'Import 2 items').click();

  await expect(getButton(page, /^Oats, 3 · 4 May 2029/)).toBeVisible();
});

test('every row of an export matches an existing item', async ({ page }) => {
  await page.goto('/?scenario=large-inventory&itemCount=300');
  await getButton(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await getButton(page, /^Export spreadsheet/).click();
  const bytes = await readFile(await (await download).path());

  await getButton(page, /^Import spreadsheet/).click();
  await chooseSpreadsheet(page, 'export.csv', bytes);

  await expect(page.getByLabel('300 already here')).toBeVisible();
});

test('the preview of 10,000 rows mounts only the visible ones', async ({
  page,
}) => {
  await page.goto('/?scenario=empty');
  await openImportFromSettings(page);

  await chooseSpreadsheet(
    page,
    'large.csv',
    `Name,Category,Qty\n${'Propane,Fuel,1\n'.repeat(10_000)}`,
  );

  await expect(getButton(page, 'Import 10,000 items')).toBeEnabled({
    timeout: 30_000,
  });
  await expect(page.getByText('Line 2', { exact: true })).toBeVisible();
  expect(await page.getByText(/^Line \d+$/).count()).toBeLessThan(60);
});
