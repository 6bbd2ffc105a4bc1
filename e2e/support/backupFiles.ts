import type { Page } from '@playwright/test';

import { getButton } from './test';

/** Presses the row named `rowName`, and answers the file chooser with `contents`. */
export async function chooseFile(
  page: Page,
  rowName: RegExp,
  contents: Buffer | string,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, rowName).click();
  const buffer = Buffer.from(contents);
  await (await fileChooser).setFiles({ name: 'backup', mimeType: '', buffer });
}
