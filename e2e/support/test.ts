import {
  test as baseTest,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';

export { expect };

/** Fails a test on any console error, uncaught exception or request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(`Uncaught: ${error.stack}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(`Console: ${message.text()}`);
      }
    });
    await page.route(
      url => url.origin !== baseURL,
      route => {
        problems.push(`Request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Returns the button with exactly this `name`, on the top screen or overlay. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.locator('#app').getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
