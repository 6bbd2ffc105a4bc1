import type { Services } from '..';
import { createNativeArchive } from './archive';
import { createNativeBattery } from './battery';
import { createNativeCamera } from './camera';
import { createNativeClipboard } from './clipboard';
import { createId } from './createId';
import { createNativeDocumentPicker } from './documents';
import { createNativeFileSystem } from './files';
import { createNativeHaptics } from './haptics';
import { createNativeKeepAwake } from './keepAwake';
import { createNativeLifecycle } from './lifecycle';
import { createNativeLinking } from './linking';
import { createNativeLocation } from './location';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePager } from './NativePager';
import { createNativeNotifications } from './notifications';
import { createNativePhotoLibrary } from './photoLibrary';
import { createNativeSharing } from './sharing';
import { createNativeStorage } from './storage';

export function createNativeServices(): Services {
  const files = createNativeFileSystem();
  return {
    storage: createNativeStorage(),
    files,
    documents: createNativeDocumentPicker(),
    archive: createNativeArchive(),
    notifications: createNativeNotifications(),
    camera: createNativeCamera(),
    photoLibrary: createNativePhotoLibrary(files),
    location: createNativeLocation(),
    battery: createNativeBattery(),
    haptics: createNativeHaptics(),
    keepAwake: createNativeKeepAwake(),
    clipboard: createNativeClipboard(),
    linking: createNativeLinking(),
    sharing: createNativeSharing(),
    lifecycle: createNativeLifecycle(),
    DatePicker: NativeDatePicker,
    Pager: NativePager,
    createId,
  };
}
