// The native objects behind vision-camera, so that adapter tests run the
// library's own JavaScript. Pass `nitroModulesMock` to jest.mock.

type Listener = (...args: unknown[]) => void;
type SessionEvent =
  'Started' | 'Stopped' | 'Error' | 'InterruptionStarted' | 'InterruptionEnded';

const listeners = new Map<SessionEvent, Listener>();
const createSubscription = () => ({ remove() {} });

function subscribeTo(event: SessionEvent) {
  return (listener: Listener) => {
    listeners.set(event, listener);
    return { remove: () => listeners.delete(event) };
  };
}

export function emitSessionEvent(event: SessionEvent): void {
  listeners.get(event)?.();
}

export const backCamera = { hasTorch: true };

export const controller = {
  device: backCamera,
  setTorchMode: jest.fn(async (_mode: 'on' | 'off') => {}),
  addSubjectAreaChangedListener: createSubscription,
};

export const session = {
  configure: jest.fn(async (..._args: unknown[]) => [controller]),
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  addOnStartedListener: subscribeTo('Started'),
  addOnStoppedListener: subscribeTo('Stopped'),
  addOnErrorListener: subscribeTo('Error'),
  addOnInterruptionStartedListener: subscribeTo('InterruptionStarted'),
  addOnInterruptionEndedListener: subscribeTo('InterruptionEnded'),
};

export const objectOutput = { setOnObjectsScannedCallback: jest.fn() };
export const photoOutput = { capturePhoto: jest.fn() };

export const getDefaultCamera = jest.fn();

export const cameraFactory = {
  cameraPermissionStatus: 'authorized',
  requestCameraPermission: jest.fn(),
  createCameraSession: async () => session,
  createDeviceFactory: async () => ({
    cameraDevices: [backCamera],
    getDefaultCamera,
    addOnCameraDevicesChangedListener: createSubscription,
  }),
  createOrientationManager: () => ({
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createPreviewOutput: () => ({}),
  createTapToFocusGestureController: () => ({}),
  createZoomGestureController: () => ({}),
  createObjectOutput: jest.fn((_options: unknown) => objectOutput),
  createPhotoOutput: jest.fn((_options: unknown) => photoOutput),
  createBarcodeScannerOutput: jest.fn().mockReturnValue({}),
};

export const nitroModulesMock = {
  NitroModules: { createHybridObject: () => cameraFactory },
  callback: (listener: Listener) => listener,
  getHostComponent: (name: string) => name,
};
