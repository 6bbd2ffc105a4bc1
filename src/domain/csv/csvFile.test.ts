import { checkCsvSize, decodeCsvFile } from './csvFile';

describe('decodeCsvFile', () => {
  it.each([
    ['.xlsx', [0x50, 0x4b, 0x03, 0x04, 0x14, 0x00], 'workbook'],
    ['.xls', [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1], 'workbook'],
    ['UTF-32', [0xff, 0xfe, 0, 0, 0x41, 0, 0, 0], 'notText'],
  ])('refuses %s', (_format, bytes, code) => {
    expect(() => decodeCsvFile(Uint8Array.from(bytes))).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

describe('checkCsvSize', () => {
  it('accepts exactly 10 MB', () => {
    expect(() => checkCsvSize('stock.csv', 10_485_760)).not.toThrow();
  });

  it.each([
    ['stock.csv', 'tooLarge'],
    ['stock.xlsx', 'workbook'],
  ])('refuses %s above 10 MB as %s', (fileName, code) => {
    expect(() => checkCsvSize(fileName, 10_485_761)).toThrow(
      expect.objectContaining({ code }),
    );
  });
});
