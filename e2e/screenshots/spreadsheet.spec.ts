import type { Locator, Page } from '@playwright/test';

import {
  AMBIGUOUS_CSV,
  EUROPEAN_EXCEL_CSV,
  UNTIDY_CSV,
} from '../../test/spreadsheetFixtures';
import { captureState } from '../support/captureState';
import {
  chooseSpreadsheet,
  mapColumn,
  openImportFromSettings,
} from '../support/spreadsheet';
import { getButton } from '../support/test';

async function openFile(
  page: Page,
  text: string,
  name: string = 'Emergency stock.csv',
): Promise<void> {
  await openImportFromSettings(page);
  await chooseSpreadsheet(page, name, text);
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element =>
    element.scrollIntoView({ block: 'start' }),
  );
}

function scrollToSection(page: Page, name: string): Promise<void> {
  return scrollToTop(page.getByRole('heading', { name }));
}

captureState('import-start', 'empty', openImportFromSettings);

captureState('import-workbook', 'empty', page =>
  openFile(page, 'PK\x03\x04', 'stock.xlsx'),
);

captureState('import-ready', 'empty', page =>
  openFile(page, EUROPEAN_EXCEL_CSV),
);

captureState('import-columns', 'empty', page => openFile(page, AMBIGUOUS_CSV));

captureState('import-column-sheet', 'empty', async page => {
  await openFile(page, AMBIGUOUS_CSV);
  await getButton(page, /^Column thing/).click();
});

captureState('import-questions', 'empty', async page => {
  await openFile(page, AMBIGUOUS_CSV);
  await mapColumn(page, 'thing', 'Name');
  await mapColumn(page, 'how much', 'Quantity');
  await mapColumn(page, 'keeps until', 'Expiry date');
  await getButton(page, '4 May 2029').click();
  await scrollToSection(page, 'Questions');
});

captureState('import-decimal-question', 'empty', page =>
  openFile(page, 'Name\tCategory\tQuantity\nRice\tFood\t1,250'),
);

captureState('import-notices', 'empty', async page => {
  await openFile(page, UNTIDY_CSV);
  await scrollToSection(page, 'Worth a look');
});

captureState('import-rejected-rows', 'empty', async page => {
  await openFile(page, UNTIDY_CSV);
  await scrollToSection(page, 'Rows');
});

captureState('import-accepted-rows', 'empty', async page => {
  await openFile(page, UNTIDY_CSV);
  await getButton(page, 'Medicine').click();
  await getButton(page, 'To import 4').click();
  await scrollToSection(page, 'Rows');
});

captureState('import-matches', 'empty', async page => {
  await openFile(page, EUROPEAN_EXCEL_CSV);
  await getButton(page, 'Import 6 items').click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await openFile(page, EUROPEAN_EXCEL_CSV);
});

captureState('import-item-limit', 'household', async page => {
  await openFile(
    page,
    `Name,Category,Quantity\n${'Propane,Fuel,1\n'.repeat(10_000)}`,
  );
  await page.getByText(/too many/).waitFor();
});

captureState('import-discard', 'empty', async page => {
  await openFile(page, UNTIDY_CSV);
  await getButton(page, 'Medicine').click();
  await getButton(page, 'Back').click();
});
