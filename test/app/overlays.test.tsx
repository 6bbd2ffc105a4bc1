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
