import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes';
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

installFakeClock('2027-03-10T12:00:00');

const ASPIRIN_ALERT_ID = 'expiry-2027-04-01';
const GROUP_ALERT_ID = 'expiry-2027-08-01';

let services: FakeServices;

beforeEach(() => {
  services = createSeededServices({
    items: [
      createItem({ name: 'Aspirin', expiryDate: '2027-04-01' }),
      createItem({ name: 'Iodine', expiryDate: '2027-08-01' }),
      createItem({ name: 'Saline', expiryDate: '2027-08-01' }),
    ],
  });
});

async function pressAlert(id: string): Promise<void> {
  act(() => services.notifications.press(id));
  await advanceTime();
}

function getListedNames(): string[] {
  return ['Aspirin', 'Iodine', 'Saline'].filter(name =>
    screen.queryByRole('button', { name: `Use one: ${name}` }),
  );
}

it('opens the editor for an alert of one item', async () => {
  await renderApp(services);

  await pressAlert(ASPIRIN_ALERT_ID);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aspirin');
});

it('returns from that editor to the Inventory', async () => {
  await renderApp(services);
  await pressAlert(ASPIRIN_ALERT_ID);

  await pressButton('Cancel');

  expect(screen.getByRole('tab', { name: 'Inventory' })).toBeSelected();
});

it('lists only the items of a grouped alert', async () => {
  await renderApp(services);

  await pressAlert(GROUP_ALERT_ID);

  expect(getListedNames()).toEqual(['Iodine', 'Saline']);
});

it('routes the press that launched the app', async () => {
  services.notifications.press(GROUP_ALERT_ID);

  await renderApp(services);

  expect(getListedNames()).toEqual(['Iodine', 'Saline']);
});

it('explains an alert whose items were deleted', async () => {
  await renderApp(services);

  await pressAlert('expiry-2027-05-05');

  expect(screen.getByText('That alert no longer applies')).toBeOnTheScreen();
});

it('routes a press after a failed load is retried', async () => {
  services.storage.state.setState({ isReadFailing: true });
  await renderApp(services);
  await pressAlert(ASPIRIN_ALERT_ID);

  services.storage.state.setState({ isReadFailing: false });
  await pressButton('Retry');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aspirin');
});

describe('during SOS', () => {
  beforeEach(async () => {
    await renderApp(services);
    await pressButton(/^SOS/);
    await pressAlert(ASPIRIN_ALERT_ID);
  });

  it('keeps the signal running', () => {
    expect(screen.getByRole('button', { name: /^Stop/ })).toBeVisible();
  });

  it('opens the item after Stop', async () => {
    await advanceTime(1000);
    await pressButton(/^Stop/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aspirin');
  });
});

describe('over a changed editor', () => {
  beforeEach(async () => {
    await renderApp(services);
    await openTab('Inventory');
    await pressButton(/^Iodine/);
    await fillField('Name', 'Iodine tablets');
    await pressAlert(ASPIRIN_ALERT_ID);
  });

  it('keeps the changes on Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Iodine tablets');
  });

  it('opens the item on Discard', async () => {
    await pressButton('Discard');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aspirin');
  });
});
