import {
  DeviceEventEmitter,
  Platform,
  TurboModuleRegistry,
} from 'react-native';

import { createNativeArchive } from './archive';

const PROGRESS_EVENT = 'zipArchiveProgressEvent';

// The library's JavaScript runs unmocked, so its argument handling is covered.
const nativeModule = {
  listContents: jest.fn(),
  zipFolder: jest.fn(),
  unzip: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(nativeModule);

const archive = createNativeArchive();

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    nativeModule.zipFolder.mockReset();
    nativeModule.unzip.mockReset();
  });

  it('lists the entries', async () => {
    const entry = { path: 'backup.json', size: 7, isEncrypted: false };
    nativeModule.listContents.mockResolvedValue([entry]);

    expect(await archive.listEntries('/a.zip')).toEqual([entry]);
  });

  it('packs a directory at the fastest level', async () => {
    await archive.createArchive('/staging', '/a.zip', jest.fn());

    expect(nativeModule.zipFolder).toHaveBeenCalledWith(
      '/staging',
      '/a.zip',
      1,
    );
  });

  it('unpacks only entryPath', async () => {
    await archive.extractEntry('/a.zip', 'photos', '/output');

    expect(nativeModule.unzip).toHaveBeenCalledWith(
      '/a.zip',
      '/output',
      'UTF-8',
      ['photos'],
    );
  });

  it('forwards progress events', async () => {
    const onProgress = jest.fn();
    nativeModule.unzip.mockImplementation(async () => {
      DeviceEventEmitter.emit(PROGRESS_EVENT, { progress: 0.5 });
    });

    await archive.extractEntry('/a.zip', 'photos', '/output', onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });

  it('stops listening after a failure', async () => {
    nativeModule.zipFolder.mockRejectedValue(new Error('unable to zip'));

    await expect(
      archive.createArchive('/staging', '/a.zip', jest.fn()),
    ).rejects.toThrow('unable to zip');

    expect(DeviceEventEmitter.listenerCount(PROGRESS_EVENT)).toBe(0);
  });
});
