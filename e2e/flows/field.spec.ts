import { changeDevice } from '../support/fieldDevice';
import { expect, getButton, test } from '../support/test';

test('SOS lights the torch until Stop, as the panel shows', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto('/?scenario=household');
  const torch = page.getByLabel('SOS torch');

  await getButton(page, 'SOS').click();
  await page.waitForFunction(
    () => window.fakes.camera.state.getState().isTorchLit,
  );
  await getButton(page, 'Stop').click();

  await expect(torch).toHaveText('○ off');
  await expect(page.getByLabel('Screen kept awake')).toHaveText('○ off');
});

test('the panel drives the location permission', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto('/?scenario=household');

  await page.getByLabel('Location permission').selectOption('denied');

  await expect(
    page.getByText('Location off — enable in settings'),
  ).toBeVisible();
});

test('the panel drives the camera permission during SOS', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto('/?scenario=empty');
  await getButton(page, 'SOS').click();
  await getButton(page, 'Use flashlight').waitFor();

  await page.getByLabel('Camera permission').selectOption('granted');

  await expect(page.getByText('Flashlight and vibration')).toBeVisible();
});

for (const scenario of ['empty', 'household']) {
  test(`SOS needs no scrolling at 320 × 568 in the ${scenario} scenario`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await page.goto(`/?scenario=${scenario}`);

    await expect(getButton(page, 'SOS')).toBeInViewport({ ratio: 0.99 });
  });
}

test('SOS needs no scrolling on a small phone with 200% text', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto('/?scenario=household&fontScale=2');

  await expect(getButton(page, 'SOS')).toBeInViewport({ ratio: 1 });
});

test('without a map app, the sheet copies the coordinates', async ({
  page,
}) => {
  await page.goto('/?scenario=household');
  await getButton(page, 'Open Maps').waitFor();
  await changeDevice(page, { linking: { hasMapApp: false } });

  await getButton(page, 'Open Maps').click();
  await getButton(page, 'Copy').click();

  await expect(page.getByText('Coordinates copied')).toBeVisible();
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('the map link and the clipboard use decimal points', async ({
    page,
  }) => {
    await page.goto('/?scenario=household');
    await page.getByText('Altitude 1.647 m').waitFor();
    await changeDevice(page, {
      location: {
        position: {
          latitude: 48.1,
          longitude: -11.5,
          altitudeM: null,
          accuracyM: 8,
        },
      },
    });
    await page.getByText('48.10000, -11.50000').waitFor();

    await getButton(page, 'Open Maps').click();
    await getButton(page, 'Copy Coordinates').click();

    expect(
      await page.evaluate(
        () => window.fakes.linking.state.getState().openedMapLinks,
      ),
    ).toEqual(['geo:48.10000,-11.50000?q=48.10000,-11.50000']);
    expect(
      await page.evaluate(() => window.fakes.clipboard.state.getState().text),
    ).toBe('48.10000, -11.50000');
  });
});
