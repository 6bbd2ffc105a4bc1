import { createBackupText, createZip } from '../../test/backupFactories';
import {
  createPhone,
  exportZip,
  importFile,
  listPhotoFiles,
  listTemporaryPaths,
  queueFile,
  readHousehold,
} from '../../test/backupHelpers';
import { createFamilyOfFour, createItem } from '../../test/factories';
import { loadStore } from '../../test/loadStore';
import { importBackup } from './backupImport';
import { eraseAllData } from './erase';

const itemWithPhotos = createItem({ photoUris: ['a.jpg', 'b.jpg'] });
const backupText = createBackupText({ items: [itemWithPhotos] });

function createStockedPhone() {
  return createPhone({ items: [itemWithPhotos], squad: createFamilyOfFour() });
}

it('restores both photos of an item after export, erase and import', async () => {
  const phone = await createStockedPhone();
  const zip = await exportZip(phone);
  await eraseAllData(phone.store);

  await importFile(phone, zip, 'replace');

  expect(readHousehold(phone).items[0].photos).toEqual([
    'image a.jpg',
    'image b.jpg',
  ]);
});

it('adds no duplicate when its own backup is merged twice', async () => {
  const phone = await createStockedPhone();
  const zip = await exportZip(phone);
  const expected = readHousehold(phone);

  await importFile(phone, zip, 'merge');
  await importFile(phone, zip, 'merge');

  expect(readHousehold(phone)).toEqual(expected);
});

it('does not count a merge that changes nothing as a change', async () => {
  const phone = await createStockedPhone();

  await importFile(phone, await exportZip(phone), 'merge');

  expect(
    phone.store.getState().deviceState.firstChangeSinceBackupAt,
  ).toBeNull();
});

it('imports a JSON file that starts with a byte order mark', async () => {
  const result = await importFile(
    await createPhone(),
    `\uFEFF${backupText}`,
    'replace',
  );

  expect(result?.itemCount).toBe(1);
});

it('imports the photos of a zip with a wrapping directory', async () => {
  const phone = await createPhone();
  const zip = createZip({
    '__MACOSX/Copy/._backup.json': 'metadata',
    'Copy/backup.json': backupText,
    'Copy/photos/a.jpg': 'first',
    'Copy/photos/b.jpg': 'second',
  });

  await importFile(phone, zip, 'replace');

  expect(readHousehold(phone).items[0].photos).toEqual(['first', 'second']);
});

it('imports a zip whose photo directory is empty', async () => {
  const zip = createZip({ 'backup.json': createBackupText(), 'photos/': '' });

  const result = await importFile(await createPhone(), zip, 'replace');

  expect(result?.missingPhotoCount).toBe(0);
});

it('imports an item whose photo is missing, and counts the photo', async () => {
  const zip = createZip({ 'backup.json': backupText, 'photos/b.jpg': 'b' });

  expect(await importFile(await createPhone(), zip, 'replace')).toEqual({
    mode: 'replace',
    itemCount: 1,
    memberCount: 0,
    missingPhotoCount: 1,
  });
});

it('does not overwrite a stored photo that has the same name', async () => {
  const phone = await createPhone({
    items: [createItem({ id: 'first', photoUris: ['a.jpg'] })],
  });
  const zip = createZip({ 'backup.json': backupText, 'photos/a.jpg': 'other' });

  await importFile(phone, zip, 'merge');

  expect(readHousehold(phone).items.map(item => item.photos)).toEqual([
    ['image a.jpg'],
    ['other'],
  ]);
});

it('gives each item its own copy of a shared photo', async () => {
  const phone = await createPhone();
  const items = [1, 2].map(() => createItem({ photoUris: ['a.jpg'] }));
  const zip = createZip({
    'backup.json': createBackupText({ items }),
    'photos/a.jpg': 'shared',
  });

  await importFile(phone, zip, 'replace');

  expect(listPhotoFiles(phone.services)).toHaveLength(2);
});

it('keeps the stored photos of an item that a bare JSON file replaces', async () => {
  const phone = await createStockedPhone();

  await importFile(phone, backupText, 'replace');

  expect(readHousehold(phone).items[0].photos).toEqual([
    'image a.jpg',
    'image b.jpg',
  ]);
});

