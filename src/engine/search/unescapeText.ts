const JSON_ESCAPE = /\\(?:u[\da-fA-F]{4}|["\\/bfnrt])/g;

/** Replaces each JSON escape sequence (RFC 8259, 7), and keeps any other backslash. */
export function unescapeText(text: string): string {
  return text.replace(JSON_ESCAPE, escape => JSON.parse(`"${escape}"`));
}
