import { MAX_CSV_BYTES } from '../limits';
import { decodeText } from '../textDecoding';
import { CsvError } from './csvError';

/** Zip (.xlsx, .ods, .numbers) and OLE compound file (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;

export function checkCsvSize(fileName: string, byteCount: number): void {
  if (byteCount <= MAX_CSV_BYTES) {
    return;
  }
  throw new CsvError(
    WORKBOOK_NAME_PATTERN.test(fileName) ? 'workbook' : 'tooLarge',
    `byteCount ${byteCount} of ${fileName} exceeds ${MAX_CSV_BYTES}`,
  );
}

export function decodeCsvFile(bytes: Uint8Array): string {
  const isWorkbook = WORKBOOK_SIGNATURES.some(signature =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isWorkbook) {
    throw new CsvError('workbook', 'bytes start with a workbook signature');
  }
  try {
    return decodeText(bytes);
  } catch (error) {
    throw new CsvError('notText', `Cannot decode bytes: ${String(error)}`);
  }
}
