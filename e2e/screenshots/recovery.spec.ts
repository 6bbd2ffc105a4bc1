import { captureState } from '../support/captureState';
import { openItem } from '../support/inventory';
import { getButton } from '../support/test';

captureState('render-error', 'household', async page => {
  await page.evaluate(() => {
    window.fakes.DatePicker = () => {
      throw new Error('DatePicker failed to render');
    };
    // React logs the error that the boundary catches.
    console.error = () => {};
  });
  await openItem(page, /^Crackers/);
  await getButton(page, /^Expires:/).click();
});
