import type { Page } from '@playwright/test';

import { openItemWithPhotos } from '../support/camera';
import { expect, getButton, test } from '../support/test';

async function openViewer(page: Page): Promise<void> {
  await openItemWithPhotos(page);
  await getButton(page, 'View photo 1').click();
}

async function dragLeft(page: Page): Promise<void> {
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 10 });
  await page.mouse.up();
}

async function getImageBox(
  page: Page,
): Promise<{ x: number; width: number } | null> {
  return page.getByTestId('zoomed-photo').boundingBox();
}

test.use({ viewport: { width: 400, height: 800 } });

test.beforeEach(({ page }) => page.goto('/?scenario=household'));

test('keeps a captured photo across a restart', async ({ page }) => {
  await openItemWithPhotos(page);
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved Canned tuna')).toBeVisible();

  await page.reload();
  await openItemWithPhotos(page);

  await expect(getButton(page, 'View photo 3').locator('img')).toHaveAttribute(
    'src',
    /^data:image/,
  );
});

test('zooms in on a double tap', async ({ page }) => {
  await openViewer(page);

  await page.mouse.dblclick(200, 400, { delay: 30 });

  await expect.poll(() => getImageBox(page)).toMatchObject({ width: 1200 });
});

test('zooms in on a pinch', async ({ page }) => {
  await openViewer(page);
  const session = await page.context().newCDPSession(page);

  for (let spread = 20; spread <= 180; spread += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: 200 - spread, y: 400 },
        { x: 200 + spread, y: 400 },
      ],
    });
  }

  await expect
    .poll(async () => (await getImageBox(page))?.width)
    .toBeGreaterThan(800);
});

test('pans a zoomed photo instead of changing it', async ({ page }) => {
  await openViewer(page);
  await getButton(page, 'Zoom in').click();
  await expect
    .poll(() => getImageBox(page))
    .toMatchObject({ x: -200, width: 800 });

  await dragLeft(page);

  await expect
    .poll(async () => (await getImageBox(page))?.x)
    .toBeLessThan(-300);
});

test('swipes to the next photo', async ({ page }) => {
  await openViewer(page);

  await dragLeft(page);

  await expect(
    page.getByRole('heading', { name: 'Photo 2 of 2' }),
  ).toBeVisible();
});
