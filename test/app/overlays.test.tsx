import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createSeededServices } from '../loadStore';
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressButton,
  renderApp,
} from '../renderApp';

installFakeClock();

async function openAddSheet(): Promise<void> {
  await renderApp(createSeededServices({}));
  await openTab('Inventory');
  await pressButton('Add supplies');
}

async function openEraseDialog(): Promise<void> {
  await renderApp(createSeededServices({}));
  await pressButton('Settings');
  await pressButton(/^Erase all data/);
}

describe.each([
  ['sheet', 'Add supplies', openAddSheet],
  ['dialog', 'Erase all data?', openEraseDialog],
])('a %s', (_kind, title, openOverlay) => {
  it('announces its title', async () => {
    await openOverlay();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      title,
    );
  });

  it("closes on VoiceOver's escape gesture", async () => {
    await openOverlay();

    fireEvent(
      screen.getByRole('heading', { name: title }),
      'accessibilityEscape',
    );
    await advanceTime();

    expect(screen.queryByRole('heading', { name: title })).toBeNull();
  });
});

describe('a tap outside a sheet', () => {
  const queryChoice = () => screen.queryByText('Add manually');

  it('is ignored as the second half of a double tap', async () => {
    await openAddSheet();

    await pressButton('Dismiss');

    expect(queryChoice()).not.toBeNull();
  });

  it('closes it after the double-tap timeout', async () => {
    await openAddSheet();
    await advanceTime(400);

    await pressButton('Dismiss');

    expect(queryChoice()).toBeNull();
  });
});
