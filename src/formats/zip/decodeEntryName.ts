import CRC32 from 'crc-32';
import { tryDecodeUtf8 } from '../../models/utf8';
import { findExtraField } from './findExtraField';
import { createDataView } from './records';

const UNICODE_PATH_FIELD_ID = 0x7075;
const UNICODE_PATH_PREFIX_BYTES = 5;

/** The characters 0x80 to 0xFF of code page 437. */
const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

/**
 * macOS and Info-ZIP write UTF-8 without setting its flag, so the flag is not consulted. Windows
 * writes code page 437, the format's default, and PowerShell 5 separates with backslashes.
 */
export function decodeEntryName(nameBytes: Uint8Array, extraFields: Uint8Array): string {
  const name =
    readUnicodePath(nameBytes, extraFields) ?? tryDecodeUtf8(nameBytes) ?? decodeCp437(nameBytes);
  return name.replace(/\\/g, '/');
}

/** APPNOTE 4.6.9: the field is obsolete when its checksum is not that of `nameBytes`. */
function readUnicodePath(nameBytes: Uint8Array, extraFields: Uint8Array): string | null {
  const field = findExtraField(extraFields, UNICODE_PATH_FIELD_ID);
  if (field === null || field.length <= UNICODE_PATH_PREFIX_BYTES) {
    return null;
  }
  const isCurrent = createDataView(field).getInt32(1, true) === CRC32.buf(nameBytes);
  return isCurrent ? tryDecodeUtf8(field.subarray(UNICODE_PATH_PREFIX_BYTES)) : null;
}

function decodeCp437(bytes: Uint8Array): string {
  return Array.from(bytes, byte =>
    byte < 0x80 ? String.fromCharCode(byte) : CP437_UPPER_HALF[byte - 0x80],
  ).join('');
}
