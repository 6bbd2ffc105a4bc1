import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from './findChromium';
import { renderSvg, renderVectorDrawable } from './icons/appMark';
import {
  opaqueAppIcon,
  transparentBitmaps,
  vectorDrawables,
  type IconFile,
} from './icons/iconFiles';
import { PROJECT_ROOT } from './projectFiles';

async function writeBitmap(
  page: Page,
  icon: IconFile,
  options: { omitBackground: boolean },
): Promise<void> {
  await page.setContent(renderSvg(icon));
  await page
    .locator('svg')
    .screenshot({ path: path.join(PROJECT_ROOT, icon.filePath), ...options });
}

async function generateIcons(): Promise<void> {
  for (const icon of vectorDrawables) {
    writeFileSync(
      path.join(PROJECT_ROOT, icon.filePath),
      renderVectorDrawable(icon),
    );
  }

  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      viewport: { width: 1200, height: 1200 },
    });
    for (const icon of transparentBitmaps) {
      await writeBitmap(page, icon, { omitBackground: true });
    }
    await writeBitmap(page, opaqueAppIcon, { omitBackground: false });
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
