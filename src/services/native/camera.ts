import {
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';

import type { Camera, CameraPermission } from '../camera';
import { hasCamera, hasTorch } from './cameraViews/devices';
import { PhotoView } from './cameraViews/PhotoView';
import { ScannerView } from './cameraViews/ScannerView';
import { TorchView } from './cameraViews/TorchView';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export function createNativeCamera(): Camera {
  return {
    getPermission: () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
    async requestPermission() {
      // The result is used instead of the status, which stays 'not-determined'
      // after a first refusal on Android. It rejects when there is no activity.
      const isGranted = await VisionCamera.requestCameraPermission().catch(
        () => false,
      );
      return isGranted ? 'granted' : 'denied';
    },
    hasCamera,
    hasTorch,
    TorchView,
    ScannerView,
    PhotoView,
  };
}
