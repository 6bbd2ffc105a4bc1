import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import {
  backCamera,
  cameraFactory,
  controller,
  emitSessionEvent,
  getDefaultCamera,
  photoOutput,
  session,
} from '../../../test/nativeCameraMock';
import type { Shutter, TorchControl } from '../camera';
import { createNativeCamera } from './camera';

jest.mock(
  'react-native-nitro-modules',
  () => require('../../../test/nativeCameraMock').nitroModulesMock,
);

const camera = createNativeCamera();
const onUnavailable = jest.fn();

function changeAppState(appState: AppStateStatus): void {
  AppState.currentState = appState;
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  act(() => listener?.(appState));
}

function getTorchMode(): string | undefined {
  return controller.setTorchMode.mock.lastCall?.[0];
}

async function renderConfigured(view: ReactElement) {
  const result = render(view);
  await act(async () => {});
  return result;
}

async function renderStarted(view: ReactElement) {
  const result = await renderConfigured(view);
  act(() => emitSessionEvent('Started'));
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  backCamera.hasTorch = true;
});

describe('permission', () => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps %s to %s', (status, expected) => {
    cameraFactory.cameraPermissionStatus = status;

    expect(camera.getPermission()).toBe(expected);
  });

  it('resolves granted when the user accepts', async () => {
    cameraFactory.requestCameraPermission.mockResolvedValue(true);

    expect(await camera.requestPermission()).toBe('granted');
  });

  it('resolves denied when Android stays not-determined after a refusal', async () => {
    cameraFactory.cameraPermissionStatus = 'not-determined';
    cameraFactory.requestCameraPermission.mockResolvedValue(false);

    expect(await camera.requestPermission()).toBe('denied');
  });

  it('resolves denied when Android has no activity', async () => {
    cameraFactory.requestCameraPermission.mockRejectedValue(
      new Error('No Activity!'),
    );

    expect(await camera.requestPermission()).toBe('denied');
  });
});

describe('hardware', () => {
  it.each([
    [{ hasTorch: true }, [true, true]],
    [{ hasTorch: false }, [true, false]],
    [undefined, [false, false]],
  ])('reports back camera %j as %j', async (device, expected) => {
    getDefaultCamera.mockReturnValue(device);

    expect([await camera.hasCamera(), await camera.hasTorch()]).toEqual(
      expected,
    );
  });

  it('reports no camera when the device query fails', async () => {
    getDefaultCamera.mockImplementation(() => {
      throw new Error('CameraUnavailableException');
    });

    expect(await camera.hasCamera()).toBe(false);
  });
});

describe('TorchView', () => {
  const onReady = jest.fn<void, [TorchControl]>();
  const torchView = (
    <camera.TorchView onReady={onReady} onUnavailable={onUnavailable} />
  );

  function lightTorch(): void {
    onReady.mock.lastCall?.[0].setLit(true);
  }

  it('is not ready before the session starts', async () => {
    await renderConfigured(torchView);

    expect(onReady).not.toHaveBeenCalled();
  });

  it('lights the torch through the controller', async () => {
    await renderStarted(torchView);

    lightTorch();

    expect(controller.setTorchMode.mock.calls).toEqual([['on']]);
  });

  it('allows vibration during the session on iOS', async () => {
    await renderConfigured(torchView);

    expect(session.configure.mock.lastCall?.[1]).toMatchObject({
      allowHapticsAndSystemSoundsPlayback: true,
    });
  });

  it('stays available when Android cancels a superseded request', async () => {
    await renderStarted(torchView);
    controller.setTorchMode.mockRejectedValueOnce(
      new Error('OperationCanceledException'),
    );

    await act(async () => lightTorch());

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it('turns the torch off on unmount and ignores later requests', async () => {
    const { unmount } = await renderStarted(torchView);
    lightTorch();

    unmount();
    lightTorch();

    expect(getTorchMode()).toBe('off');
  });

  it('keeps the torch off in the background', async () => {
    await renderStarted(torchView);
    lightTorch();

    changeAppState('background');
    lightTorch();

    expect(getTorchMode()).toBe('off');
  });

  it('keeps driving the torch under an iOS system alert', async () => {
    await renderStarted(torchView);

    changeAppState('inactive');
    lightTorch();

    expect(controller.setTorchMode.mock.calls).toEqual([['on']]);
  });

  it('stops the session in the background', async () => {
    await renderStarted(torchView);
    session.stop.mockClear();

    changeAppState('background');

    expect(session.stop).toHaveBeenCalledTimes(1);
  });

  it('drives the torch again after the app returns', async () => {
    await renderStarted(torchView);
    changeAppState('background');
    act(() => emitSessionEvent('Stopped'));

    changeAppState('active');
    act(() => emitSessionEvent('Started'));
    lightTorch();

    expect(getTorchMode()).toBe('on');
  });

  it.each(['Error', 'InterruptionStarted'] as const)(
    'is unavailable after %s',
    async event => {
      await renderStarted(torchView);

      act(() => emitSessionEvent(event));

      expect(onUnavailable).toHaveBeenCalledTimes(1);
    },
  );

  it('is ready again when an interruption ends', async () => {
    await renderStarted(torchView);
    act(() => emitSessionEvent('InterruptionStarted'));

    act(() => emitSessionEvent('InterruptionEnded'));

    expect(onReady).toHaveBeenCalledTimes(2);
  });

  it('does not report the interruption that iOS raises in the background', async () => {
    await renderStarted(torchView);
    changeAppState('background');

    act(() => emitSessionEvent('InterruptionStarted'));

    expect(onUnavailable).not.toHaveBeenCalled();
  });

  it('is unavailable on a camera without a torch', async () => {
    backCamera.hasTorch = false;

    await renderStarted(torchView);

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

describe('PhotoView', () => {
  const onReady = jest.fn<void, [Shutter]>();
  const saveToTemporaryFileAsync = jest.fn();
  const resizeAsync = jest.fn(async () => ({ saveToTemporaryFileAsync }));
  const dispose = jest.fn();

  function createPhotoView(isTorchLit: boolean): ReactElement {
    return (
      <camera.PhotoView
        isTorchLit={isTorchLit}
        onReady={onReady}
        onUnavailable={onUnavailable}
      />
    );
  }

  async function capturePhoto(): Promise<string | undefined> {
    await renderStarted(createPhotoView(false));
    return onReady.mock.lastCall?.[0].capturePhoto();
  }

  beforeEach(() => {
    saveToTemporaryFileAsync.mockResolvedValue('/cache/photo.jpg');
    photoOutput.capturePhoto.mockResolvedValue({
      toImageAsync: async () => ({ width: 3024, height: 4032, resizeAsync }),
      dispose,
    });
  });

  it('resolves the path of the temporary file', async () => {
    expect(await capturePhoto()).toBe('/cache/photo.jpg');
  });

  it('resizes the photo to 1,600 pixels', async () => {
    await capturePhoto();

    expect(resizeAsync).toHaveBeenCalledWith(1200, 1600);
  });

  it('encodes the photo as JPEG', async () => {
    await capturePhoto();

    expect(saveToTemporaryFileAsync).toHaveBeenCalledWith('jpg', 80);
  });

  it('releases the photo buffer when saving fails', async () => {
    saveToTemporaryFileAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(capturePhoto()).rejects.toThrow('ENOSPC');

    expect(dispose).toHaveBeenCalledTimes(1);
  });

  it('lights a torch that was requested before the session started', async () => {
    await renderStarted(createPhotoView(true));

    expect(controller.setTorchMode.mock.calls).toEqual([['on']]);
  });
});
