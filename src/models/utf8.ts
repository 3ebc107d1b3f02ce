export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Keeps a byte order mark as U+FEFF. Throws a TypeError when `bytes` is not UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
}

/** Decodes bytes from outside the app. Returns null when they are not UTF-8. */
export function tryDecodeUtf8(bytes: Uint8Array): string | null {
  try {
    return decodeUtf8(bytes);
  } catch {
    return null;
  }
}

/** Like `decodeUtf8`, but gives U+FFFD for bytes that are not UTF-8. */
export function decodeUtf8Leniently(bytes: Uint8Array): string {
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
}
