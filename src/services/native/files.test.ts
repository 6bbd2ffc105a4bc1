import { Platform } from 'react-native';

import { createNativeFileSystem } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/Documents',
  LibraryDirectoryPath: '/app/Library',
  TemporaryDirectoryPath: '/app/tmp/',
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  readdir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const library = jest.requireMock('@dr.pogodin/react-native-fs');

beforeEach(() => {
  jest.resetAllMocks();
  library.mkdir.mockResolvedValue();
});

it('excludes the database directory from iCloud on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  createNativeFileSystem();

  expect(library.mkdir).toHaveBeenCalledWith(
    '/app/Library/Application Support',
    { NSURLIsExcludedFromBackupKey: true },
  );
});

it('creates no directory at start-up on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  createNativeFileSystem();

  expect(library.mkdir).not.toHaveBeenCalled();
});

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('reports temporaryDirectory without a trailing slash', () => {
    expect(createNativeFileSystem().temporaryDirectory).toBe('/app/tmp');
  });

  it('excludes a new directory from cloud backup', async () => {
    await createNativeFileSystem().makeDirectory('/photos');

    expect(library.mkdir).toHaveBeenLastCalledWith('/photos', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('lists the names in a directory', async () => {
    library.exists.mockResolvedValue(true);
    library.readdir.mockResolvedValue(['a.jpg']);

    expect(await createNativeFileSystem().listDirectory('/photos')).toEqual([
      'a.jpg',
    ]);
  });

  it('lists a missing directory as empty', async () => {
    library.exists.mockResolvedValue(false);
    library.readdir.mockRejectedValue(new Error('Folder does not exist'));

    expect(await createNativeFileSystem().listDirectory('/photos')).toEqual([]);
  });

  it('does not unlink a missing path', async () => {
    library.exists.mockResolvedValue(false);

    await createNativeFileSystem().remove('/a.jpg');

    expect(library.unlink).not.toHaveBeenCalled();
  });

  it('rejects when an existing path cannot be removed', async () => {
    library.exists.mockResolvedValue(true);
    library.unlink.mockRejectedValue(new Error('EACCES'));

    await expect(createNativeFileSystem().remove('/a.jpg')).rejects.toThrow(
      'EACCES',
    );
  });

  it('reads bytes above 127 unchanged', async () => {
    library.readFile.mockResolvedValue('//5BAA==');

    const bytes = await createNativeFileSystem().readBytes('/a.csv');

    expect([...bytes]).toEqual([0xff, 0xfe, 0x41, 0x00]);
  });

  it('reads only maxByteCount bytes', async () => {
    library.read.mockResolvedValue('UEs=');

    await createNativeFileSystem().readBytes('/a.zip', 2);

    expect(library.read).toHaveBeenCalledWith('/a.zip', 2, 0, 'base64');
  });

  it('writes text as UTF-8', async () => {
    await createNativeFileSystem().writeText('/a.json', 'Crème');

    expect(library.writeFile).toHaveBeenCalledWith(
      '/a.json',
      'Q3LDqG1l',
      'base64',
    );
  });

  it('percent-encodes an image URI', () => {
    expect(createNativeFileSystem().toImageUri('/My App/#1.jpg')).toBe(
      'file:///My%20App/%231.jpg',
    );
  });
});
