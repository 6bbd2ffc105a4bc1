import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../dev/fakes';
import type { FakeCameraState } from '../../dev/fakes/camera';
import { createSeededServices } from '../loadStore';
import {
  advanceTime,
  fillField,
  installFakeClock,
  openTab,
  pressButton,
  renderApp,
} from '../renderApp';

installFakeClock();

let services: FakeServices;

async function openScanner(
  cameraState: Partial<FakeCameraState> = {},
): Promise<void> {
  services = createSeededServices();
  services.camera.state.setState(cameraState);
  await renderApp(services);
  await openTab('Inventory');
  await pressButton('Scan a barcode');
}

async function setAppActive(isActive: boolean): Promise<void> {
  act(() => services.lifecycle.state.setState({ isActive }));
  await advanceTime();
}

function getCameraState(): FakeCameraState {
  return services.camera.state.getState();
}

describe('permission', () => {
  it('is requested when the scanner opens', async () => {
    await openScanner();

    expect(getCameraState()).toMatchObject({
      permissionRequestCount: 1,
      sessionCount: 1,
    });
  });

  it('is explained after a refusal', async () => {
    await openScanner({ permissionAnswer: 'denied' });

    expect(screen.getByText('Camera access is off')).toBeVisible();
  });

  it('is not requested again on foreground, although Android could ask again', async () => {
    await openScanner({ permissionAnswer: 'denied' });

    await setAppActive(false);
    services.camera.state.setState({ permission: 'undetermined' });
    await setAppActive(true);

    expect(getCameraState().permissionRequestCount).toBe(1);
  });

  it('starts the camera when it was granted in the settings', async () => {
    await openScanner({ permission: 'denied' });

    await setAppActive(false);
    services.camera.state.setState({ permission: 'granted' });
    await setAppActive(true);

    expect(getCameraState().sessionCount).toBe(1);
  });

  it('is not requested on a phone without a camera', async () => {
    await openScanner({ hasCamera: false });

    expect(getCameraState().permissionRequestCount).toBe(0);
  });
});

describe.each<[string, Partial<FakeCameraState>]>([
  ['permission denied', { permission: 'denied' }],
  ['no camera', { hasCamera: false }],
])('with %s', (_description, cameraState) => {
  it('opens the system settings', async () => {
    await openScanner(cameraState);

    await pressButton('Open settings');

    expect(services.linking.state.getState().openSettingsCount).toBe(1);
  });

  it('accepts a typed code', async () => {
    await openScanner(cameraState);

    await fillField('Enter code manually', '50487066');
    await pressButton('Continue');

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('50487066');
  });
});

it('restarts a failed camera with "Try again"', async () => {
  await openScanner({ isFailing: true });
  services.camera.state.setState({ isFailing: false });

  await pressButton('Try again');

  expect(getCameraState().sessionCount).toBe(1);
});

describe('torch', () => {
  async function openScannerWithTorchLit(): Promise<void> {
    await openScanner();
    await pressButton('Turn flashlight on');
  }

  it('turns on from the header', async () => {
    await openScannerWithTorchLit();

    expect(getCameraState().isTorchLit).toBe(true);
  });

  it.each(['Turn flashlight off', 'Close'])(
    'turns off with "%s"',
    async buttonName => {
      await openScannerWithTorchLit();

      await pressButton(buttonName);

      expect(getCameraState().isTorchLit).toBe(false);
    },
  );

  it('stays off after the app returns from the background', async () => {
    await openScannerWithTorchLit();

    await setAppActive(false);
    await setAppActive(true);

    expect(getCameraState().isTorchLit).toBe(false);
  });

  it('has no button on a camera without one', async () => {
    await openScanner({ hasTorch: false });

    expect(
      screen.queryByRole('button', { name: 'Turn flashlight on' }),
    ).toBeNull();
  });
});
