import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { Platform, TurboModuleRegistry } from 'react-native';

import type { DocumentPicker } from '../documents';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/app/tmp/',
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

// The library's JavaScript runs unmocked, because it differs by platform.
const nativeModule = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule);
const picker: DocumentPicker =
  require('./documents').createNativeDocumentPicker();

const CANCELLATION = { code: 'OPERATION_CANCELED' };

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.pick.mockResolvedValue([
    { uri: 'content://provider/1', name: 'a/b 100%.zip', type: 'text/plain' },
  ]);
  nativeModule.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///My%20Caches/1234/document' },
  ]);
  nativeModule.saveDocument.mockResolvedValue({ uri: 'content://provider/2' });
  nativeModule.writeDocuments.mockResolvedValue([{ error: null }]);
});

describe.each([
  ['ios', nativeModule.writeDocuments],
  ['android', nativeModule.saveDocument],
] as const)('on %s', (platform, showSaveDialog) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('returns the name and a copy in the temporary directory', async () => {
    expect(await picker.pickDocument()).toEqual({
      name: 'a/b 100%.zip',
      path: '/app/tmp/picked-1234',
    });
  });

  it('percent-decodes the path of the copy', async () => {
    await picker.pickDocument();

    expect(moveFile).toHaveBeenCalledWith(
      '/My Caches/1234/document',
      '/app/tmp/picked-1234',
    );
  });

  it('removes the directory that keepLocalCopy created', async () => {
    await picker.pickDocument();

    expect(unlink).toHaveBeenCalledWith('/My Caches/1234');
  });

  it('resolves null when picking is cancelled', async () => {
    nativeModule.pick.mockRejectedValue(CANCELLATION);

    expect(await picker.pickDocument()).toBeNull();
  });

  it('rejects when keepLocalCopy resolves with an error', async () => {
    nativeModule.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No space left' },
    ]);

    await expect(picker.pickDocument()).rejects.toThrow('No space left');
  });

  it('saves a copy from a percent-encoded URI', async () => {
    await picker.saveDocument('/tmp/my backup.zip', 'application/zip');

    expect(showSaveDialog).toHaveBeenCalledWith({
      sourceUris: ['file:///tmp/my%20backup.zip'],
      fileName: 'my backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  it('resolves true after saving', async () => {
    expect(await picker.saveDocument('/a.zip', 'application/zip')).toBe(true);
  });

  it('resolves false when saving is cancelled', async () => {
    showSaveDialog.mockRejectedValue(CANCELLATION);

    expect(await picker.saveDocument('/a.zip', 'application/zip')).toBe(false);
  });

  it('rejects when saving resolves with an error', async () => {
    nativeModule.writeDocuments.mockResolvedValue([{ error: 'No stream' }]);

    await expect(
      picker.saveDocument('/a.zip', 'application/zip'),
    ).rejects.toThrow('No stream');
  });
});
