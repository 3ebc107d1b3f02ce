const NON_ASCII_CHARACTER = /[^ -~]/;

/** Apple's file systems store accented names decomposed, while keyboards compose them. */
export function normalizeSearchText(text: string): string {
  // Hermes normalizes through the platform's library, a native call for each name.
  return (NON_ASCII_CHARACTER.test(text) ? text.normalize() : text).toLowerCase();
}
