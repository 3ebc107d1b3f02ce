/** One UTF-16 code unit takes at most this many bytes in UTF-8. */
export const MAX_BYTES_PER_CODE_UNIT = 3;

export function getUtf8Length(text: string): number {
  return new TextEncoder().encode(text).length;
}

const HIGH_SURROGATE = /[\ud800-\udbff]/;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

export function countCodePoints(text: string): number {
  return HIGH_SURROGATE.test(text) ? text.replace(SURROGATE_PAIR, '_').length : text.length;
}
