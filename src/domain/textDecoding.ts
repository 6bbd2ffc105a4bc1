import { TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/**
 * Decodes `bytes` in their detected encoding and removes a byte order mark.
 * Throws a RangeError for an encoding that TextDecoder lacks, such as UTF-32.
 */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder(detect(bytes) ?? undefined).decode(bytes);
}
