import {
  createExifSegment,
  createJpeg,
  createXmpSegment,
  GPS_DIRECTORY_TAG,
  ORIENTATION_TAG,
} from '../../../test/jpegFixtures';
import { isJpegWithoutLocation } from './jpegMetadata';

it('accepts a JPEG with no metadata', () => {
  expect(isJpegWithoutLocation(createJpeg())).toBe(true);
});

describe.each(['II', 'MM'] as const)('Exif in byte order %s', byteOrder => {
  it('accepts an orientation tag', () => {
    const jpeg = createJpeg(createExifSegment([ORIENTATION_TAG], byteOrder));

    expect(isJpegWithoutLocation(jpeg)).toBe(true);
  });

  it('rejects a GPS directory', () => {
    const jpeg = createJpeg(
      createExifSegment([ORIENTATION_TAG, GPS_DIRECTORY_TAG], byteOrder),
    );

    expect(isJpegWithoutLocation(jpeg)).toBe(false);
  });
});

it('rejects XMP that follows a clean Exif segment', () => {
  const jpeg = createJpeg(createExifSegment([]), createXmpSegment());

  expect(isJpegWithoutLocation(jpeg)).toBe(false);
});

it('rejects another image format', () => {
  expect(isJpegWithoutLocation(Buffer.from('GIF89a'))).toBe(false);
});

it.each([0, 1, 8, 20])('rejects a JPEG truncated to %i bytes', byteCount => {
  const jpeg = createJpeg(createExifSegment([ORIENTATION_TAG]));

  expect(isJpegWithoutLocation(jpeg.slice(0, byteCount))).toBe(false);
});
