import type { Page } from '@playwright/test';

import { openItemWithPhotos, setCameraState } from '../support/camera';
import { captureState } from '../support/captureState';
import { getButton } from '../support/test';

async function openItemWithMissingPhoto(page: Page): Promise<void> {
  await page.evaluate(() =>
    window.fakes.files.remove('/documents/photos/lid.jpg'),
  );
  await openItemWithPhotos(page);
}

captureState('photos', 'household', openItemWithPhotos);

captureState('photos-limit', 'household', async page => {
  await page.evaluate(() =>
    window.fakes.photoLibrary.state.setState({ selectionCount: 3 }),
  );
  await openItemWithPhotos(page);
  await getButton(page, 'Choose from library').click();
  await getButton(page, 'Take photo').click();
});

captureState('photos-missing', 'household', openItemWithMissingPhoto);

captureState('photos-capture', 'household', async page => {
  await openItemWithPhotos(page);
  await getButton(page, 'Take photo').click();
});

captureState('photos-capture-denied', 'household', async page => {
  await setCameraState(page, { permission: 'denied' });
  await openItemWithPhotos(page);
  await getButton(page, 'Take photo').click();
});

captureState('photos-viewer', 'household', async page => {
  await openItemWithPhotos(page);
  await getButton(page, 'View photo 2').click();
});

captureState('photos-viewer-zoomed', 'household', async page => {
  await openItemWithPhotos(page);
  await getButton(page, 'View photo 1').click();
  await getButton(page, 'Zoom in').click();
});

captureState('photos-viewer-missing', 'household', async page => {
  await openItemWithMissingPhoto(page);
  await getButton(page, 'View photo 2, missing').click();
});
