import { screen } from '@testing-library/react-native';

import {
  createFamilyOfFour,
  createFoodItem,
  createSquad,
  createWaterItem,
} from '../factories';
import { createSeededServices } from '../loadStore';
import {
  advanceTime,
  installFakeClock,
  pressButton,
  renderApp,
} from '../renderApp';
import type { SeedData } from '../seedStorage';

installFakeClock('2027-03-10T23:59:00');

function openDashboard(data: SeedData): Promise<void> {
  return renderApp(createSeededServices(data));
}

it('shows no estimate without a squad', async () => {
  await openDashboard({ items: [createFoodItem()] });

  expect(
    screen.getByText('Add squad members to estimate duration'),
  ).toBeVisible();
  expect(screen.getByLabelText('No estimate')).toHaveTextContent('—');
});

it('links to Squad when there is no squad', async () => {
  await openDashboard({});

  await pressButton('Go to Squad');

  expect(screen.getByRole('button', { name: 'Add adult male' })).toBeVisible();
});

it('reads 0 days for a supply without items', async () => {
  await openDashboard({
    squad: createSquad('adultFemale'),
    items: [createFoodItem({ quantity: 3 })],
  });

  expect(screen.getByLabelText('Food: 3.0 days')).toBeVisible();
  expect(screen.getByLabelText('Water: 0.0 days')).toBeVisible();
});

it('shows the member count and the daily need', async () => {
  await openDashboard({ squad: createFamilyOfFour() });

  expect(screen.getByLabelText('4 people')).toBeVisible();
  expect(screen.getByLabelText('7,700 kcal / day')).toBeVisible();
  expect(screen.getByLabelText('9.1 L / day')).toBeVisible();
});

it('names the supply that runs out first, with the shortfall', async () => {
  const items = [
    createFoodItem({ quantity: 90 }),
    createWaterItem({ quantity: 104 }),
  ];

  await openDashboard({ squad: createFamilyOfFour(), items });

  expect(
    screen.getByText('Water runs out first · 23.4 L short of 14 days'),
  ).toBeVisible();
});

describe('with 30 days of food that expires in 4 days', () => {
  const data = {
    squad: createSquad('adultFemale'),
    items: [
      createFoodItem({ quantity: 30, expiryDate: '2027-03-14' }),
      createWaterItem({ quantity: 100 }),
    ],
  };

  it('keeps the estimate as the headline and states the usable days', async () => {
    await openDashboard(data);

    expect(screen.getByLabelText('Supplies last 30.0 days')).toBeVisible();
    expect(
      screen.getByText('Only 5.0 days of food usable before expiry'),
    ).toBeVisible();
  });

  it('bases the shortfall on usable days', async () => {
    await openDashboard(data);

    expect(screen.getByText(/18,000 kcal short of 14 days/)).toBeVisible();
  });

  it('updates the usable days at midnight', async () => {
    await openDashboard(data);

    await advanceTime(2 * 60_000);

    expect(
      screen.getByText('Only 4.0 days of food usable before expiry'),
    ).toBeVisible();
  });
});
