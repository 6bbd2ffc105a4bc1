import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes';
import {
  createFamilyOfFour,
  createFoodItem,
  createItem,
  createSquad,
  createWaterItem,
} from '../factories';
import { createSeededServices } from '../loadStore';
import {
  fillField,
  installFakeClock,
  pressButton,
  renderApp,
  restartApp,
} from '../renderApp';
import type { SeedData } from '../seedStorage';

installFakeClock('2027-03-10T12:00:00');

/** 23.3 days of food and 11.4 days of water for the family of four. */
const STOCK = [
  createFoodItem({ quantity: 90 }),
  createWaterItem({ quantity: 104 }),
];
const EXPIRED_CRACKERS = createFoodItem({
  name: 'Crackers',
  quantity: 3,
  unit: 'boxes',
  expiryDate: '2027-03-04',
});

async function openPlan(data: SeedData = {}): Promise<FakeServices> {
  const services = createSeededServices({
    squad: createFamilyOfFour(),
    items: STOCK,
    ...data,
  });
  await renderApp(services);
  await pressButton('Plan');
  return services;
}

async function enterTarget(text: string): Promise<void> {
  await pressButton('Other');
  await fillField('Target', text);
  await pressButton('Save');
}

describe('target', () => {
  it('recalculates the shopping list for a preset', async () => {
    await openPlan();

    await pressButton('30 days');

    expect(
      screen.getByLabelText(
        '169 L of water, To reach 30 days · 113 bottles of 1.5 L',
      ),
    ).toBeVisible();
    expect(
      screen.getByLabelText(
        '51,000 kcal of food, To reach 30 days · 14 kg of dry rice',
      ),
    ).toBeVisible();
  });

  it('shows a typed target above the chips', async () => {
    await openPlan();

    await enterTarget('45');

    expect(screen.getByText('Be ready for 45 days')).toBeVisible();
  });

  it('reaches the survival card after a restart', async () => {
    const services = await openPlan();
    await enterTarget('20');

    await restartApp(services);

    expect(
      screen.getByText('Water runs out first · 78 L short of 20 days'),
    ).toBeVisible();
  });

  it.each(['', '0', '1096', '2.5', '1e2'])('rejects "%s"', async text => {
    await openPlan();

    await enterTarget(text);

    expect(
      screen.getByText('Target must be a whole number of days from 1 to 1,095'),
    ).toBeVisible();
  });

  it('stays unchanged when the write fails', async () => {
    const services = await openPlan();
    services.storage.state.setState({ isWriteFailing: true });

    await pressButton('30 days');

    expect(
      screen.getByText('Could not save — storage full?'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '14 days' })).toBeSelected();
  });

  it('is met when both supplies cover it', async () => {
    await openPlan({ settings: { targetDays: 3 } });

    expect(screen.getByText('Target met')).toBeVisible();
    expect(screen.getByText('Nothing to buy')).toBeVisible();
  });

  it('is not met by stock that would expire unused', async () => {
    const items = [
      createFoodItem({ quantity: 900, expiryDate: '2027-03-14' }),
      createWaterItem({ quantity: 900 }),
    ];

    await openPlan({ items });

    expect(screen.queryByText('Target met')).toBeNull();
    expect(screen.getByText('69,300 kcal of food')).toBeVisible();
  });
});

describe('forecast', () => {
  const data = {
    squad: createSquad('adultFemale'),
    items: [
      createFoodItem({ quantity: 30, unit: 'kg', expiryDate: '2027-09-30' }),
      createWaterItem({ quantity: 10 }),
    ],
  };

  it('states when each supply falls below the target', async () => {
    await openPlan(data);

    expect(
      screen.getByText('Food falls below 14 days on Sep 18, 2027.'),
    ).toBeVisible();
    expect(screen.getByText('Water is already below 14 days.')).toBeVisible();
  });

  it('gives the chart a text equivalent', async () => {
    await openPlan(data);

    expect(screen.getByRole('img', { name: /^Chart/ })).toHaveAccessibleName(
      'Chart of usable days, with a target of 14 days. ' +
        'Today: food 30.0 days, water 4.0 days. ' +
        'Jun 10, 2027: food 30.0 days, water 4.0 days. ' +
        'Sep 10, 2027: food 21.0 days, water 4.0 days. ' +
        'Dec 10, 2027: food 0.0 days, water 4.0 days. ' +
        'Mar 10, 2028: food 0.0 days, water 4.0 days.',
    );
  });

  it('names the items that would expire unused', async () => {
    const bread = createFoodItem({
      name: 'Bread',
      quantity: 30,
      unit: 'packs',
      expiryDate: '2027-03-14',
    });

    await openPlan({ squad: data.squad, items: [bread] });

    expect(screen.getByText('Food lasts 5.0 days')).toBeVisible();
    expect(
      screen.getByLabelText('Bread, 25 of 30 packs left on Mar 14, 2027'),
    ).toBeVisible();
  });
});