it('keeps the stored photos that a bare JSON file names after a failed load', async () => {
  const { services } = await createStockedPhone();
  await services.storage.setMany({ squad: '[{"id":' });
  const phone = { services, store: await loadStore(services) };

  await importFile(phone, backupText, 'replace');

  expect(readHousehold(phone).items[0].photos).toEqual([
    'image a.jpg',
    'image b.jpg',
  ]);
});

it('derives the notificationIds of an imported item from its dates', async () => {
  const phone = await createPhone();
  const items = [createItem({ expiryDate: '2027-10-02', reminderDays: 1 })];

  await importFile(phone, createBackupText({ items }), 'replace');

  expect(phone.store.getState().items[0].notificationIds).toEqual([
    'expiry-2027-10-01',
    'expiry-2027-10-02',
  ]);
});

it('removes the photos of replaced items', async () => {
  const phone = await createStockedPhone();

  await importFile(phone, createBackupText(), 'replace');

  expect(listPhotoFiles(phone.services)).toEqual([]);
});

it.each(['replace', 'merge', null] as const)(
  'leaves no temporary file after the choice %s',
  async mode => {
    const phone = await createStockedPhone();

    await importFile(phone, await exportZip(phone), mode);

    expect(await listTemporaryPaths(phone.services)).toEqual([]);
  },
);

it('keeps the photos of unloadable data when the import fails', async () => {
  const stockedPhone = await createStockedPhone();
  const { services } = stockedPhone;
  const zip = await exportZip(stockedPhone);
  services.storage.state.setState({
    isReadFailing: true,
    isWriteFailing: true,
  });
  const phone = { services, store: await loadStore(services) };

  await expect(importFile(phone, zip, 'replace')).rejects.toThrow('FULL');

  expect(listPhotoFiles(services)).toEqual([
    '/documents/photos/a.jpg',
    '/documents/photos/b.jpg',
  ]);
});

it('leaves no file when an erase starts during the import', async () => {
  const phone = await createStockedPhone();
  const { services, store } = phone;
  const erasures: Promise<void>[] = [];
  queueFile(services, await exportZip(phone));

  await importBackup(store, {
    onProgress(step) {
      if (step === 'copyingPhotos') {
        erasures.push(eraseAllData(store));
      }
    },
    chooseMode: async () => 'replace',
  });
  await Promise.all(erasures);

  expect(services.files.state.getState().files).toEqual({});
});

it('yields to the event loop while it validates', async () => {
  const { services, store } = await createPhone();
  const items = Array.from({ length: 101 }, () => createItem());
  const events: string[] = [];
  queueFile(services, createBackupText({ items }));
  setTimeout(() => events.push('timer'), 0);
  // Each clock reading ends a time slice.
  let time = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 40));

  await importBackup(store, {
    onProgress: jest.fn(),
    async chooseMode() {
      events.push('validated');
      return null;
    },
  });

  clock.mockRestore();
  expect(events).toEqual(['timer', 'validated']);
});

it('refuses a JSON file above 50 MB', async () => {
  const phone = await createPhone();
  phone.services.files.getFileSize = async () => 52_428_801;

  await expect(importFile(phone, backupText, 'replace')).rejects.toMatchObject({
    code: 'jsonTooLarge',
  });
});

describe.each([
  ['an empty file', '', 'invalidJson'],
  ['a JPEG', Uint8Array.of(0xff, 0xd8, 0xff), 'invalidJson'],
  ['a spreadsheet', createZip({ 'xl/workbook.xml': '' }), 'notABackup'],
  [
    'a truncated zip',
    createZip({ 'backup.json': backupText }).slice(0, -30),
    'damagedArchive',
  ],
  [
    'a zip whose last item is invalid',
    createZip({
      'backup.json': createBackupText({ items: [itemWithPhotos, {}] }),
      'photos/a.jpg': 'a',
    }),
    'invalidRecord',
  ],
])('%s', (_title, contents, code) => {
  it(`is refused as ${code}`, async () => {
    await expect(
      importFile(await createPhone(), contents, 'replace'),
    ).rejects.toMatchObject({ code });
  });

  it('leaves the storage and the files as they were', async () => {
    const phone = await createStockedPhone();
    const { storage, files } = phone.services;
    const expectedFiles = files.state.getState().files;

    await Promise.allSettled([importFile(phone, contents, 'replace')]);

    expect(storage.state.getState().writeCount).toBe(0);
    expect(files.state.getState().files).toEqual(expectedFiles);
  });
});
