import { findBackupLayout } from './backupArchive';

function createEntries(...paths: string[]) {
  return paths.map(path => ({ path, size: 1, isEncrypted: false }));
}

function expectRefusal(
  entries: ReturnType<typeof createEntries>,
  code: string,
): void {
  expect(() => findBackupLayout(entries)).toThrow(
    expect.objectContaining({ code }),
  );
}

it('finds a backup at the root', () => {
  expect(
    findBackupLayout(createEntries('photos/a.jpg', 'backup.json')),
  ).toEqual({ jsonPath: 'backup.json', photoDirectory: 'photos' });
});

it('finds a backup that macOS packed again inside a directory', () => {
  const entries = createEntries(
    'My backup/',
    '__MACOSX/My backup/backup.json',
    '__MACOSX/My backup/._backup.json',
    'My backup/.DS_Store',
    'My backup/backup.json',
    'My backup/photos/a.jpg',
  );

  expect(findBackupLayout(entries)).toEqual({
    jsonPath: 'My backup/backup.json',
    photoDirectory: 'My backup/photos',
  });
});

it('reports no photoDirectory when the archive has none', () => {
  const layout = findBackupLayout(createEntries('backup.json', 'photos.txt'));

  expect(layout.photoDirectory).toBeNull();
});

it('refuses an archive without backup.json', () => {
  expectRefusal(createEntries('xl/workbook.xml'), 'notABackup');
});

it('refuses an archive with two backups', () => {
  expectRefusal(
    createEntries('a/backup.json', 'b/backup.json'),
    'severalBackups',
  );
});

it('refuses an entry that leaves the archive', () => {
  expectRefusal(
    createEntries('backup.json', 'photos/../../a.jpg'),
    'damagedArchive',
  );
});

it('refuses backslash paths instead of reporting the photos as missing', () => {
  expectRefusal(
    createEntries('backup.json', 'photos\\a.jpg'),
    'backslashPaths',
  );
});

it('refuses an encrypted archive', () => {
  expectRefusal(
    [{ path: 'backup.json', size: 1, isEncrypted: true }],
    'encryptedArchive',
  );
});

it('accepts a backup.json of exactly 50 MB', () => {
  const entry = { path: 'backup.json', size: 52_428_800, isEncrypted: false };

  expect(findBackupLayout([entry]).jsonPath).toBe('backup.json');
});

it('refuses a backup.json above 50 MB', () => {
  expectRefusal(
    [{ path: 'backup.json', size: 52_428_801, isEncrypted: false }],
    'jsonTooLarge',
  );
});

it('refuses an archive above 4 GB unpacked', () => {
  expectRefusal(
    [
      ...createEntries('backup.json'),
      { path: 'photos/a.jpg', size: 4_294_967_296, isEncrypted: false },
    ],
    'archiveTooLarge',
  );
});
