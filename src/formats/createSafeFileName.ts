/** At 3 bytes per UTF-16 code unit, this leaves room for a suffix within a 255-byte file name. */
const MAX_NAME_LENGTH = 64;

/** What iOS, Android or Windows forbids in a name, or what is special in a `file://` URI. */
// eslint-disable-next-line no-control-regex
const UNSAFE_CHARACTERS_PATTERN = /[\x00-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069/\\:*?"<>|#%]+/g;

/** Turns user text into the part of a file name before its extension. Never returns ''. */
export function createSafeFileName(text: string): string {
  const safeName = text
    .replace(UNSAFE_CHARACTERS_PATTERN, '-')
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .replace(/^[\s.-]+|[\s.-]+$/g, '');
  return safeName || 'untitled';
}
