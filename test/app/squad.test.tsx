import { fireEvent, screen } from '@testing-library/react-native';

import { createMember, createSquad } from '../factories';
import { createSeededServices } from '../loadStore';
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

async function openSquad(squad = []) {
  const services = createSeededServices({ squad });
  await renderApp(services);
  await openTab('Squad');
  return services;
}

it('acceptance 2: two adults and two children need 7,700 kcal and 9.1 L a day', async () => {
  await openSquad();

  await pressButton('Add adult male');
  await pressButton('Add adult female');
  await pressButton('Add child');
  await pressButton('Add child');

  expect(screen.getByLabelText('7,700 kcal / day')).toBeVisible();
  expect(screen.getByLabelText('9.1 L / day')).toBeVisible();
});

it('adds ten members for ten taps that do not wait for storage', async () => {
  await openSquad();

  for (let tapCount = 0; tapCount < 10; tapCount++) {
    fireEvent.press(screen.getByRole('button', { name: 'Add toddler' }));
  }
  await advanceTime();

  expect(screen.getByLabelText('Toddler: 10')).toBeVisible();
});

it('disables plus at 30 members of a type', async () => {
  await openSquad(createSquad(...Array(30).fill('child')));

  expect(screen.getByRole('button', { name: 'Add child' })).toBeDisabled();
});

it('removes an unnamed member before a newer named one', async () => {
  await openSquad([
    createMember({ type: 'child' }),
    createMember({ type: 'child', label: 'Eldest' }),
  ]);

  await pressButton('Remove child');

  expect(screen.getByLabelText('Child: 1')).toBeVisible();
  expect(screen.getByText('Eldest')).toBeVisible();
});

it.each([
  ['Cancel', 'Adult male: 1'],
  ['Remove', 'Adult male: 0'],
])(
  'asks before removing a named member, and obeys %s',
  async (answer, expectedLabel) => {
    await openSquad([createMember({ label: 'Dad' })]);

    await pressButton('Remove adult male');
    await pressButton(answer);

    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  },
);

it('keeps a member name across a restart', async () => {
  const services = await openSquad(createSquad('adultFemale'));

  await pressButton(/^Adult female 1/);
  await fillField('Name', ' Mum ');
  await pressButton('Save');
  await restartApp(services);
  await openTab('Squad');

  expect(
    screen.getByRole('button', { name: 'Mum, Adult female' }),
  ).toBeVisible();
});

it('keeps the name dialog open for a name over the limit', async () => {
  await openSquad(createSquad('child'));

  await pressButton(/^Child 1/);
  await fillField('Name', 'x'.repeat(41));
  await pressButton('Save');

  expect(screen.getByText('Name can have up to 40 characters')).toBeVisible();
});

it('reports a failed write and keeps the count', async () => {
  const services = await openSquad();
  services.storage.state.setState({ isWriteFailing: true });

  await pressButton('Add child');

  expect(screen.getByText('Could not save — storage full?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Child: 0')).toBeVisible();
});
