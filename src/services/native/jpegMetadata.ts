const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
/** The segment that holds either Exif or XMP. */
const APP1 = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const EXIF_HEADER_LENGTH = 6;
const LITTLE_ENDIAN_MARK = 0x4949;
const DIRECTORY_ENTRY_LENGTH = 12;
const GPS_DIRECTORY_TAG = 0x8825;

/** `tiffOffset` is the start of the TIFF structure inside an Exif segment. */
function hasGpsDirectory(view: DataView, tiffOffset: number): boolean {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const directoryOffset =
    tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * DIRECTORY_ENTRY_LENGTH;
    if (view.getUint16(entryOffset, isLittleEndian) === GPS_DIRECTORY_TAG) {
      return true;
    }
  }
  return false;
}

/** XMP is not parsed, so any XMP segment counts as a location. */
function mayHoldLocation(view: DataView, payloadOffset: number): boolean {
  return (
    view.getUint32(payloadOffset) !== EXIF_SIGNATURE ||
    hasGpsDirectory(view, payloadOffset + EXIF_HEADER_LENGTH)
  );
}

/** Returns false for a JPEG with GPS tags, a damaged one, and any other format. */
export function isJpegWithoutLocation(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  try {
    if (view.getUint16(0) !== START_OF_IMAGE) {
      return false;
    }
    // A segment is a 2-byte marker, then a 2-byte length that includes itself.
    let offset = 2;
    while (view.getUint16(offset) !== START_OF_SCAN) {
      if (
        view.getUint16(offset) === APP1 &&
        mayHoldLocation(view, offset + 4)
      ) {
        return false;
      }
      offset += 2 + view.getUint16(offset + 2);
    }
    return true;
  } catch {
    // DataView throws when an offset lies past the end of a damaged file.
    return false;
  }
}
