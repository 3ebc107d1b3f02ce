const NON_ASCII_CHARACTER = /[^ -~\s]/;

/**
 * Removes the differences that a keyboard causes. It composes accents, which Apple's file systems
 * store decomposed, and it types curly quotes for straight ones.
 */
export function normalizeCharacters(text: string): string {
  // Hermes normalizes through the platform's library, a native call for each text.
  return NON_ASCII_CHARACTER.test(text)
    ? text
        .normalize()
        .replace(/[“”„«»]/g, '"')
        .replace(/[‘’‚]/g, "'")
    : text;
}

export function normalizeSearchText(text: string): string {
  return normalizeCharacters(text).toLowerCase();
}
