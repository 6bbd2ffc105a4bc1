import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createFakeServices, type FakeServices } from '../../dev/fakes';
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

installFakeClock();

const CARD_INDEXES = {
  Dashboard: 0,
  Inventory: 1,
  Squad: 2,
  SOS: 3,
  Guides: 4,
};

async function openCard(
  name: keyof typeof CARD_INDEXES,
): Promise<FakeServices> {
  const services = createFakeServices();
  await renderApp(services);
  for (let index = 0; index < CARD_INDEXES[name]; index++) {
    await pressButton('Next');
  }
  return services;
}

/** Advances in Morse units, because each phase sets its timer in an effect. */
async function advanceSignal(unitCount: number): Promise<void> {
  for (let index = 0; index < unitCount; index++) {
    await advanceTime(250);
  }
}

it('acceptance 1: finishing the tour leads to an empty Dashboard and Inventory', async () => {
  await openCard('Guides');

  await pressButton('Done');

  expect(
    screen.getByText('Add squad members to estimate duration'),
  ).toBeVisible();
  await openTab('Inventory');
  expect(screen.getByText('No supplies yet')).toBeVisible();
});

it('shows no tab screen while the first launch loads', async () => {
  render(<App services={createFakeServices()} />);

  expect(screen.queryByRole('tab')).toBeNull();
  await advanceTime();
  expect(screen.getByLabelText('Card 1 of 5')).toBeVisible();
});

it('does not show the tour again after Skip and a restart', async () => {
  const services = await openCard('Inventory');

  await pressButton('Skip');
  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

it('selects the card that a swipe reaches', async () => {
  await openCard('Dashboard');
  const pager = screen.getByTestId('pager');
  fireEvent(pager, 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });

  fireEvent.scroll(pager, { nativeEvent: { contentOffset: { x: 780 } } });

  expect(
    screen.getByRole('heading', { name: 'Count everyone in' }),
  ).toBeVisible();
});

it("returns to the previous card on Android's Back", async () => {
  const services = await openCard('Squad');

  act(() => services.lifecycle.pressBack());

  expect(screen.getByLabelText('Card 2 of 5')).toBeVisible();
});

it('opens the Dashboard after a replay from Settings', async () => {
  await renderApp(createSeededServices());
  await pressButton('Settings');
  await pressButton(/^Replay the tour/);

  await pressButton('Skip');

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

describe('demos', () => {
  it('raises the estimate to the food days when water is added', async () => {
    await openCard('Dashboard');

    await pressButton('Add water');

    expect(screen.getByLabelText('Supplies last 14.7 days')).toBeVisible();
  });

  it('lowers the quantity of an example item', async () => {
    await openCard('Inventory');

    await pressButton('Use one: Beef stew');

    expect(screen.getByText(/^11 cans/)).toBeVisible();
  });

  it('lowers the estimate when a child is added', async () => {
    await openCard('Squad');

    await pressButton('Add child');

    expect(screen.getByLabelText('Supplies last 9.6 days')).toBeVisible();
  });

  it('shows no estimate for an empty squad', async () => {
    await openCard('Squad');

    await pressButton('Remove adult male');
    await pressButton('Remove child');
    await pressButton('Remove child');

    expect(screen.getByLabelText('No estimate')).toBeVisible();
  });

  it('vibrates SOS once', async () => {
    const services = await openCard('SOS');
    const vibrate = jest.spyOn(services.haptics, 'vibrate');

    await pressButton('Play the pattern');
    await advanceSignal(40);

    expect(vibrate.mock.calls.flat()).toEqual([
      250, 250, 250, 750, 750, 750, 250, 250, 250,
    ]);
  });

  it('stops the SOS preview when its card is left', async () => {
    const services = await openCard('SOS');
    const vibrate = jest.spyOn(services.haptics, 'vibrate');
    await pressButton('Play the pattern');

    await pressButton('Next');
    await advanceSignal(8);

    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('opens a guide that the search finds', async () => {
    await openCard('Guides');

    await fillField('Search guides', 'scald');
    await pressButton(/^Burns/);

    expect(screen.getByText('Do this now')).toBeVisible();
  });
});

describe('after every demo was used', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = createFakeServices();
    services.notifications.state.setState({ permission: 'undetermined' });
    await renderApp(services);
    for (const demoButton of [
      'Add water',
      'Use one: Beef stew',
      'Add child',
      'Play the pattern',
    ]) {
      await pressButton(demoButton);
      await pressButton('Next');
    }
  });

  it('has stored nothing', () => {
    expect(services.storage.state.getState().values).toEqual({});
  });

  it('stores no example on Done', async () => {
    await pressButton('Done');

    expect((await loadStore(services)).getState()).toMatchObject({
      items: [],
      squad: [],
      settings: { tourCompleted: true },
    });
  });

  it('has requested no permission', () => {
    expect([
      services.notifications.state.getState().requestCount,
      services.camera.state.getState().permissionRequestCount,
      services.location.state.getState().requestCount,
    ]).toEqual([0, 0, 0]);
  });

  it('has started no camera session for the torch', () => {
    expect(services.camera.state.getState().sessionCount).toBe(0);
  });
});

describe('when tourCompleted cannot be written', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await openCard('Dashboard');
    services.storage.state.setState({ isWriteFailing: true });
    await pressButton('Skip');
  });

  it('shows the save failure', () => {
    expect(screen.getByText('Could not save — storage full?')).toBeVisible();
  });

  it('still opens SOS', async () => {
    await pressButton(/^SOS/);

    expect(screen.getByRole('button', { name: /^Stop/ })).toBeVisible();
  });

  it('still opens the guides', async () => {
    await pressButton(/^Guides/);

    expect(screen.getByText('First Aid')).toBeVisible();
  });

  it('opens the Dashboard when a retry succeeds', async () => {
    services.storage.state.setState({ isWriteFailing: false });

    await pressButton(/^Try again/);

    expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
  });
});
