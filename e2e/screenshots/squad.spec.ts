import { captureState } from '../support/captureState';
import { getButton, getField, openTab } from '../support/test';

captureState('squad', 'household', page => openTab(page, 'Squad'));

captureState('squad-empty', 'empty', page => openTab(page, 'Squad'));

captureState('squad-name', 'household', async page => {
  await openTab(page, 'Squad');
  await getButton(page, /^Adult male 1/).click();
  await getField(page, 'Name').fill('Dad');
});

captureState('squad-remove', 'household', async page => {
  await openTab(page, 'Squad');
  await getButton(page, /^Adult male 1/).click();
  await getField(page, 'Name').fill('Dad');
  await getButton(page, 'Save').click();
  await getButton(page, 'Remove adult male').click();
});
