import {
  getDefaultCameraDevice,
  type CameraDevice,
} from 'react-native-vision-camera';

// getAllCameraDevices is synchronous, but empty until the library has loaded.
function findBackCamera(): Promise<CameraDevice | undefined> {
  return getDefaultCameraDevice('back').catch(() => undefined);
}

export async function hasCamera(): Promise<boolean> {
  return (await findBackCamera()) !== undefined;
}

export async function hasTorch(): Promise<boolean> {
  return (await findBackCamera())?.hasTorch ?? false;
}
