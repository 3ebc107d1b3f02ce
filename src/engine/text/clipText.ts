export const ELLIPSIS = '…';

const MAX_QUOTED_LENGTH = 40;

/** Moves an offset that lies inside a surrogate pair to the start of the pair. */
export function alignToCodePoint(text: string, offset: number): number {
  return (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset - 1 : offset;
}

/** Keeps the first `maxLength` code units of `text`, and marks an omission with an ellipsis. */
export function clipText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : text.slice(0, alignToCodePoint(text, maxLength)) + ELLIPSIS;
}

/** Quotes a key or a pointer for a message. */
export function quoteText(text: string): string {
  return JSON.stringify(clipText(text, MAX_QUOTED_LENGTH));
}
