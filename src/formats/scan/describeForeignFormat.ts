import { getSourceFormat } from '../conversion/sourceFormat';
import { INVALID_BYTES_MARKER } from './SliceDecoder';

const TAR_SIGNATURE_OFFSET = 257;

/** Those of bzip2, xz, 7-Zip, Zstandard and gzip, as `SliceDecoder` decodes them. */
const COMPRESSION_SIGNATURES = [
  'BZh',
  `${INVALID_BYTES_MARKER}7zXZ`,
  `7z${INVALID_BYTES_MARKER}`,
  `(${INVALID_BYTES_MARKER}/${INVALID_BYTES_MARKER}`,
  `\x1f${INVALID_BYTES_MARKER}`,
];

/** In UTF-16, every other byte of ASCII text is zero. */
function isUtf16(head: string): boolean {
  const isZero = (offset: number): boolean => head[offset] === '\0';
  const hasByteOrderMark = head.startsWith(INVALID_BYTES_MARKER.repeat(2));
  return (hasByteOrderMark || isZero(0) !== isZero(1)) && isZero(2) !== isZero(3);
}

/** Returns why a file that starts with `head` cannot be scanned, as text for users, or null. */
export function describeForeignFormat(fileName: string, head: string): string | null {
  if (head.startsWith('PK\x03\x04') || head.startsWith('PK\x05\x06')) {
    return 'It is a zip archive. Unpack it and choose the file in it, or import the archive.';
  }
  if (head.startsWith('ustar', TAR_SIGNATURE_OFFSET) && head.includes('\0')) {
    return 'It is a tar archive. Unpack it and choose the file in it.';
  }
  if (COMPRESSION_SIGNATURES.some(signature => head.startsWith(signature))) {
    return 'It is compressed with something other than gzip, or twice. Unpack it first.';
  }
  if (isUtf16(head)) {
    return 'It is UTF-16 text. Save it as UTF-8.';
  }
  const sourceFormat = getSourceFormat(fileName);
  return sourceFormat === null
    ? null
    : `It is ${sourceFormat}, not JSON. Import it, or convert it to JSON Lines.`;
}
