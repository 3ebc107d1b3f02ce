/** One UTF-16 code unit takes at most this many bytes in UTF-8. */
export const MAX_BYTES_PER_CODE_UNIT = 3;

export function getUtf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}
