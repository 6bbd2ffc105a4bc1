import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes';
import { createBackupText } from '../backupFactories';
import { queueFile } from '../backupHelpers';
import { createItem } from '../factories';
import { createSeededServices } from '../loadStore';
import {
  advanceTime,
  fillField,
  installFakeClock,
  openTab,
  pressButton,
  renderApp,
} from '../renderApp';

installFakeClock();

async function startWithFailingRead(): Promise<FakeServices> {
  const services = createSeededServices({
    items: [createItem({ name: 'Gauze' })],
  });
  services.storage.state.setState({ isReadFailing: true });
  await renderApp(services);
  return services;
}

async function startWithValues(
  values: Record<string, string>,
): Promise<FakeServices> {
  const services = createSeededServices();
  await services.storage.setMany(values);
  await renderApp(services);
  return services;
}

it('shows an error screen and writes nothing when the first read fails', async () => {
  const { storage } = await startWithFailingRead();

  expect(screen.getByText('Could not open your data')).toBeVisible();
  expect(storage.state.getState().writeCount).toBe(0);
});

it('asks for an update when the data has another schemaVersion', async () => {
  await startWithValues({ settings: '{"schemaVersion":2}' });

  expect(screen.getByText(/Update the app/)).toBeVisible();
});

it('opens the data when Retry succeeds', async () => {
  const { storage } = await startWithFailingRead();
  storage.state.setState({ isReadFailing: false });

  await pressButton('Retry');
  await openTab('Inventory');

  expect(screen.getByText('Gauze')).toBeVisible();
});

it('says so when Retry fails', async () => {
  await startWithFailingRead();

  await pressButton('Retry');

  expect(
    screen.getByText('Your data still cannot be opened'),
  ).toBeOnTheScreen();
});

it('opens SOS', async () => {
  await startWithFailingRead();

  await pressButton(/^SOS/);

  expect(screen.getByRole('button', { name: /^Stop/ })).toBeVisible();
});

describe('when Retry succeeds under SOS', () => {
  const READ_DURATION_MS = 2000;

  beforeEach(async () => {
    const { storage } = await startWithFailingRead();
    const { getMany } = storage;
    storage.state.setState({ isReadFailing: false });
    storage.getMany = keys =>
      new Promise(resolve =>
        setTimeout(() => resolve(getMany(keys)), READ_DURATION_MS),
      );
    await pressButton('Retry');
    await pressButton(/^SOS/);
    await advanceTime(3 * READ_DURATION_MS);
  });

  it('keeps signalling', () => {
    expect(screen.getByText('Signalling · 00:06')).toBeVisible();
  });

  it('opens the Dashboard on Stop', async () => {
    await pressButton('Stop');

    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });
});

it('opens the guides', async () => {
  await startWithFailingRead();

  await pressButton(/^Guides/);

  expect(screen.getByText('Burns')).toBeVisible();
});

it('saves the raw data', async () => {
  const { documents } = await startWithValues({ squad: '[{' });

  await pressButton(/^Save the raw data/);

  expect(documents.state.getState().savedDocuments[0].name).toBe(
    'stockdays-raw-data-2027-03-10.zip',
  );
});

it('warns when the raw data could not be read', async () => {
  await startWithFailingRead();

  await pressButton(/^Save the raw data/);

  expect(screen.getByText('The saved file is incomplete')).toBeOnTheScreen();
});

describe('importing a backup', () => {
  async function pickBackup(): Promise<void> {
    const services = await startWithValues({ squad: '[{' });
    const items = [createItem({ name: 'Splint' })];
    queueFile(services, createBackupText({ items }));
    await pressButton(/^Import a backup/);
  }

  it('offers no merge', async () => {
    await pickBackup();

    expect(screen.queryByRole('radio', { name: /^Merge/ })).toBeNull();
  });

  it('opens the app with its data', async () => {
    await pickBackup();

    await pressButton('Replace');
    await openTab('Inventory');

    expect(screen.getByText('Splint')).toBeVisible();
  });
});

it('erases to the first-launch state', async () => {
  await startWithValues({ squad: '[{' });

  await pressButton('Erase all data');
  await fillField('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase');

  expect(screen.getByRole('button', { name: 'Skip' })).toBeVisible();
});
