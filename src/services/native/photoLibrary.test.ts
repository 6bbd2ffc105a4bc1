import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { Images, type Image } from 'react-native-nitro-image';

import {
  createFakeFileSystem,
  type FakeFileSystem,
} from '../../../test/fakeFileSystem';
import {
  createExifSegment,
  createJpeg,
  GPS_DIRECTORY_TAG,
  ORIENTATION_TAG,
} from '../../../test/jpegFixtures';
import type { PhotoLibrary } from '../photoLibrary';
import { toFileUri } from './fileUri';
import { createNativePhotoLibrary } from './photoLibrary';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

const ROTATED_JPEG = createJpeg(createExifSegment([ORIENTATION_TAG]));
const GEOTAGGED_JPEG = createJpeg(createExifSegment([GPS_DIRECTORY_TAG]));
const REENCODED_PATH = '/cache/reencoded.jpg';

let files: FakeFileSystem;
let photoLibrary: PhotoLibrary;
const resizeAsync = jest.fn(async () => ({
  async saveToTemporaryFileAsync() {
    files.writeBytes(REENCODED_PATH, createJpeg());
    return REENCODED_PATH;
  },
}));

function mockDecodedImage(width: number, height: number): void {
  const image = { width, height, resizeAsync } as unknown as Image;
  jest.mocked(Images.loadFromFileAsync).mockResolvedValue(image);
}

function mockSelection(...assets: Asset[]): void {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
}

beforeEach(() => {
  jest.clearAllMocks();
  files = createFakeFileSystem();
  photoLibrary = createNativePhotoLibrary(files);
  mockDecodedImage(400, 300);
});

function createIosAsset(name: string, bytes: Uint8Array): Asset {
  files.writeBytes(`/cache/${name}`, bytes);
  return { uri: toFileUri(`/cache/${name}`), width: 400, height: 300 };
}

/** The Android module also writes a copy of the original that it does not report. */
function createAndroidAsset(name: string, bytes: Uint8Array): Asset {
  files.writeBytes(
    `/cache/rn_image_picker_lib_temp_original-${name}`,
    GEOTAGGED_JPEG,
  );
  return createIosAsset(`rn_image_picker_lib_temp_${name}`, bytes);
}

describe.each([
  ['iOS', createIosAsset],
  ['Android', createAndroidAsset],
])('on %s', (_platform, createAsset) => {
  it('asks for resized, re-encoded photos without extra metadata', async () => {
    mockSelection();

    await photoLibrary.pickPhotos(3);

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 3,
      maxWidth: 1600,
      maxHeight: 1600,
      quality: 0.8,
    });
  });

  it('keeps the orientation tag of a clean JPEG', async () => {
    mockSelection(createAsset('label one.jpg', ROTATED_JPEG));

    const { paths } = await photoLibrary.pickPhotos(5);

    expect(await Promise.all(paths.map(path => files.readBytes(path)))).toEqual(
      [ROTATED_JPEG],
    );
  });

  it.each([
    ['a small JPEG that still has GPS tags', GEOTAGGED_JPEG],
    ['a GIF', Buffer.from('GIF89a')],
  ])('re-encodes %s', async (_description, bytes) => {
    mockSelection(createAsset('image', bytes));

    expect((await photoLibrary.pickPhotos(5)).paths).toEqual([REENCODED_PATH]);
  });

  it('resizes an image that the picker returned at full size', async () => {
    mockSelection({
      ...createAsset('large.jpg', ROTATED_JPEG),
      width: 4000,
      height: 3000,
    });
    mockDecodedImage(4000, 3000);

    await photoLibrary.pickPhotos(5);

    expect(resizeAsync).toHaveBeenCalledWith(1600, 1200);
  });

  it('counts an image that cannot be decoded and keeps the others', async () => {
    mockSelection(
      createAsset('damaged.jpg', GEOTAGGED_JPEG),
      createAsset('clean.jpg', ROTATED_JPEG),
    );
    jest
      .mocked(Images.loadFromFileAsync)
      .mockRejectedValue(new Error('Failed to load Image'));

    expect(await photoLibrary.pickPhotos(5)).toEqual({
      paths: [expect.stringContaining('clean')],
      unreadableCount: 1,
    });
  });

  it('truncates a selection above maxCount', async () => {
    mockSelection(
      ...['a', 'b', 'c'].map(name => createAsset(name, ROTATED_JPEG)),
    );

    expect((await photoLibrary.pickPhotos(2)).paths).toHaveLength(2);
  });

  it('leaves only the returned files', async () => {
    mockSelection(
      createAsset('a', ROTATED_JPEG),
      createAsset('b', GEOTAGGED_JPEG),
      createAsset('c', ROTATED_JPEG),
    );

    const { paths } = await photoLibrary.pickPhotos(2);

    expect(files.listFiles('/cache').sort()).toEqual(paths.sort());
  });

  it('keeps the files of an earlier pick', async () => {
    mockSelection(createAsset('first', ROTATED_JPEG));
    await photoLibrary.pickPhotos(5);
    mockSelection(createAsset('second', ROTATED_JPEG));

    await photoLibrary.pickPhotos(4);

    expect(files.listFiles('/cache')).toHaveLength(2);
  });

  it('leaves no partial file when copying fails', async () => {
    mockSelection(createAsset('a', ROTATED_JPEG));
    files.state.setState({ failingOperations: ['copyFile'] });

    await photoLibrary.pickPhotos(5);

    expect(files.listFiles('/cache')).toEqual([]);
  });
});

it('resolves no paths when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await photoLibrary.pickPhotos(5)).toEqual({
    paths: [],
    unreadableCount: 0,
  });
});

it('rejects when the picker resolves with an errorCode', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(photoLibrary.pickPhotos(5)).rejects.toThrow(
    'errorCode others: Activity error',
  );
});

it('rejects a maxCount of 0, which the picker treats as unlimited', async () => {
  await expect(photoLibrary.pickPhotos(0)).rejects.toThrow(
    'maxCount must be at least 1; received 0',
  );
});
