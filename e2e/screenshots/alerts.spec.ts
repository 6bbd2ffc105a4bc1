import { changeNotificationSettings } from '../support/alerts';
import { captureState } from '../support/captureState';
import { getButton, openTab } from '../support/test';

const ANDROID = { hasDeliveryRestrictions: true, isExact: false };

captureState('alerts-banner', 'household', async page => {
  await changeNotificationSettings(page, { permission: 'denied' });
  await openTab(page, 'Inventory');
});

captureState('alerts-settings-denied', 'household', async page => {
  await changeNotificationSettings(page, { permission: 'denied' });
  await getButton(page, 'Settings').click();
});

captureState('alerts-offer', 'household', page =>
  changeNotificationSettings(page, ANDROID),
);

captureState('alerts-settings-android', 'empty', async page => {
  await changeNotificationSettings(page, { ...ANDROID, isExact: true });
  await getButton(page, 'Settings').click();
});

captureState('alerts-selection', 'large-inventory', async page => {
  await page.evaluate(() => {
    const { notifications } = window.fakes;
    const alert = notifications.state
      .getState()
      .pending.find(({ title }) => title.includes('more'));
    notifications.press(alert?.id ?? '');
  });
  await getButton(page, /From the alert/).waitFor();
});

captureState('alerts-obsolete', 'empty', page =>
  page.evaluate(() => window.fakes.notifications.press('expiry-2027-01-01')),
);