describe('shopping list', () => {
  it('meets the target after the listed water is saved', async () => {
    await openPlan();

    await pressButton(/^23.4 L of water/);
    await pressButton('Save');

    expect(screen.getByText('Target met')).toBeVisible();
  });

  it('drops an item that is replaced with a new expiry', async () => {
    await openPlan({ items: [...STOCK, EXPIRED_CRACKERS] });

    await pressButton(/^Crackers, 3 boxes/);
    await pressButton(/^Replace it/);
    await pressButton('+1 year');
    await pressButton('Save');

    expect(screen.getByText('Food lasts 24.1 days')).toBeVisible();
    expect(screen.queryByText('Crackers, 3 boxes')).toBeNull();
  });

  it('asks for the date before an expired item is replaced', async () => {
    await openPlan({ items: [...STOCK, EXPIRED_CRACKERS] });

    await pressButton(/^Crackers, 3 boxes/);
    await pressButton(/^Replace it/);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Set the new expiry date, or choose None',
    );
  });

  it('keeps an item when another of it is added', async () => {
    await openPlan({ items: [...STOCK, EXPIRED_CRACKERS] });

    await pressButton(/^Crackers, 3 boxes/);
    await pressButton(/^Add another/);
    await fillField('Quantity', '3');
    await pressButton('+1 year');
    await pressButton('Save');

    expect(screen.getByText('Food lasts 24.1 days')).toBeVisible();
    expect(screen.getByText('Crackers, 3 boxes')).toBeVisible();
  });

  it('deletes an item after a confirmation', async () => {
    await openPlan({ items: [...STOCK, EXPIRED_CRACKERS] });

    await pressButton(/^Crackers, 3 boxes/);
    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.queryByText('Crackers, 3 boxes')).toBeNull();
  });

  describe('with 1,000 used-up items', () => {
    const items = Array.from({ length: 1000 }, () =>
      createItem({ quantity: 0 }),
    );

    it('mounts 6 of them', async () => {
      await openPlan({ items });

      expect(screen.getAllByText('Used up')).toHaveLength(6);
    });

    it('mounts 25 more on request', async () => {
      await openPlan({ items });

      await pressButton('Show 25 more');

      expect(screen.getAllByText('Used up')).toHaveLength(31);
    });
  });
});

describe('sharing', () => {
  it('hands the list to the share sheet', async () => {
    const { sharing } = await openPlan();

    await pressButton('Share shopping list');

    expect(sharing.state.getState().sharedTexts).toEqual([
      'Stockdays shopping list, Mar 10, 2027\n\n- 23.4 L of water (To reach 14 days · 16 bottles of 1.5 L)',
    ]);
  });

  it('reports a failure', async () => {
    const { sharing } = await openPlan();
    sharing.state.setState({ shouldFail: true });

    await pressButton('Share shopping list');

    expect(
      screen.getByText('Could not share the list. Try again.'),
    ).toBeOnTheScreen();
  });

  it('is disabled for an empty list', async () => {
    await openPlan({ settings: { targetDays: 3 } });

    expect(
      screen.getByRole('button', { name: 'Share shopping list' }),
    ).toBeDisabled();
  });
});

describe('incomplete data', () => {
  const stew = createFoodItem({ name: 'Stew', kcalPerUnit: null });

  it('links to Squad when there is no squad', async () => {
    await openPlan({ squad: [] });

    await pressButton('Go to Squad');

    expect(
      screen.getByRole('button', { name: 'Add adult male' }),
    ).toBeVisible();
  });

  it('lists expired items without a squad', async () => {
    await openPlan({ squad: [], items: [EXPIRED_CRACKERS] });

    expect(
      screen.getByLabelText('Crackers, 3 boxes, Expired Mar 4, 2027'),
    ).toBeVisible();
  });

  it('lists the whole need when there is no stock', async () => {
    await openPlan({ items: [] });

    expect(screen.getByText('Nothing to forecast')).toBeVisible();
    expect(screen.getByText('127.4 L of water')).toBeVisible();
    expect(screen.getByText('107,800 kcal of food')).toBeVisible();
  });

  it('opens the editor for the only item without data', async () => {
    await openPlan({ items: [...STOCK, stew] });

    await pressButton('Fix');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stew');
  });

  it('opens Inventory on several items without data', async () => {
    await openPlan({
      items: [
        ...STOCK,
        stew,
        createWaterItem({ name: 'Barrel', litresPerUnit: null }),
      ],
    });

    await pressButton('Fix');

    expect(screen.getByText('Barrel')).toBeVisible();
    expect(screen.queryByText('Rice')).toBeNull();
  });
});
