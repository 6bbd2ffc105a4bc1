import { strFromU8, unzipSync } from 'fflate';

import {
  createPhone,
  exportZip,
  getLastSavedBytes,
  listTemporaryPaths,
} from '../../test/backupHelpers';
import { createItem, createMember } from '../../test/factories';
import { loadStore } from '../../test/loadStore';
import { installTimeZone } from '../../test/timeZone';
import { exportBackup } from './backupExport';
import { exportRawData } from './backupRawData';
import { deleteItem } from './itemActions';

const CHANGED_AT = '2027-01-01T00:00:00.000Z';

installTimeZone('America/Los_Angeles');
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-11T02:00:00.000Z') });
});

function createPhoneWithPhoto() {
  return createPhone({
    items: [createItem({ photoUris: ['a.jpg'], expiryDate: '2027-10-02' })],
    deviceState: { firstChangeSinceBackupAt: CHANGED_AT },
  });
}

describe('exportBackup', () => {
  it('zips backup.json with the photo directory next to it', async () => {
    const zip = await exportZip(await createPhoneWithPhoto());

    expect(Object.keys(unzipSync(zip))).toEqual([
      'backup.json',
      'photos/a.jpg',
    ]);
  });

  it('names the file after the local date', async () => {
    const phone = await createPhone();

    await exportZip(phone);

    expect(phone.services.documents.state.getState().savedDocuments).toEqual([
      expect.objectContaining({
        name: 'stockdays-backup-2027-03-10.zip',
        mimeType: 'application/zip',
      }),
    ]);
  });

  it('writes an expiry date unshifted west of UTC', async () => {
    const entries = unzipSync(await exportZip(await createPhoneWithPhoto()));

    expect(strFromU8(entries['backup.json'])).toContain(
      '"expiryDate":"2027-10-02"',
    );
  });

  it('records the backup', async () => {
    const phone = await createPhoneWithPhoto();

    await exportZip(phone);

    expect(phone.store.getState()).toMatchObject({
      settings: { lastBackupAt: '2027-03-11T02:00:00.000Z' },
      deviceState: { firstChangeSinceBackupAt: null },
    });
  });

  it('keeps a change made while saving marked as not backed up', async () => {
    const { services, store } = await createPhoneWithPhoto();
    services.documents.saveDocument = async () => {
      await store.runTransaction(({ commit }) =>
        commit({ squad: [createMember()] }),
      );
      return true;
    };

    await exportBackup(store, jest.fn());

    expect(store.getState().deviceState.firstChangeSinceBackupAt).toBe(
      '2027-03-11T02:00:00.000Z',
    );
  });

  it('includes the photo of an item that is deleted during the export', async () => {
    const { services, store } = await createPhoneWithPhoto();
    const [item] = store.getState().items;

    await exportBackup(store, step => {
      if (step === 'copyingPhotos') {
        void deleteItem(store, item.id);
      }
    });

    expect(Object.keys(unzipSync(getLastSavedBytes(services)))).toContain(
      'photos/a.jpg',
    );
  });

  it('records nothing when the user cancels', async () => {
    const { services, store } = await createPhoneWithPhoto();
    services.documents.state.setState({ outcome: 'cancel' });

    await exportBackup(store, jest.fn());

    expect(store.getState().settings.lastBackupAt).toBeNull();
  });

  it('succeeds when only the date cannot be stored', async () => {
    const { services, store } = await createPhoneWithPhoto();
    services.storage.state.setState({ isWriteFailing: true });

    expect(await exportBackup(store, jest.fn())).toMatchObject({
      itemCount: 1,
    });
  });

  it('counts a photo that the phone has lost', async () => {
    const { services, store } = await createPhoneWithPhoto();
    await services.files.remove('/documents/photos/a.jpg');

    expect(await exportBackup(store, jest.fn())).toEqual({
      itemCount: 1,
      photoCount: 0,
      missingPhotoCount: 1,
    });
  });

  it('refuses a record that an import would refuse', async () => {
    const phone = await createPhone({ items: [createItem({ quantity: -1 })] });

    await expect(exportZip(phone)).rejects.toMatchObject({
      code: 'invalidRecord',
    });
  });

  it('refuses photos above 4 GB', async () => {
    const phone = await createPhoneWithPhoto();
    phone.services.files.getFileSize = async path =>
      path.endsWith('.jpg') ? 4_294_967_296 : 1;

    await expect(exportZip(phone)).rejects.toMatchObject({
      code: 'archiveTooLarge',
    });
  });

  it.each(['confirm', 'cancel', 'error'] as const)(
    'leaves no temporary file after the dialog outcome %s',
    async outcome => {
      const { services, store } = await createPhoneWithPhoto();
      services.documents.state.setState({ outcome });

      await Promise.allSettled([exportBackup(store, jest.fn())]);

      expect(await listTemporaryPaths(services)).toEqual([]);
    },
  );
});

describe('exportRawData', () => {
  async function exportDamagedData(values: Record<string, string>) {
    const { services } = await createPhoneWithPhoto();
    await services.storage.setMany(values);
    await exportRawData(await loadStore(services), jest.fn());
    const entries = unzipSync(getLastSavedBytes(services));
    return {
      entries,
      rawData: JSON.parse(strFromU8(entries['raw-data.json'])),
    };
  }

  it('saves an unparsable value verbatim', async () => {
    const { rawData } = await exportDamagedData({ squad: '[{"id":' });

    expect(rawData.values.squad).toBe('[{"id":');
  });

  it('saves the photos', async () => {
    const { entries } = await exportDamagedData({ squad: '[{"id":' });

    expect(strFromU8(entries['photos/a.jpg'])).toBe('image a.jpg');
  });

  it('saves the other keys when one is unreadable', async () => {
    const { rawData } = await exportDamagedData({
      'items.3': 'x'.repeat(3_000_000),
    });

    expect(rawData).toMatchObject({
      unreadableKeys: ['items.3'],
      values: { squad: '[]' },
    });
  });
});
