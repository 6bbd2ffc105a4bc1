import { act, screen } from '@testing-library/react-native';

import type { Item } from '@/domain/model';

import type { FakeServices } from '../../dev/fakes';
import type { FakeNotificationsState } from '../../dev/fakes/notifications';
import { createItem } from '../factories';
import { createSeededServices, loadStore } from '../loadStore';
import {
  advanceTime,
  fillField,
  installFakeClock,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../renderApp';

installFakeClock('2027-03-10T12:00:00');

const BANNER_TEXT = 'Expiry alerts are off. Badges still work.';
const OFFER_TITLE = 'Don’t miss an alert';

const aspirin = createItem({ name: 'Aspirin', expiryDate: '2027-04-01' });

let services: FakeServices;

async function openInventory(
  items: Item[],
  device: Partial<FakeNotificationsState> = {},
): Promise<void> {
  services = createSeededServices({ items });
  services.notifications.state.setState(device);
  await renderApp(services);
  await openTab('Inventory');
}

async function saveFirstItem(expiryDate: string | null): Promise<void> {
  await pressButton('Add');
  await fillField('Name', 'Oat bars');
  if (expiryDate !== null) {
    await pressButton(/^Expires/);
    await fillField('Date (yyyy-mm-dd)', expiryDate);
    await pressButton('Confirm');
  }
  await pressButton('Save');
}

async function changeSystemSettings(
  device: Partial<FakeNotificationsState>,
): Promise<void> {
  act(() => services.lifecycle.state.setState({ isActive: false }));
  services.notifications.state.setState(device);
  act(() => services.lifecycle.state.setState({ isActive: true }));
  await advanceTime();
}

function getNotificationState(): FakeNotificationsState {
  return services.notifications.state.getState();
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('scheduling', () => {
  it('acceptance 5: an item that expires in 31 days is announced at 09:00 tomorrow', async () => {
    await openInventory([]);

    await saveFirstItem('2027-04-10');

    expect(getNotificationState().pending[0]).toMatchObject({
      timestamp: new Date('2027-03-11T09:00:00').getTime(),
      title: 'Oat bars expires in 30 days',
    });
  });

  it('cancels the alerts when the last unit is used', async () => {
    await openInventory([aspirin]);

    await pressButton('Use one: Aspirin');

    expect(getNotificationState().pending).toEqual([]);
  });

  it('saves the item when scheduling fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await openInventory([], { isScheduleFailing: true });

    await saveFirstItem('2027-04-10');

    expect((await loadStore(services)).getState().items).toMatchObject([
      { name: 'Oat bars' },
    ]);
  });
});

describe('permission', () => {
  it('is not requested for an item without an expiry date', async () => {
    await openInventory([], { permission: 'undetermined' });

    await saveFirstItem(null);

    expect(getNotificationState().requestCount).toBe(0);
  });

  it('is requested when the first dated item is saved', async () => {
    await openInventory([], { permission: 'undetermined' });

    await saveFirstItem('2027-04-10');

    expect(getNotificationState().requestCount).toBe(1);
  });

  it('shows no banner before the prompt', async () => {
    await openInventory([], { permission: 'undetermined' });

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it.each(['denied', 'undetermined'] as const)(
    'shows the banner after a refusal that reads as %s',
    async promptAnswer => {
      await openInventory([], { permission: 'undetermined', promptAnswer });

      await saveFirstItem('2027-04-10');

      expect(screen.getByText(BANNER_TEXT)).toBeVisible();
    },
  );

  it('keeps the banner of an Android 13 refusal after a restart', async () => {
    await openInventory([aspirin], {
      permission: 'undetermined',
      promptAnswer: 'undetermined',
    });

    await restartApp(services);
    await openTab('Inventory');

    expect(screen.getByText(BANNER_TEXT)).toBeVisible();
  });

  it('keeps the badges while denied', async () => {
    await openInventory([aspirin], { permission: 'denied' });

    expect(
      screen.getByRole('button', { name: /^Aspirin.*Soon/ }),
    ).toBeVisible();
  });

  it('opens the system settings from the banner', async () => {
    await openInventory([aspirin], { permission: 'denied' });

    await pressButton('Turn on');

    expect(services.linking.state.getState().openSettingsCount).toBe(1);
  });

  it('hides the banner when granted in the system settings', async () => {
    await openInventory([aspirin], { permission: 'denied' });

    await changeSystemSettings({ permission: 'granted' });

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });
});

describe("the offer of Android's delivery settings", () => {
  const ANDROID = { hasDeliveryRestrictions: true, isExact: false };

  it('appears after the first dated item is saved', async () => {
    await openInventory([], ANDROID);

    await saveFirstItem('2027-04-10');

    expect(screen.getByText(OFFER_TITLE)).toBeVisible();
  });

  it('does not appear on iOS', async () => {
    await openInventory([aspirin]);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('does not appear while permission is denied', async () => {
    await openInventory([aspirin], { ...ANDROID, permission: 'denied' });

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('does not appear over an editor', async () => {
    await openInventory([aspirin], { ...ANDROID, permission: 'denied' });
    await pressButton(/^Aspirin/);

    await changeSystemSettings({ permission: 'granted' });

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  describe('once shown', () => {
    beforeEach(async () => {
      await openInventory([], ANDROID);
      await saveFirstItem('2027-04-10');
    });

    it('opens the exact alarm page', async () => {
      await pressButton(/^Alerts on time/);

      expect(getNotificationState().openExactAlarmSettingsCount).toBe(1);
    });

    it('confirms that exact alarms were allowed', async () => {
      await changeSystemSettings({ isExact: true });

      expect(screen.getByText('On. They arrive at 09:00')).toBeVisible();
    });

    it('does not appear again after a restart', async () => {
      await restartApp(services);

      expect(screen.queryByText(OFFER_TITLE)).toBeNull();
    });

    it('stays available in Settings', async () => {
      await restartApp(services);
      await pressButton('Settings');

      await pressButton(/^Keep alerts running/);

      expect(services.linking.state.getState().openSettingsCount).toBe(1);
    });
  });
});
