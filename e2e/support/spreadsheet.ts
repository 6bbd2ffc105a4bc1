import type { Page } from '@playwright/test';

import { getButton } from './test';

export async function openImportFromSettings(page: Page): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, /^Import spreadsheet/).click();
}

export async function chooseSpreadsheet(
  page: Page,
  name: string,
  content: string | Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a CSV file').click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function mapColumn(
  page: Page,
  heading: string,
  field: string,
): Promise<void> {
  await getButton(page, new RegExp(`^Column ${heading}:`)).click();
  await page.getByRole('radio', { name: field, exact: true }).click();
}
