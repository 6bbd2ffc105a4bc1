import type { ComponentType } from 'react';

import type { Archive } from './archive';
import type { Battery } from './battery';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { DatePickerProps } from './datePicker';
import type { DocumentPicker } from './documents';
import type { FileSystem } from './files';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { Lifecycle } from './lifecycle';
import type { Linking } from './linking';
import type { Location } from './location';
import type { Notifications } from './notifications';
import type { PagerProps } from './pager';
import type { PhotoLibrary } from './photoLibrary';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';

/** Every device capability. The entry point hands it to `<App>`. */
export interface Services {
  storage: KeyValueStorage;
  files: FileSystem;
  documents: DocumentPicker;
  archive: Archive;
  notifications: Notifications;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  location: Location;
  battery: Battery;
  haptics: Haptics;
  keepAwake: KeepAwake;
  clipboard: Clipboard;
  linking: Linking;
  sharing: Sharing;
  lifecycle: Lifecycle;
  DatePicker: ComponentType<DatePickerProps>;
  Pager: ComponentType<PagerProps>;
  createId(): string;
}
