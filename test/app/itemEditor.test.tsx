import { fireEvent, screen } from '@testing-library/react-native';

import {
  createFamilyOfFour,
  createFoodItem,
  createWaterItem,
} from '../factories';
import { createSeededServices, loadStore } from '../loadStore';
import {
  advanceTime,
  fillField,
  installFakeClock,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '../renderApp';
import { installTimeZone, TIME_ZONES } from '../timeZone';

installFakeClock('2027-03-10T12:00:00');

async function openInventory(data = {}) {
  const services = createSeededServices(data);
  await renderApp(services);
  await openTab('Inventory');
  return services;
}

async function startNewItem() {
  await pressButton('Add supplies');
  await pressButton(/^Add manually/);
}

async function openNewItem(data = {}) {
  const services = await openInventory(data);
  await startNewItem();
  return services;
}

async function openRice(overrides = {}) {
  const services = await openInventory({ items: [createFoodItem(overrides)] });
  await pressButton(/^Rice,/);
  return services;
}

async function pickDate(isoDate) {
  await pressButton(/^Expires:/);
  await fillField('Date (yyyy-mm-dd)', isoDate);
  await pressButton('Confirm');
}

async function getStoredItems(services) {
  return (await loadStore(services)).getState().items;
}

it('acceptance 3: 20,000 kcal and 20 L last the squad 2.5 and 2.1 days', async () => {
  await openNewItem({ squad: createFamilyOfFour() });

  await fillField('Name', 'Ration');
  await fillField('Quantity', '10');
  await fillField(/^Calories per/, '2000');
  await pressButton('Save');
  await startNewItem();
  await fillField('Name', 'Water');
  await pressRadio('Water');
  await fillField('Quantity', '20');
  await pressButton('Save');
  await openTab('Dashboard');

  expect(screen.getByLabelText('Food: 2.5 days')).toBeVisible();
  expect(screen.getByLabelText('Water: 2.1 days')).toBeVisible();
  expect(screen.getByLabelText('Supplies last 2.1 days')).toBeVisible();
});

it('acceptance 4: food that expired yesterday is badged and not counted', async () => {
  await openInventory({
    squad: createFamilyOfFour(),
    items: [
      createFoodItem({ quantity: 10 }),
      createWaterItem({ quantity: 20 }),
    ],
  });

  await pressButton(/^Rice,/);
  await pickDate('2027-03-09');
  await pressButton('Save');

  expect(screen.getByText('Expired')).toBeVisible();
  await openTab('Dashboard');
  expect(screen.getByLabelText('Food: 0.0 days')).toBeVisible();
});

describe('validation', () => {
  it.each(['12abc', '1e9', '-1', '1.2.3', ''])(
    'rejects the quantity %p and saves nothing',
    async quantity => {
      const services = await openNewItem();

      await fillField('Name', 'Ration');
      await fillField('Quantity', quantity);
      await pressButton('Save');

      expect(
        screen.getByText('Quantity must be a number, 0 or more'),
      ).toBeVisible();
      expect(await getStoredItems(services)).toEqual([]);
    },
  );

  it('reads the quantity 1,5 as 1.5', async () => {
    const services = await openRice();

    await fillField('Quantity', '1,5');
    await pressButton('Save');

    expect(await getStoredItems(services)).toMatchObject([{ quantity: 1.5 }]);
  });

  it('requires a name', async () => {
    await openNewItem();

    await pressButton('Save');

    expect(screen.getByText('Name is required')).toBeVisible();
  });

  it('advises how to enter a drum', async () => {
    await openNewItem();

    await pressRadio('Water');
    await fillField('Unit', 'drum');
    await fillField('Litres per drum', '208');
    await pressButton('Save');

    expect(screen.getByText(/enter a 55-gallon drum as 55 gal/)).toBeVisible();
  });

  it('saves a barcode with a wrong check digit after a hint', async () => {
    const services = await openRice();

    await fillField('Barcode', '5000112637923');
    expect(screen.getByText(/The last digit does not fit/)).toBeVisible();
    await pressButton('Save');

    expect(await getStoredItems(services)).toMatchObject([
      { barcode: '5000112637923' },
    ]);
  });
});

describe('saving', () => {
  it('saves once for a double tap', async () => {
    const services = await openNewItem();
    await fillField('Name', 'Ration');

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(await getStoredItems(services)).toHaveLength(1);
  });

  it('keeps the form and its values when the write fails', async () => {
    const services = await openNewItem();
    services.storage.state.setState({ isWriteFailing: true });

    await fillField('Name', 'Ration');
    await pressButton('Save');

    expect(
      screen.getByText('Could not save — storage full?'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ration');
  });

  it('saves on a second try after a failed write', async () => {
    const services = await openNewItem();
    await fillField('Name', 'Ration');
    services.storage.state.setState({ isWriteFailing: true });
    await pressButton('Save');

    services.storage.state.setState({ isWriteFailing: false });
    await pressButton('Save');

    expect(await getStoredItems(services)).toMatchObject([{ name: 'Ration' }]);
  });

  it('starts a new item with the default reminder', async () => {
    await openNewItem({ settings: { defaultReminderDays: 7 } });

    expect(screen.getByLabelText('Remind me')).toHaveDisplayValue('7');
  });

  it('sets the expiry from a chip', async () => {
    const services = await openRice();

    await pressButton('+6 months');
    await pressButton('Save');

    expect(await getStoredItems(services)).toMatchObject([
      { expiryDate: '2027-09-10' },
    ]);
  });

  it('steps the quantity without float error', async () => {
    await openRice({ quantity: 1.1 });

    await pressButton('Decrease quantity');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('0.1');
  });

  it('deletes the item after confirmation', async () => {
    await openRice();

    await pressButton('Delete item');
    await pressButton('Delete');

    expect(screen.getByText('No supplies yet')).toBeVisible();
  });
});

describe('over the Inventory', () => {
  it('withdraws Undo, which the open form would overwrite', async () => {
    await openInventory({ items: [createFoodItem({ quantity: 12 })] });
    await pressButton('Use one: Rice');

    await pressButton(/^Rice,/);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('shows a new item that the search would have hidden', async () => {
    await openInventory({ items: [createFoodItem()] });
    await fillField('Search supplies', 'rice');

    await startNewItem();
    await fillField('Name', 'Honey');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Honey,/ })).toBeVisible();
  });

  it('keeps the filter when it shows the new item', async () => {
    await openInventory({ items: [createWaterItem()] });
    await pressButton('Food');

    await startNewItem();
    await fillField('Name', 'Honey');
    await pressButton('Save');

    expect(screen.queryByText('Bottled water')).toBeNull();
  });

  it('shows the first item added after a filtered list was emptied', async () => {
    await renderApp(
      createSeededServices({
        items: [createFoodItem({ expiryDate: '2027-03-09' })],
      }),
    );
    await pressButton(/^1 item already expired/);
    await pressButton(/^Rice,/);
    await pressButton('Delete item');
    await pressButton('Delete');

    await startNewItem();
    await fillField('Name', 'Honey');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Honey,/ })).toBeVisible();
  });
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  installTimeZone(timeZone);

  it('shows the picked date in the list and the reopened editor', async () => {
    await openRice();

    await pickDate('2027-10-02');
    await pressButton('Save');
    await pressButton(/^Rice, 1 piece · Oct 2, 2027/);

    expect(screen.getByLabelText('Expires: Oct 2, 2027')).toBeVisible();
  });
});

