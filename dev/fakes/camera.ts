import { strToU8 } from 'fflate';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Camera, CameraPermission } from '@/services/camera';

import type { FakeFileSystem } from '../../test/fakeFileSystem';
import { SAMPLE_PHOTOS } from '../pictures/samplePictures';
import { createFakeCameraViews } from './cameraViews';

export interface FakeCameraState {
  permission: CameraPermission;
  /** The user's answer to the system dialog. */
  permissionAnswer: 'granted' | 'denied';
  permissionRequestCount: number;
  hasCamera: boolean;
  hasTorch: boolean;
  /** The session fails or is interrupted, as when another app holds the camera. */
  isFailing: boolean;
  isCaptureFailing: boolean;
  isTorchLit: boolean;
  /** The number of running views. A phone supports one. */
  sessionCount: number;
}

export interface FakeCamera extends Camera {
  state: StoreApi<FakeCameraState>;
  /** Shows `barcode` to a running scanner for `frameCount` consecutive frames. */
  scan(barcode: string, frameCount?: number): void;
}

export function createFakeCamera(files: FakeFileSystem): FakeCamera {
  const state = createStore<FakeCameraState>(() => ({
    permission: 'undetermined',
    permissionAnswer: 'granted',
    permissionRequestCount: 0,
    hasCamera: true,
    hasTorch: true,
    isFailing: false,
    isCaptureFailing: false,
    isTorchLit: false,
    sessionCount: 0,
  }));
  const scanListeners = new Set<(barcode: string) => void>();
  let captureCount = 0;

  async function capturePhoto(): Promise<string> {
    const { isCaptureFailing, sessionCount } = state.getState();
    if (isCaptureFailing || sessionCount === 0) {
      throw new Error('ImageCaptureException: Camera is closed');
    }
    const path = `${files.temporaryDirectory}/capture-${++captureCount}.jpg`;
    files.writeBytes(path, strToU8(SAMPLE_PHOTOS.label));
    return path;
  }

  return {
    state,
    ...createFakeCameraViews(state, { capturePhoto }, scanListeners),
    getPermission: () => state.getState().permission,
    async requestPermission() {
      state.setState(camera => ({
        permissionRequestCount: camera.permissionRequestCount + 1,
        permission:
          camera.permission === 'undetermined'
            ? camera.permissionAnswer
            : camera.permission,
      }));
      return state.getState().permission;
    },
    hasCamera: async () => state.getState().hasCamera,
    hasTorch: async () =>
      state.getState().hasCamera && state.getState().hasTorch,
    scan(barcode, frameCount = 3) {
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        [...scanListeners].forEach(listener => listener(barcode));
      }
    },
  };
}
