import type { Page } from '@playwright/test';

import type { FakeBatteryState } from '../../dev/fakes/battery';
import type { FakeCameraState } from '../../dev/fakes/camera';
import type { FakeLinkingState } from '../../dev/fakes/linking';
import type { FakeLocationState } from '../../dev/fakes/location';

export interface DeviceChange {
  location?: Partial<FakeLocationState>;
  battery?: Partial<FakeBatteryState>;
  camera?: Partial<FakeCameraState>;
  linking?: Partial<FakeLinkingState>;
  /** Time that passes before the app returns. */
  backgroundMs?: number;
}

/** Applies `change` while the app is in the background, so that it shows at once. */
export async function changeDevice(
  page: Page,
  change: DeviceChange,
): Promise<void> {
  await page.evaluate(
    ({ location = {}, battery = {}, camera = {}, linking = {} }) => {
      window.fakes.lifecycle.state.setState({ isActive: false });
      window.fakes.location.state.setState(location);
      window.fakes.battery.state.setState(battery);
      window.fakes.camera.state.setState(camera);
      window.fakes.linking.state.setState(linking);
    },
    change,
  );
  if (change.backgroundMs !== undefined) {
    await skipTime(page, change.backgroundMs);
  }
  await page.evaluate(() =>
    window.fakes.lifecycle.state.setState({ isActive: true }),
  );
}

/** Moves the page's date forward. Timers keep their pace. */
export async function skipTime(page: Page, durationMs: number): Promise<void> {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setSystemTime(now + durationMs);
}