describe('leaving', () => {
  it('closes an unchanged form without a question', async () => {
    await openRice();

    await pressButton('Cancel');

    expect(screen.getByLabelText('Search supplies')).toBeVisible();
  });

  it('keeps the changes on Keep editing', async () => {
    await openRice();

    await fillField('Notes', 'Opened');
    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Opened');
  });

  it('closes a changed form on Discard', async () => {
    await openRice();

    await fillField('Notes', 'Opened');
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByLabelText('Search supplies')).toBeVisible();
  });
});

describe('calorie entry', () => {
  it('gives 36,500 kcal for 10 kg of white rice from one suggestion', async () => {
    await openNewItem();

    await fillField('Name', 'ric');
    await pressButton('White rice');
    await fillField('Quantity', '10');
    await pressButton('Save');

    expect(screen.getByText('36,500 kcal')).toBeVisible();
  });

  it('works out 4,000 kcal per kg from 400 kcal per 100 g', async () => {
    await openRice({ unit: 'kg' });

    await pressButton('From label');
    await fillField('Energy per 100 g', '400');
    await pressButton('Use this');

    expect(screen.getByLabelText('Calories per kg')).toHaveDisplayValue('4000');
  });

  it('refuses to save a figure that was entered for another unit', async () => {
    await openRice({ unit: 'cans' });

    await fillField('Unit', 'boxes');
    await pressButton('Save');

    expect(
      screen.getByText('Confirm this figure or type a new one'),
    ).toBeVisible();
  });

  it('saves that figure once it is confirmed', async () => {
    const services = await openRice({ unit: 'cans' });

    await fillField('Unit', 'boxes');
    await pressButton('Keep it');
    await pressButton('Save');

    expect(await getStoredItems(services)).toMatchObject([
      { unit: 'boxes', kcalPerUnit: 2000 },
    ]);
  });
});
