import { screen } from '@testing-library/react-native';

import { createFoodItem } from '../factories';
import { createSeededServices } from '../loadStore';
import {
  installFakeClock,
  openTab,
  pressButton,
  renderApp,
} from '../renderApp';

installFakeClock();

function ThrowingDatePicker() {
  throw new Error('DatePicker failed to render');
}

async function causeRenderError() {
  const services = {
    ...createSeededServices({ items: [createFoodItem()] }),
    DatePicker: ThrowingDatePicker,
  };
  await renderApp(services);
  await openTab('Inventory');
  await pressButton(/^Rice,/);
  // React logs the error that the boundary catches.
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  await pressButton(/^Expires:/);
  consoleError.mockRestore();
}

it('opens SOS from the recovery screen', async () => {
  await causeRenderError();

  await pressButton(/^SOS/);

  expect(screen.getByRole('button', { name: /^Stop/ })).toBeVisible();
});

it('opens Guides from the recovery screen', async () => {
  await causeRenderError();

  await pressButton(/^Guides/);

  expect(screen.getByText('Right now')).toBeVisible();
});

it('returns to the app with its data on Try again', async () => {
  await causeRenderError();

  await pressButton('Try again');
  await openTab('Inventory');

  expect(screen.getByText('Rice')).toBeVisible();
});
