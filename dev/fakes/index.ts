import type { Services } from '@/services';

import { createFakeFileSystem } from '../../test/fakeFileSystem';
import { createInMemoryStorage } from '../../test/inMemoryStorage';
import { createFakeArchive } from './archive';
import { createFakeBattery } from './battery';
import { createFakeCamera } from './camera';
import { createFakeClipboard } from './clipboard';
import {
  createFakeDocumentPicker,
  type FakeDocumentPickerOptions,
} from './documents';
import { FakeDatePicker } from './FakeDatePicker';
import { FakePager } from './FakePager';
import { createFakeHaptics } from './haptics';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLinking } from './linking';
import { createFakeLocation } from './location';
import { createFakeNotifications } from './notifications';
import { createFakePhotoLibrary } from './photoLibrary';
import { createFakeSharing } from './sharing';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(
  documentOptions?: FakeDocumentPickerOptions,
) {
  const files = createFakeFileSystem();
  return {
    storage: createInMemoryStorage(),
    files,
    documents: createFakeDocumentPicker(files, documentOptions),
    archive: createFakeArchive(files),
    notifications: createFakeNotifications(),
    camera: createFakeCamera(files),
    photoLibrary: createFakePhotoLibrary(files),
    location: createFakeLocation(),
    battery: createFakeBattery(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    clipboard: createFakeClipboard(),
    linking: createFakeLinking(),
    sharing: createFakeSharing(),
    lifecycle: createFakeLifecycle(),
    DatePicker: FakeDatePicker,
    Pager: FakePager,
    createId: (): string => crypto.randomUUID(),
  } satisfies Services;
}
