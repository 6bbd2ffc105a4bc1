import type { Page } from '@playwright/test';

import { auditLayout } from './auditLayout';
import { expect, test } from './test';

const DISPLAYS = [
  { name: '320x568', width: 320, height: 568, fontScale: 1 },
  { name: '390x844', width: 390, height: 844, fontScale: 1 },
  { name: '430x932', width: 430, height: 932, fontScale: 1 },
  { name: '390x844-text200', width: 390, height: 844, fontScale: 2 },
];

/** Longer than any transition. */
const SETTLE_MS = 500;

/** Audits one state on each display, and saves `screenshots/<display>/<stateName>.png`. */
export function captureState(
  stateName: string,
  scenario: string,
  reachState?: (page: Page) => Promise<unknown>,
): void {
  for (const { name, width, height, fontScale } of DISPLAYS) {
    test(`${stateName} @${name}`, async ({ page }) => {
      await page.setViewportSize({ width, height });
      await page.goto(`/?scenario=${scenario}&fontScale=${fontScale}`);
      await page.locator('#app').getByRole('button').first().waitFor();
      await reachState?.(page);
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `screenshots/${name}/${stateName}.png` });
      expect(await page.evaluate(auditLayout)).toEqual([]);
    });
  }
}
