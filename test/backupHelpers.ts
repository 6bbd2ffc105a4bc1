import { strFromU8, strToU8 } from 'fflate';

import type { ImportMode } from '@/domain/backupMerge';
import { compareText } from '@/domain/searchText';
import type { AppStore } from '@/store/appStore';
import { exportBackup } from '@/store/backupExport';
import { importBackup, type ImportResult } from '@/store/backupImport';
import { getPhotoDirectory, getPhotoPath } from '@/store/photoFiles';

import type { FakeServices } from '../dev/fakes';
import { createSeededServices, loadStore } from './loadStore';
import type { SeedData } from './seedStorage';

export interface Phone {
  services: FakeServices;
  store: AppStore;
}

/** Also stores a file for each photo name, with the text `image <name>`. */
export function createServicesWithPhotos(data: SeedData = {}): FakeServices {
  const services = createSeededServices(data);
  for (const name of data.items?.flatMap(item => item.photoUris) ?? []) {
    services.files.writeBytes(
      getPhotoPath(services.files, name),
      strToU8(`image ${name}`),
    );
  }
  return services;
}

export async function createPhone(data: SeedData = {}): Promise<Phone> {
  const services = createServicesWithPhotos(data);
  return { services, store: await loadStore(services) };
}

export function getLastSavedBytes({ documents }: FakeServices): Uint8Array {
  const document = documents.state.getState().savedDocuments.at(-1);
  if (document === undefined) {
    throw new Error('savedDocuments is empty');
  }
  return document.bytes;
}

export async function exportZip(phone: Phone): Promise<Uint8Array> {
  await exportBackup(phone.store, () => undefined);
  return getLastSavedBytes(phone.services);
}

export function queueFile(
  { documents }: FakeServices,
  contents: Uint8Array | string,
): void {
  const bytes = typeof contents === 'string' ? strToU8(contents) : contents;
  documents.queueDocument({ name: 'picked', bytes });
}

export function importFile(
  { services, store }: Phone,
  contents: Uint8Array | string,
  mode: ImportMode | null,
): Promise<ImportResult | null> {
  queueFile(services, contents);
  return importBackup(store, {
    onProgress: () => undefined,
    chooseMode: async () => mode,
  });
}

export function listPhotoFiles({ files }: FakeServices): string[] {
  return files.listFiles(getPhotoDirectory(files));
}

export function listTemporaryPaths({ files }: FakeServices): Promise<string[]> {
  return files.listDirectory(files.temporaryDirectory);
}

/** Returns the data with items in id order, and photos by content instead of name. */
export function readHousehold({ services: { files }, store }: Phone) {
  const { squad, items, settings } = store.getState();

  function readPhoto(name: string): string | null {
    const bytes = files.state.getState().files[getPhotoPath(files, name)];
    return bytes ? strFromU8(bytes) : null;
  }

  return {
    squad,
    settings,
    items: items
      .map(({ photoUris, ...item }) => ({
        ...item,
        photos: photoUris.map(readPhoto),
      }))
      .sort((first, second) => compareText(first.id, second.id)),
  };
}
