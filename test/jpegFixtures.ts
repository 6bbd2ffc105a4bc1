export const ORIENTATION_TAG = 0x0112;
export const GPS_DIRECTORY_TAG = 0x8825;

function createSegment(marker: number, payload: Buffer): Buffer {
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([header, payload]);
}

/** An Exif segment whose first directory has one empty entry for each of `tags`. */
export function createExifSegment(
  tags: number[],
  byteOrder: 'II' | 'MM' = 'MM',
): Buffer {
  const isLittleEndian = byteOrder === 'II';
  const tiff = new DataView(new ArrayBuffer(14 + tags.length * 12));
  tiff.setUint16(0, Buffer.from(byteOrder).readUInt16BE());
  tiff.setUint16(2, 42, isLittleEndian);
  tiff.setUint32(4, 8, isLittleEndian);
  tiff.setUint16(8, tags.length, isLittleEndian);
  tags.forEach((tag, index) =>
    tiff.setUint16(10 + index * 12, tag, isLittleEndian),
  );
  return createSegment(
    0xe1,
    Buffer.concat([Buffer.from('Exif\0\0'), Buffer.from(tiff.buffer)]),
  );
}

export function createXmpSegment(): Buffer {
  return createSegment(
    0xe1,
    Buffer.from('http://ns.adobe.com/xap/1.0/\0<exif:GPSLatitude/>'),
  );
}

/** The segment structure of a JPEG, with no pixels. */
export function createJpeg(...metadataSegments: Buffer[]): Uint8Array {
  return new Uint8Array(
    Buffer.concat([
      Buffer.from([0xff, 0xd8]),
      createSegment(0xe0, Buffer.from('JFIF\0')),
      ...metadataSegments,
      createSegment(0xda, Buffer.alloc(4)),
      Buffer.from([0xff, 0xd9]),
    ]),
  );
}
