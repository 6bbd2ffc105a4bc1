import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createFamilyOfFour,
  createFoodItem,
  createItem,
  createWaterItem,
} from '../factories';
import { createSeededServices } from '../loadStore';
import {
  advanceTime,
  fillField,
  installFakeClock,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  restartApp,
} from '../renderApp';

installFakeClock('2027-03-10T12:00:00');

const HOUR_MS = 3_600_000;

async function openInventory(items, squad = []) {
  const services = createSeededServices({ items, squad });
  await renderApp(services);
  await openTab('Inventory');
  return services;
}

/** Recycled cells are not in visual order, so this suits lists that have only been mounted. */
function getRowNames() {
  return screen
    .queryAllByTestId('inventory-row')
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

describe('list', () => {
  it('groups by category, soonest expiry first', async () => {
    await openInventory([
      createWaterItem({ name: 'Water' }),
      createFoodItem({ name: 'Honey' }),
      createFoodItem({ name: 'Tuna', expiryDate: '2027-04-01' }),
    ]);

    expect(getRowNames()).toEqual(['Tuna', 'Honey', 'Water']);
  });

  it('shows the total and the days of a category', async () => {
    await openInventory(
      [createWaterItem({ quantity: 104 })],
      createFamilyOfFour(),
    );

    expect(screen.getByText('104 L · 11.4 days')).toBeVisible();
  });

  it('marks food without calories', async () => {
    await openInventory([createFoodItem({ kcalPerUnit: null })]);

    expect(screen.getByText('No calorie/volume data')).toBeVisible();
  });

  it('keeps the chosen sort order across a restart', async () => {
    const services = await openInventory([
      createFoodItem({ name: 'Apricots' }),
      createFoodItem({ name: 'Tuna', expiryDate: '2027-04-01' }),
    ]);

    await pressButton('Sort');
    await pressRadio('Name, A to Z');
    await restartApp(services);
    await openTab('Inventory');

    expect(getRowNames()).toEqual(['Apricots', 'Tuna']);
  });
});

describe('filters', () => {
  it('counts and shows an item that expires today under Soon', async () => {
    await openInventory([
      createItem({ name: 'Due today', expiryDate: '2027-03-10' }),
      createItem(),
    ]);

    await pressButton('Soon 1');

    expect(getRowNames()).toEqual(['Due today']);
  });

  it('filters by category', async () => {
    await openInventory([createFoodItem(), createWaterItem()]);

    await pressButton('Water');

    expect(getRowNames()).toEqual(['Bottled water']);
  });

  it('filters by storage location', async () => {
    await openInventory([
      createFoodItem({ storageLocation: 'Pantry' }),
      createItem({ storageLocation: 'Shed' }),
    ]);

    await pressButton('Any location');
    await pressRadio('Pantry');

    expect(getRowNames()).toEqual(['Rice']);
  });

  it('recovers from a search without results', async () => {
    await openInventory([createFoodItem()]);

    await fillField('Search supplies', 'caviar');
    await pressButton('Show everything');

    expect(getRowNames()).toEqual(['Rice']);
  });

  it('opens on the expired items from the Dashboard', async () => {
    await renderApp(
      createSeededServices({
        items: [
          createItem({ name: 'Old', expiryDate: '2027-03-09' }),
          createItem(),
        ],
      }),
    );

    await pressButton(/^1 item already expired/);

    expect(getRowNames()).toEqual(['Old']);
  });
});

describe('use one', () => {
  it('keeps an item at 0, marked Used up', async () => {
    await openInventory([createFoodItem({ quantity: 0.4, unit: 'kg' })]);

    await pressButton('Use one: Rice');

    expect(
      screen.getByLabelText('Rice, 0 kg · No expiry, Used up'),
    ).toBeVisible();
  });

  it('restores only what was taken on Undo', async () => {
    await openInventory([createFoodItem({ quantity: 0.4, unit: 'kg' })]);

    await pressButton('Use one: Rice');
    await pressButton('Undo');

    expect(screen.getByLabelText('Rice, 0.4 kg · No expiry, OK')).toBeVisible();
  });
});

describe('delete action', () => {
  it.each([
    ['Cancel', ['Rice']],
    ['Delete', []],
  ])('asks first, and obeys %s', async (answer, expectedNames) => {
    await openInventory([createFoodItem()]);

    fireEvent(screen.getByTestId('inventory-row'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();
    await pressButton(answer);

    expect(getRowNames()).toEqual(expectedNames);
  });
});

it("closes the top sheet on Android's Back", async () => {
  const services = await openInventory([]);
  await pressButton('Add supplies');

  act(() => services.lifecycle.pressBack());

  expect(screen.queryByText('Add manually')).toBeNull();
});

describe('day change', () => {
  it('updates the badge and the days at midnight', async () => {
    await openInventory(
      [createFoodItem({ quantity: 10, expiryDate: '2027-03-10' })],
      createFamilyOfFour(),
    );

    await advanceTime(12 * HOUR_MS);

    expect(screen.getByText('Expired')).toBeVisible();
    expect(screen.getByText('0 kcal · 0.0 days')).toBeVisible();
  });

  it('updates the badge on foreground after days in the background', async () => {
    const { lifecycle } = await openInventory([
      createItem({ expiryDate: '2027-03-11' }),
    ]);

    act(() => lifecycle.state.setState({ isActive: false }));
    jest.setSystemTime(new Date('2027-03-12T08:00:00'));
    act(() => lifecycle.state.setState({ isActive: true }));
    await advanceTime();

    expect(screen.getByText('Expired')).toBeVisible();
  });
});
