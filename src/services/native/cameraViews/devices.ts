import {
  getAllCameraDevices,
  type CameraDevice,
} from 'react-native-vision-camera';

// The library loads its device list on import, before any screen asks for it.
function getBackCameras(): CameraDevice[] {
  return getAllCameraDevices().filter(device => device.position === 'back');
}

export function hasCamera(): boolean {
  return getBackCameras().length > 0;
}

export function hasTorch(): boolean {
  return getBackCameras().some(device => device.hasTorch);
}
