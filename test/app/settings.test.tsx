import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes';
import { createServicesWithPhotos } from '../backupHelpers';
import { createFamilyOfFour, createFoodItem } from '../factories';
import {
  advanceTime,
  fillField,
  installFakeClock,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../renderApp';

installFakeClock();

async function openSettings(): Promise<FakeServices> {
  const services = createServicesWithPhotos({
    squad: createFamilyOfFour(),
    items: [
      createFoodItem({
        expiryDate: '2027-09-01',
        photoUris: ['a.jpg', 'b.jpg'],
      }),
    ],
  });
  services.location.state.setState({ permission: 'precise' });
  await renderApp(services);
  await advanceTime(6000);
  await pressButton('Settings');
  return services;
}

async function confirmErase(text: string = 'ERASE'): Promise<void> {
  await pressButton('Erase all data');
  await fillField('Type ERASE to confirm', text);
  await pressButton('Erase');
}

describe('erase', () => {
  it('acceptance 11: everything is empty and no notification is pending', async () => {
    const { storage, files, notifications } = await openSettings();
    expect(notifications.state.getState().pending).toHaveLength(2);

    await confirmErase();

    expect(storage.state.getState().values).toEqual({});
    expect(files.state.getState().files).toEqual({});
    expect(notifications.state.getState().pending).toEqual([]);
    await pressButton('Skip');
    expect(
      screen.getByText('Add squad members to estimate duration'),
    ).toBeVisible();
    await openTab('Inventory');
    expect(screen.getByText('No supplies yet')).toBeVisible();
  });

  it('does not write the last fix back', async () => {
    const { storage, location } = await openSettings();
    expect(storage.state.getState().values).toHaveProperty('lastFix');
    location.state.setState({ position: null });

    await confirmErase();
    await pressButton('Skip');
    await pressButton('Settings');

    expect(storage.state.getState().values).not.toHaveProperty('lastFix');
  });

  it('says what will be lost', async () => {
    await openSettings();

    await pressButton('Erase all data');

    expect(
      screen.getByText(/^1 item, 2 photos and 4 squad members will be gone/),
    ).toBeOnTheScreen();
  });

  it.each(['', 'ERAS', 'erase'])('stays disabled for "%s"', async text => {
    await openSettings();

    await confirmErase(text);

    expect(screen.getByRole('button', { name: 'Erase' })).toBeDisabled();
  });

  it('ignores Android Back while it runs', async () => {
    const { storage, lifecycle } = await openSettings();
    storage.clear = () => new Promise(() => undefined);
    await confirmErase();

    act(lifecycle.pressBack);

    expect(screen.getByText('Erase all data?')).toBeOnTheScreen();
  });

  it('reports a failure in the dialog', async () => {
    const { storage } = await openSettings();
    storage.state.setState({ isWriteFailing: true });

    await confirmErase();

    expect(screen.getByText(/^Could not erase/)).toBeOnTheScreen();
  });
});

describe('default reminder', () => {
  async function submitReminder(text: string): Promise<void> {
    await pressButton(/^Default reminder/);
    await fillField('Days before expiry', text);
    await pressButton('Save');
  }

  it('is kept across a restart', async () => {
    const services = await openSettings();

    await submitReminder('7');
    await restartApp(services);
    await pressButton('Settings');

    expect(screen.getByText('7 days before expiry')).toBeVisible();
  });

  it.each(['', '91', '-1', '1.5', '1e1'])('refuses "%s"', async text => {
    await openSettings();

    await submitReminder(text);

    expect(
      screen.getByText('Reminder must be a whole number of days from 0 to 90'),
    ).toBeOnTheScreen();
  });
});

it('replays the tour', async () => {
  await openSettings();

  await pressButton('Replay the tour');

  expect(screen.getByRole('button', { name: 'Skip' })).toBeVisible();
});

it('shows the full text of a licence', async () => {
  await openSettings();

  await pressButton(/^Privacy and licences/);
  await pressButton(/^Fonts/);

  expect(
    screen.getByText(/^SIL OPEN FONT LICENSE Version 1.1/),
  ).toBeOnTheScreen();
});
