import { decodeText } from './textDecoding';

const TEXT = 'Name,Quantity\nCrème de marrons,2\n';

describe('decodeText', () => {
  it.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
    ['UTF-16LE without a byte order mark', Buffer.from(TEXT, 'utf16le')],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ])('decodes %s', (_encoding, bytes) => {
    expect(decodeText(Uint8Array.from(bytes))).toBe(TEXT);
  });

  it('decodes the punctuation that Windows-1252 adds to Latin-1', () => {
    const bytes = Buffer.from('Name,Notes\nBaker\x92s yeast,\x803', 'latin1');

    expect(decodeText(Uint8Array.from(bytes))).toBe(
      'Name,Notes\nBaker’s yeast,€3',
    );
  });

  it.each(['utf8', 'latin1'] as const)(
    'decodes %s whose only accent follows 20 KB of ASCII',
    encoding => {
      const text = `${'White rice,Food,12,kg\n'.repeat(1000)}Crème,Food,2,jars`;

      expect(decodeText(Uint8Array.from(Buffer.from(text, encoding)))).toBe(
        text,
      );
    },
  );

  it('returns an empty string for no bytes', () => {
    expect(decodeText(new Uint8Array())).toBe('');
  });
});
