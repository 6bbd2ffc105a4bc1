import type { Page } from '@playwright/test';

import { SAMPLE_BARCODE } from '../../dev/pictures/samplePictures';
import { openScanner, scanCode, setCameraState } from '../support/camera';
import { captureState } from '../support/captureState';
import { getButton, getField } from '../support/test';

async function scanSampleCode(page: Page): Promise<void> {
  await openScanner(page);
  await scanCode(page, SAMPLE_BARCODE);
}

captureState('scanner', 'household', openScanner);

captureState('scanner-batches', 'household', scanSampleCode);

captureState('scanner-used-one', 'household', async page => {
  await scanSampleCode(page);
  await getButton(page, 'Use one').click();
  await getButton(page, 'Turn flashlight on').click();
});

captureState('scanner-used-up', 'empty', async page => {
  await scanSampleCode(page);
  await getField(page, 'Name').fill('Canned tuna');
  await getField(page, 'Quantity').fill('0');
  await getButton(page, 'Save and scan next').click();
  await getButton(page, 'Enter code manually').click();
  await getField(page, 'Barcode').fill(SAMPLE_BARCODE);
  await getButton(page, 'Continue').click();
});

captureState('scanner-add-another', 'household', async page => {
  await scanSampleCode(page);
  await getButton(page, 'Add another of this').click();
});

captureState('scanner-manual', 'household', async page => {
  await openScanner(page);
  await getButton(page, 'Enter code manually').click();
  await getField(page, 'Barcode').fill('5000112637923');
});

captureState('scanner-denied', 'household', async page => {
  await setCameraState(page, { permission: 'denied' });
  await openScanner(page);
});

captureState('scanner-no-camera', 'household', async page => {
  await setCameraState(page, { hasCamera: false });
  await openScanner(page);
});

captureState('scanner-failed', 'household', async page => {
  await setCameraState(page, { isFailing: true });
  await openScanner(page);
});
