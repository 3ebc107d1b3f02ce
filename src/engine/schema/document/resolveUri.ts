import { resolve } from 'fast-uri';

/** `fragment` is still percent-encoded, and is empty when the reference has none. */
type ResolvedUri = { uri: string; fragment: string };

/** Without a known scheme, fast-uri skips the host normalization that needs the `URL` global. */
const SCHEME_NEUTRAL_OPTIONS = { scheme: 'null' };

/** Resolves `reference` against `baseUri` (RFC 3986, 5.2). Returns null for a malformed URI. */
export function resolveUri(baseUri: string, reference: string): ResolvedUri | null {
  const hashIndex = reference.indexOf('#');
  if (hashIndex === 0) {
    return { uri: baseUri, fragment: reference.slice(1) };
  }
  const location = hashIndex === -1 ? reference : reference.slice(0, hashIndex);
  const fragment = hashIndex === -1 ? '' : reference.slice(hashIndex + 1);
  try {
    return { uri: resolve(baseUri, location, SCHEME_NEUTRAL_OPTIONS), fragment };
  } catch {
    return null;
  }
}

export function encodeFragment(pointer: string): string {
  return encodeURI(pointer).replace(/#/g, '%23');
}

/** Returns null for a malformed percent-encoding. */
export function decodeFragment(fragment: string): string | null {
  try {
    return decodeURIComponent(fragment);
  } catch {
    return null;
  }
}
