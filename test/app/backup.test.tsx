import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes';
import { createBackupText } from '../backupFactories';
import { queueFile } from '../backupHelpers';
import { createFamilyOfFour, createItem, createSquad } from '../factories';
import { createSeededServices } from '../loadStore';
import {
  installFakeClock,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
} from '../renderApp';
import type { SeedData } from '../seedStorage';

installFakeClock('2027-03-10T12:00:00');

async function openSettings(data: SeedData = {}): Promise<FakeServices> {
  const services = createSeededServices(data);
  await renderApp(services);
  await pressButton('Settings');
  return services;
}

async function pickFile(data: SeedData, text: string): Promise<FakeServices> {
  const services = await openSettings(data);
  queueFile(services, text);
  await pressButton(/^Import backup/);
  return services;
}

describe('export', () => {
  it('shows the date of the last backup', async () => {
    await openSettings();

    await pressButton('Export backup, No backup yet');

    expect(screen.getByText('Last backup Mar 10, 2027')).toBeVisible();
  });

  it('reports a failed write', async () => {
    const { archive } = await openSettings();
    archive.state.setState({ isFailing: true });

    await pressButton(/^Export backup/);

    expect(screen.getByText('Could not export')).toBeOnTheScreen();
  });

  describe('while it runs', () => {
    async function startUnfinishedExport(): Promise<FakeServices> {
      const services = await openSettings();
      services.archive.createArchive = (_source, _path, onProgress) =>
        new Promise(() => onProgress(0.42));
      await pressButton(/^Export backup/);
      return services;
    }

    it('shows its progress', async () => {
      await startUnfinishedExport();

      expect(
        screen.getByRole('progressbar', { name: 'Packing the zip' }),
      ).toHaveAccessibilityValue({ now: 42 });
    });

    it('ignores Android Back', async () => {
      const { lifecycle } = await startUnfinishedExport();

      act(lifecycle.pressBack);

      expect(screen.getByText('Exporting backup')).toBeOnTheScreen();
    });

    it('keeps the screen awake', async () => {
      const { keepAwake } = await startUnfinishedExport();

      expect(keepAwake.state.getState().holderCount).toBe(1);
    });
  });
});

describe('import', () => {
  const phoneData = { squad: createFamilyOfFour(), items: [createItem()] };
  const backupText = createBackupText({
    squad: createFamilyOfFour(),
    items: [createItem(), createItem({ expiryDate: '2027-09-01' })],
  });

  it.each([
    'Merge, Result: 3 items, 8 members',
    'Replace, Result: 2 items, 4 members',
  ])('offers "%s"', async name => {
    await pickFile(phoneData, backupText);

    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  });

  it('warns that a merge enlarges the squad', async () => {
    await pickFile(phoneData, backupText);

    expect(screen.getByText(/Your squad grows from 4 to 8/)).toBeOnTheScreen();
  });

  it('merges by default', async () => {
    await pickFile(phoneData, backupText);

    await pressButton('Merge');

    expect(
      screen.getByText('Backup merged: 3 items and 8 squad members'),
    ).toBeOnTheScreen();
  });

  it('replaces when that is chosen', async () => {
    await pickFile(phoneData, backupText);

    await pressRadio(/^Replace/);
    await pressButton('Replace');

    expect(
      screen.getByText('Backup restored: 2 items and 4 squad members'),
    ).toBeOnTheScreen();
  });

  it('rebuilds the alerts', async () => {
    const { notifications } = await pickFile({}, backupText);

    await pressButton('Replace');

    expect(
      notifications.state.getState().pending.map(alert => alert.timestamp),
    ).toEqual([Date.UTC(2027, 7, 2, 9), Date.UTC(2027, 8, 1, 9)]);
  });

  it('refuses a merge past the squad limit', async () => {
    await pickFile(
      { squad: createSquad(...Array(29).fill('child')) },
      backupText,
    );

    expect(screen.getByText(/Merging would make 31/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Merge' })).toBeDisabled();
  });

  it('reports missing photos', async () => {
    const items = [createItem({ photoUris: ['a.jpg', 'b.jpg'] })];
    await pickFile({}, createBackupText({ items }));

    await pressButton('Replace');

    expect(
      screen.getByText(/2 photos are missing from the file\.$/),
    ).toBeOnTheScreen();
  });

  it('names the record that it refuses', async () => {
    const items = [createItem({ name: 'Rice', quantity: -1 })];

    await pickFile({}, createBackupText({ items }));

    expect(screen.getByText(/Item 1 \(“Rice”\): Quantity/)).toBeOnTheScreen();
  });

  it('closes its dialog when no file is picked', async () => {
    await openSettings();

    await pressButton(/^Import backup/);

    expect(screen.queryByText('Importing backup')).toBeNull();
  });
});

describe('reminder', () => {
  const MESSAGE = 'Your latest changes are only on this phone.';

  async function openDashboard(): Promise<FakeServices> {
    const services = createSeededServices({
      items: Array.from({ length: 10 }, () => createItem()),
      deviceState: { firstChangeSinceBackupAt: '2027-02-08T12:00:00.000Z' },
    });
    await renderApp(services);
    return services;
  }

  it('appears after 30 days of changes without a backup', async () => {
    await openDashboard();

    expect(screen.getByText(MESSAGE)).toBeVisible();
  });

  it('stays dismissed across a restart', async () => {
    const services = await openDashboard();

    await pressButton('Dismiss backup reminder');
    await restartApp(services);

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });

  it('leads to an export, which removes it', async () => {
    await openDashboard();

    await pressButton('Back up');
    await pressButton(/^Export backup/);
    await pressButton('Back');

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});
