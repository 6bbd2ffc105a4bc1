import { expect, getButton, test } from '../support/test';

test('a finished tour does not return after a restart', async ({ page }) => {
  await page.goto('/?scenario=fresh-install');
  for (let index = 0; index < 4; index++) {
    await getButton(page, 'Next').click();
  }
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'Dashboard' }).waitFor();

  await page.reload();

  await expect(
    page.getByText('Add squad members to estimate duration'),
  ).toBeVisible();
});

test('a horizontal scroll selects the next card', async ({ page }) => {
  await page.goto('/?scenario=fresh-install');
  await page.getByTestId('pager').hover();

  await page.mouse.wheel(300, 0);

  await expect(page.getByLabel('Card 2 of 5')).toBeVisible();
});
