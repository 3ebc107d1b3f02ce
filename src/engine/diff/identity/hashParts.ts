import CRC32 from 'crc-32';
import CRC32C from 'crc-32/crc32c';

export type HashPart = string | boolean | null | HashPart[];

function formatChecksum(checksum: number): string {
  return (checksum >>> 0).toString(16).padStart(8, '0');
}

/**
 * Returns 16 hexadecimal digits, from two CRCs with different polynomials. SHA-256 is not available
 * in the worker. Acceptances store these hashes, so a change to them makes every one lapse.
 */
export function hashParts(parts: HashPart[]): string {
  const text = JSON.stringify(parts);
  return formatChecksum(CRC32.str(text)) + formatChecksum(CRC32C.str(text));
}

/** Returns each of `texts` once, in an order that does not depend on theirs. */
export function listSortedTexts(texts: string[]): string[] {
  return Array.from(new Set(texts)).sort();
}
