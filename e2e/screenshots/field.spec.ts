import type { Page } from '@playwright/test';

import { captureState } from '../support/captureState';
import {
  changeDevice,
  type DeviceChange,
  skipTime,
} from '../support/fieldDevice';
import { getButton } from '../support/test';

const OLD_FIX: DeviceChange = {
  location: { position: null },
  backgroundMs: 150_000,
};

async function revealCard(page: Page): Promise<void> {
  await page
    .getByTestId('position-card')
    .evaluate(card => card.scrollIntoView({ block: 'center' }));
}

function captureCard(
  stateName: string,
  scenario: string,
  change: DeviceChange,
  act?: (page: Page) => Promise<unknown>,
): void {
  captureState(`status-${stateName}`, scenario, async page => {
    await changeDevice(page, change);
    await act?.(page);
    await revealCard(page);
  });
}

function captureTool(
  stateName: string,
  scenario: string,
  change: DeviceChange,
  buttonName: string,
): void {
  captureState(stateName, scenario, async page => {
    await changeDevice(page, change);
    await getButton(page, buttonName).click();
  });
}

async function switchFormat(page: Page, tapCount: number): Promise<void> {
  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
    await getButton(page, /^Coordinates/).click();
  }
}

async function waitForSearching(page: Page): Promise<void> {
  await skipTime(page, 60_000);
  await page.getByText('Searching…').waitFor();
}

captureCard('live', 'household', { battery: { chargingState: 'charging' } });
captureCard('dms', 'household', { battery: { level: -1 } }, page =>
  switchFormat(page, 1),
);
captureCard('mgrs', 'household', {}, page => switchFormat(page, 3));
captureCard(
  'polar',
  'household',
  {
    location: {
      position: {
        latitude: 86.2,
        longitude: 12.5,
        altitudeM: null,
        accuracyM: 9,
      },
    },
    backgroundMs: 60_000,
  },
  page => switchFormat(page, 2),
);
captureCard('old-fix', 'household', OLD_FIX);
captureCard('searching', 'household', OLD_FIX, waitForSearching);
captureCard('switched-off', 'household', {
  ...OLD_FIX,
  location: { isSwitchedOn: false },
});
captureCard('approximate', 'household', {
  location: { permission: 'approximate' },
  backgroundMs: 60_000,
});
captureCard('not-asked', 'empty', {});
captureCard('acquiring', 'empty', {
  location: { permission: 'precise', position: null },
});
captureCard('denied', 'empty', {
  location: { permission: 'denied' },
  battery: { level: 0.14 },
});

captureState('flashlight-offer', 'empty', page =>
  getButton(page, 'Not now').scrollIntoViewIfNeeded(),
);

captureTool('copy-toast', 'household', OLD_FIX, 'Copy Coordinates');
captureTool('maps-no-position', 'empty', {}, 'Open Maps');
captureTool('maps-old-fix', 'household', OLD_FIX, 'Open Maps');
captureTool(
  'maps-no-app',
  'household',
  { linking: { hasMapApp: false } },
  'Open Maps',
);

captureTool('sos', 'household', { camera: { permission: 'granted' } }, 'SOS');
captureTool('sos-no-permission', 'empty', { battery: { level: 0.14 } }, 'SOS');

captureState('sos-screen-flash', 'household', async page => {
  await changeDevice(page, { ...OLD_FIX, camera: { hasTorch: false } });
  await getButton(page, 'SOS').click();
  // Waits for the start of a dash, which outlasts the capture's delay.
  await page.waitForFunction(
    () =>
      (window.fakes.haptics.state.getState().vibrations.at(-1)?.durationMs ??
        0) > 500,
  );
});
